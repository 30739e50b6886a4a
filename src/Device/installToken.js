import {
    DocumentDirectoryPath,
    exists,
    mkdir,
    readFile,
    writeFile,
} from "@dr.pogodin/react-native-fs";

// data_extraction_rules.xml keeps this directory out of Android's transfers.
const DIRECTORY = `${DocumentDirectoryPath}/installation`;
const TOKEN_PATH = `${DIRECTORY}/token`;

export const installToken = {
    read: async () =>
        (await exists(TOKEN_PATH)) ? readFile(TOKEN_PATH, "utf8") : null,
    write: async token => {
        await mkdir(DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
        await writeFile(TOKEN_PATH, token, "utf8");
    },
};
