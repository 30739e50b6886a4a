import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./test/support/chromium";

const port = Number(process.env.TEST_PORT ?? 4173);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
    testDir: "test/browser",
    testMatch: "*.spec.js",
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: "list",
    use: {
        baseURL,
        viewport: { width: 390, height: 844 },
        locale: "en-GB",
        timezoneId: "America/Los_Angeles",
        launchOptions: getLaunchOptions(),
        screenshot: "only-on-failure",
    },
    webServer: {
        command: `vite build --logLevel warn && vite preview --port ${port}`,
        url: baseURL,
        timeout: 180_000,
        // A killed Vite leaves its lock file, which can block the next run.
        gracefulShutdown: { signal: "SIGTERM", timeout: 5000 },
    },
});
