import "../support/screenEnvironment";
import { nativeContacts } from "./native/contacts";
import "./native/datePicker";
import { nativeFiles } from "./native/files";
import "./native/sqlite";
import { nativeLinking } from "./native/system";

import { render, screen, waitFor } from "@testing-library/react-native";
import { AppRegistry, Platform } from "react-native";
import { pressButton, waitUntilIdle } from "../support/screenActions";

test("the phone's entry point imports, dials and exports through its adapters", async () => {
    Object.assign(nativeContacts, {
        answer: Platform.OS === "android" ? "granted" : "authorized",
        records: [
            {
                recordID: "1",
                givenName: "Mara",
                familyName: null,
                company: null,
                phoneNumbers: [{ label: null, number: "+1 202-555-0143" }],
            },
        ],
    });
    const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
    require("../../index");
    const [, getRootComponent] = registerComponent.mock.calls[0];
    const PhoneApp = getRootComponent();
    render(<PhoneApp />);
    await waitUntilIdle();

    await pressButton("Import from device");
    await pressButton("Import");
    await screen.findByText("1 imported, 0 skipped as already imported.");
    await pressButton("Done");
    await pressButton(/^Mara/);
    await pressButton("Call");
    await pressButton("Share");

    expect(nativeLinking.openedUrls).toEqual(["tel:+12025550143"]);
    await waitFor(() => expect(nativeFiles.shared?.text).toContain("FN:Mara"));
});
