import { useState } from "react";
import ScreenFrame from "../../Components/ScreenFrame";
import DeviceImport from "./DeviceImport";
import ImportFrame from "./ImportFrame";

const ImportScreen = ({ navigation }) => {
    const [attemptCount, setAttemptCount] = useState(0);
    return (
        <ImportFrame title="Import">
            <ScreenFrame title="Import" onBack={navigation.goBack}>
                <DeviceImport
                    key={attemptCount}
                    onRetry={() => setAttemptCount(attemptCount + 1)}
                />
            </ScreenFrame>
        </ImportFrame>
    );
};

export default ImportScreen;
