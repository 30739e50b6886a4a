import { version } from "../../../package.json";
import ScreenFrame from "../../Components/ScreenFrame";
import ScrollBody from "../../Components/ScrollBody";
import ThemedText from "../../Components/ThemedText";
import { useSessionStore } from "../../stores/sessionStore";
import BackupOptions from "./BackupOptions";
import OptionGroup from "./OptionGroup";

const BOOK_LINKS = [
    {
        icon: "tag",
        label: "Custom fields",
        description: "Your own dates, numbers and text",
        routeName: "CustomFields",
    },
    {
        icon: "download",
        label: "Import",
        description: "From this phone, a vCard or a CSV file",
        routeName: "Import",
    },
    {
        icon: "copy",
        label: "Find duplicates",
        description: "Review and merge doubles",
        routeName: "Duplicates",
    },
];

const UNPROTECTED_LINKS = [
    {
        icon: "lock",
        label: "Set password",
        description: "Lock Kithfolio when you are away",
        routeName: "Password",
        params: { mode: "set" },
    },
];

const PROTECTED_LINKS = [
    {
        icon: "key",
        label: "Change password",
        description: "Asked at launch and after a minute away",
        routeName: "Password",
        params: { mode: "change" },
    },
    {
        icon: "unlock",
        label: "Remove password",
        description: "Open Kithfolio without asking",
        routeName: "Password",
        params: { mode: "remove" },
    },
];

const OptionsScreen = ({ navigation }) => {
    const hasPassword = useSessionStore(state => state.hasPassword);

    const toOptions = links =>
        links.map(link => ({
            ...link,
            onPress: () => navigation.navigate(link.routeName, link.params),
        }));

    return (
        <ScreenFrame title="Options" onBack={navigation.goBack}>
            <ScrollBody>
                <OptionGroup
                    title="Address book"
                    options={toOptions(BOOK_LINKS)}
                />
                <BackupOptions />
                <OptionGroup
                    title="Privacy"
                    options={toOptions(
                        hasPassword ? PROTECTED_LINKS : UNPROTECTED_LINKS,
                    )}
                />
                <ThemedText variant="caption" color="muted" isCentered>
                    Kithfolio {version}
                    {"\n"}Your people, on your phone.
                </ThemedText>
            </ScrollBody>
        </ScreenFrame>
    );
};

export default OptionsScreen;
