import { createRoot } from "react-dom/client";
import App from "../src/App";
import { createSqlStorage } from "../src/Database/sqlStorage";
import { createWorkerDriver } from "./database/workerDriver";
import Panel from "./Panel";
import "./preview.css";
import { usePreviewStore } from "./previewStore";
import {
    appState,
    clock,
    installToken,
    links,
    random,
} from "./standIns/browserServices";
import DateScroller from "./standIns/DateScroller";
import { createDeviceContacts } from "./standIns/deviceContacts";
import { files } from "./standIns/files";

// The sample generator is large, so it loads on first use.
const loadSamplePeople = () => import("./samples/samplePeople");
const loadSampleBook = () => import("./samples/sampleBook");

const getDeviceRecords = async () =>
    window.deviceContacts ??
    (await loadSamplePeople()).generateDeviceRecords(
        usePreviewStore.getState().deviceCount,
    );

const driver = createWorkerDriver();
const services = {
    storage: createSqlStorage(driver),
    deviceContacts: createDeviceContacts({
        getRecords: getDeviceRecords,
        getPermission: () => usePreviewStore.getState().permission,
    }),
    links,
    files,
    installToken,
    clock,
    random,
    appState,
    datePicker: { DateScroller },
};
window.services = services;

const handleErase = async bookSize => {
    await driver.erase();
    localStorage.clear();
    location.assign(bookSize ? `?book=${bookSize}` : location.pathname);
};

const startPreview = async () => {
    createRoot(document.getElementById("panel")).render(
        <Panel onErase={handleErase} />,
    );
    const phone = createRoot(document.getElementById("phone"));
    const { bookSize, bookSeed } = usePreviewStore.getState();
    try {
        if (bookSize > 0) {
            phone.render(<p className="notice">Preparing the sample book…</p>);
            await (
                await loadSampleBook()
            ).fillEmptyBook(services, bookSize, bookSeed);
        }
    } finally {
        phone.render(<App services={services} />);
    }
};

startPreview();
