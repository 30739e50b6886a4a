import { AppRegistry } from "react-native";
import { name as appName } from "./app.json";
import App from "./src/App";
import { createSqlStorage } from "./src/Database/sqlStorage";
import DateScroller from "./src/Device/DateScroller";
import { deviceContacts } from "./src/Device/deviceContacts";
import { files } from "./src/Device/files";
import { installToken } from "./src/Device/installToken";
import { links } from "./src/Device/links";
import { createSqliteDriver } from "./src/Device/sqliteDriver";
import { appState, clock, random } from "./src/Device/system";

const services = {
    storage: createSqlStorage(createSqliteDriver("kithfolio.db")),
    datePicker: { DateScroller },
    deviceContacts,
    files,
    installToken,
    links,
    appState,
    clock,
    random,
};

const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
