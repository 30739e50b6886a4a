import { useState } from "react";
import ScreenFrame from "../../Components/ScreenFrame";
import { usePickImportFile } from "../../Hooks/useFileImport";
import FilePrompt from "../common/FilePrompt";
import FilePreview from "./FilePreview";
import ImportFrame from "./ImportFrame";

const TITLE = "Import from file";

const FileImportScreen = ({ navigation }) => {
    const [file, setFile] = useState(null);
    const pickFile = usePickImportFile();
    return (
        <ImportFrame title={TITLE}>
            {file ? (
                <FilePreview
                    title={TITLE}
                    file={file}
                    onChooseAnother={() => setFile(null)}
                />
            ) : (
                <ScreenFrame title={TITLE} onBack={navigation.goBack}>
                    <FilePrompt
                        title="Choose a vCard or CSV file"
                        message="From another address book or a spreadsheet. You will see a preview first."
                        pickAction={pickFile}
                        onPicked={setFile}
                    />
                </ScreenFrame>
            )}
        </ImportFrame>
    );
};

export default FileImportScreen;
