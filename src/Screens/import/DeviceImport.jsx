import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Banner from "../../Components/Banner";
import Checkbox from "../../Components/Checkbox";
import EmptyState from "../../Components/EmptyState";
import ProgressState from "../../Components/ProgressState";
import TextButton from "../../Components/TextButton";
import { useDeviceImport } from "../../Hooks/useDeviceImport";
import { useStartImport } from "../../Hooks/useImportJob";
import { useOpenSettings } from "../../Hooks/useOpenLink";
import { formatCount } from "../../Rules/text/format";
import { getUserMessage } from "../../Utils/errors";

const DeviceImport = ({ onRetry }) => {
    const { navigate } = useNavigation();
    const { permission, isDenied, planning } = useDeviceImport();
    const [skipsDeleted, setSkipsDeleted] = useState(false);
    const startImport = useStartImport();
    const openSettings = useOpenSettings();
    const plan = planning.data;
    const fileAction = {
        label: "Import from file",
        icon: "file-text",
        variant: "tinted",
        onPress: () => navigate("FileImport"),
    };

    if (isDenied) {
        return (
            <EmptyState
                icon="slash"
                title="Contacts access is off"
                message="Allow it in the phone's settings to copy your contacts. Kithfolio never changes them."
                actions={[
                    {
                        label: "Open settings",
                        icon: "settings",
                        onPress: openSettings,
                    },
                    fileAction,
                ]}
            />
        );
    }
    if (planning.error) {
        return (
            <EmptyState
                icon="alert-triangle"
                title="The phone's contacts could not be read"
                message={getUserMessage(
                    planning.error,
                    "Nothing was imported.",
                )}
                actions={[{ label: "Try again", onPress: onRetry }, fileAction]}
            />
        );
    }
    if (!plan) {
        return (
            <ProgressState
                icon="smartphone"
                title="Reading contacts…"
                fraction={planning.progress}
            />
        );
    }
    return (
        <EmptyState
            icon="smartphone"
            iconColor="link"
            title={`${formatCount(plan.itemCount, "contact")} on this device`}
            message="Kithfolio copies names, details, birthdays and job titles. Photos, nicknames and departments are left behind. The phone's contacts are never changed."
            actions={[
                plan.itemCount > 0 && {
                    label: "Import",
                    icon: "download",
                    onPress: () => startImport({ plan, skipsDeleted }),
                },
                fileAction,
            ]}
        >
            {permission === "limited" && (
                <Banner message="Access is limited to the contacts you chose. You can share more in the phone's settings.">
                    <TextButton label="Open settings" onPress={openSettings} />
                </Banner>
            )}
            {plan.deletedKeys.size > 0 && (
                <Banner
                    message={`The phone still holds ${formatCount(plan.deletedKeys.size, "contact")} that you deleted here.`}
                >
                    <Checkbox
                        label="Leave them out"
                        isChecked={skipsDeleted}
                        onChange={setSkipsDeleted}
                    />
                </Banner>
            )}
        </EmptyState>
    );
};

export default DeviceImport;
