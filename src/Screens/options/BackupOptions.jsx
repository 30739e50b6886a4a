import { useNavigation } from "@react-navigation/native";
import { useBackUp, useBackupStatus } from "../../Hooks/useBackup";
import { formatInstant } from "../../Rules/values/date";
import OptionGroup from "./OptionGroup";

const BackupOptions = () => {
    const { navigate } = useNavigation();
    const lastBackupAt = useBackupStatus().data?.lastBackupAt;
    const { run, progress } = useBackUp();
    const statusText = lastBackupAt
        ? `Last backup: ${formatInstant(lastBackupAt)}`
        : "No backup yet";
    return (
        <OptionGroup
            title="Backup"
            options={[
                {
                    icon: "save",
                    label: "Back up",
                    description:
                        progress === undefined
                            ? statusText
                            : "Preparing the backup…",
                    progress,
                    onPress: run,
                },
                {
                    icon: "rotate-ccw",
                    label: "Restore",
                    description: "Replace everything with a backup",
                    onPress: () => navigate("Restore"),
                },
            ]}
        />
    );
};

export default BackupOptions;
