const { existsSync } = require("node:fs");
const path = require("node:path");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

const findChromiumOnPath = () =>
    process.env.PATH.split(path.delimiter)
        .flatMap(directory =>
            EXECUTABLE_NAMES.map(name => path.join(directory, name)),
        )
        .find(existsSync);

/** Playwright launch options for the installed Chromium, limited to loopback. */
const getLaunchOptions = () => {
    const executablePath = process.env.CHROMIUM_PATH ?? findChromiumOnPath();
    if (!executablePath) {
        throw new Error("Chromium is not on PATH and CHROMIUM_PATH is not set");
    }
    return {
        executablePath,
        args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1"],
    };
};

module.exports = { getLaunchOptions };
