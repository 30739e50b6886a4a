const downloadFile = ({ name, parts }, type) => {
    const anchor = document.createElement("a");
    anchor.href = URL.createObjectURL(new Blob(parts, { type }));
    anchor.download = name;
    anchor.click();
};

const chooseFile = () =>
    new Promise(resolve => {
        const input = document.createElement("input");
        input.type = "file";
        input.hidden = true;
        input.onchange = input.oncancel = () => {
            resolve(input.files[0] ?? null);
            input.remove();
        };
        document.body.append(input);
        input.click();
    });

/** Sharing and saving download the file; picking opens the browser's chooser. */
export const files = {
    create: async name => ({ name, parts: [] }),
    append: async (file, text) => {
        file.parts.push(new Blob([text]));
    },
    share: async (file, mimeType) => downloadFile(file, mimeType),
    saveAs: async (file, mimeType) => {
        downloadFile(file, mimeType);
        return true;
    },
    pick: chooseFile,
    readBytes: async (file, offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    // Created files live in memory and end with the page.
    clearCache: async () => {},
};
