import { nativeFiles, resetNativeFiles } from "./native/files";

import { readFileSync } from "node:fs";
import { files } from "../../src/Device/files";
import { installToken } from "../../src/Device/installToken";
import { SPECIAL_CHARACTERS } from "../support/examples";

const createFile = async text => {
    const file = await files.create("list.csv");
    await files.append(file, text);
    return file;
};

beforeEach(() => {
    resetNativeFiles();
    nativeFiles.document = {
        name: "100% guests.csv",
        size: 5,
        content: "abcde",
    };
});

describe("sharing", () => {
    test("passes on appended text as UTF-8, with its type", async () => {
        const file = await createFile("\ufeff");
        await files.append(file, SPECIAL_CHARACTERS);
        await files.share(file, "text/csv");
        expect(nativeFiles.shared).toEqual({
            type: "text/csv",
            text: `\ufeff${SPECIAL_CHARACTERS}`,
        });
    });

    test("a second file of the same name starts empty", async () => {
        await createFile("first");
        await files.share(await createFile("2"), "text/csv");
        expect(nativeFiles.shared.text).toBe("2");
    });

    test("a calendar file is also offered to the apps that view it", async () => {
        await files.share(await createFile("a"), "text/calendar");
        expect(nativeFiles.shared.showAppsToView).toBe(true);
    });

    test("dismissing the sheet is not an error", async () => {
        nativeFiles.isCanceled = true;
        await expect(
            files.share(await createFile("a"), "text/csv"),
        ).resolves.toBeUndefined();
    });
});

describe("saveAs", () => {
    test("resolves true once the file is written", async () => {
        expect(await files.saveAs(await createFile("a"), "text/csv")).toBe(
            true,
        );
        expect(nativeFiles.savedText).toBe("a");
    });

    test("resolves false when canceled", async () => {
        nativeFiles.isCanceled = true;
        expect(await files.saveAs(await createFile("a"), "text/csv")).toBe(
            false,
        );
    });

    test("rejects when the result carries an error", async () => {
        nativeFiles.isProviderFailing = true;
        await expect(
            files.saveAs(await createFile("a"), "text/csv"),
        ).rejects.toThrow("no space");
    });
});

describe("pick", () => {
    test("resolves null when canceled", async () => {
        nativeFiles.isCanceled = true;
        expect(await files.pick()).toBeNull();
    });

    test("returns a file that is read in slices", async () => {
        const bytes = await files.readBytes(await files.pick(), 3, 10);
        expect(Buffer.from(bytes).toString()).toBe("de");
    });

    test("measures a document whose provider reports no size", async () => {
        nativeFiles.document.size = null;
        expect((await files.pick(100)).size).toBe(5);
    });

    test("replaces the previous copy", async () => {
        await files.pick();
        nativeFiles.document.content = "xy";
        expect((await files.pick()).size).toBe(2);
    });

    test("does not copy a document over maxSize", async () => {
        expect((await files.pick(4)).size).toBe(5);
        expect(nativeFiles.contentsByPath.size).toBe(0);
    });

    test("rejects when the copy fails", async () => {
        nativeFiles.isProviderFailing = true;
        await expect(files.pick()).rejects.toThrow("offline");
    });
});

describe("clearCache", () => {
    test("deletes created and picked files", async () => {
        await createFile("a");
        await files.pick();
        await files.clearCache();
        expect(nativeFiles.contentsByPath.size).toBe(0);
    });

    test("succeeds on a fresh install", async () => {
        await expect(files.clearCache()).resolves.toBeUndefined();
    });
});

describe("installToken", () => {
    test("is null on a fresh install", async () => {
        expect(await installToken.read()).toBeNull();
    });

    test("reads back what was written", async () => {
        await installToken.write("token");
        expect(await installToken.read()).toBe("token");
    });

    test("is stored in the directory that Android's transfer excludes", async () => {
        await installToken.write("token");
        const [tokenPath] = nativeFiles.contentsByPath.keys();
        const [, directory] = /\/files\/(\w+)\//.exec(tokenPath);
        expect(
            readFileSync(
                "android/app/src/main/res/xml/data_extraction_rules.xml",
                "utf8",
            ),
        ).toContain(`<exclude domain="file" path="${directory}" />`);
    });
});
