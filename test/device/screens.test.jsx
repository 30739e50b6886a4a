// Behavior that exists only on a phone, or only with a service that fails.
import "../support/screenEnvironment";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { createAppServices } from "../../src/Api/appServices";
import { createDefinition, listDefinitions } from "../../src/Api/fields";
import { changePassword } from "../../src/Api/lock";
import App from "../../src/App";
import { useDialogStore } from "../../src/stores/dialogStore";
import { useDraftStore } from "../../src/stores/draftStore";
import { insertContacts } from "../support/examples";
import { pressButton, waitUntilIdle } from "../support/screenActions";
import { createPlatformStandIns } from "../support/standIns";

let standIns;
let services;

const renderApp = async () => {
    render(<App services={standIns} />);
    await waitUntilIdle();
};

const addField = (name, type = "none") =>
    createDefinition(services, { target: "contact", name, type });

beforeEach(() => {
    standIns = createPlatformStandIns();
    services = createAppServices(standIns);
    useDialogStore.setState(useDialogStore.getInitialState());
    useDraftStore.setState(useDraftStore.getInitialState());
});

test("a database that cannot open shows the error screen and no controls", async () => {
    standIns.storage.open = () =>
        Promise.reject(new Error("file is not a database"));
    await renderApp();
    expect(
        await screen.findByText("Your address book could not be opened"),
    ).toBeOnTheScreen();
    expect(screen.queryAllByRole("button")).toEqual([]);
});

test("the app is covered while inactive when a password is set", async () => {
    await changePassword(services, { newPassword: "abcd" });
    await renderApp();
    fireEvent.changeText(await screen.findByLabelText("Password"), "abcd");
    await pressButton("Unlock");
    act(() => standIns.appState.emit("inactive"));
    expect(screen.getByTestId("brand-cover")).toBeOnTheScreen();
});

test("a screen reader can move a field down", async () => {
    await addField("First");
    await addField("Second");
    await renderApp();
    await pressButton("Options");
    await pressButton("Custom fields");
    fireEvent(
        await screen.findByLabelText("Reorder First"),
        "accessibilityAction",
        {
            nativeEvent: { actionName: "moveDown" },
        },
    );
    await waitUntilIdle();
    expect((await listDefinitions(services)).map(({ name }) => name)).toEqual([
        "Second",
        "First",
    ]);
});

test("a Number field has a keypad with a minus sign", async () => {
    await addField("Balance", "number");
    await renderApp();
    await pressButton("Add contact");
    expect(await screen.findByLabelText("Balance")).toHaveProp(
        "keyboardType",
        Platform.select({ ios: "numbers-and-punctuation", android: "numeric" }),
    );
});

if (Platform.OS === "android") {
    const pressHardwareBack = async () => {
        act(() => DeviceEventEmitter.emit("hardwareBackPress"));
        await waitUntilIdle();
    };

    test("Back on a changed form asks before discarding", async () => {
        await renderApp();
        await pressButton("Add contact");
        fireEvent.changeText(
            await screen.findByLabelText("First name"),
            "Mara",
        );
        await pressHardwareBack();
        expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
    });

    test("Back ends a selection", async () => {
        await insertContacts(services, [{}]);
        await renderApp();
        fireEvent(await screen.findByTestId("contact-row"), "longPress");
        await screen.findByText("1 selected");
        await pressHardwareBack();
        expect(screen.queryByText("1 selected")).toBeNull();
    });
}
