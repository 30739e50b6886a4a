import { useIsFocused, useNavigation } from "@react-navigation/native";
import ScreenFrame from "../../Components/ScreenFrame";
import { useImportStore } from "../../stores/importStore";
import ImportJobStatus from "./ImportJobStatus";

/** Shows the running or finished import, if there is one, in place of `children`. */
const ImportFrame = ({ title, children }) => {
    const { goBack } = useNavigation();
    const isFocused = useIsFocused();
    const job = useImportStore(state => state.job);

    // An unfocused import screen holds no plan, which another import would outdate.
    return job || !isFocused ? (
        <ScreenFrame title={title} onBack={goBack}>
            {isFocused && <ImportJobStatus job={job} />}
        </ScreenFrame>
    ) : (
        children
    );
};

export default ImportFrame;
