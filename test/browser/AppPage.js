const { readFileSync } = require("node:fs");

const LONG_PRESS_MS = 700;

/** Drives the browser preview through its accessible names. */
class AppPage {
    constructor(page) {
        this.page = page;
        this.rows = this.getByTestId("contact-row");
        this.count = this.getByTestId("match-count");
    }

    // A dialog is last in the document, so `last()` prefers it to its screen.
    getByRole(role, name) {
        return this.page.getByRole(role, { name, exact: true }).last();
    }

    getInput(label) {
        return this.getByRole("textbox", label);
    }

    getText(text) {
        return this.page.getByText(text).filter({ visible: true }).last();
    }

    getByTestId(testId) {
        return this.page.getByTestId(testId).filter({ visible: true });
    }

    async open(query = "") {
        await this.page.goto(`/${query}`);
        await this.getByRole("button", "Add contact").waitFor();
    }

    async press(...buttonNames) {
        for (const name of buttonNames) {
            await this.getByRole("button", name).click();
        }
    }

    /** Two clicks in one task, before the first can disable the button. */
    async pressTwice(name) {
        await this.getByRole("button", name).click({ trial: true });
        await this.getByRole("button", name).evaluate(button => {
            button.click();
            button.click();
        });
    }

    async choose(...radioNames) {
        for (const name of radioNames) {
            await this.getByRole("radio", name).click();
        }
    }

    async fill(textsByLabel) {
        for (const [label, text] of Object.entries(textsByLabel)) {
            await this.getInput(label).fill(text);
        }
    }

    openContact(name) {
        return this.rows.filter({ hasText: name }).first().click();
    }

    startSelection(name) {
        return this.rows
            .filter({ hasText: name })
            .first()
            .click({ delay: LONG_PRESS_MS });
    }

    /** The names in the rendered rows, top to bottom: recycling reorders the DOM. */
    listNames() {
        return this.rows.evaluateAll(rows =>
            rows
                .sort(
                    (left, right) =>
                        left.getBoundingClientRect().y -
                        right.getBoundingClientRect().y,
                )
                .map(row => row.innerText.split("\n")[0]),
        );
    }

    listRows(collection) {
        return this.page.evaluate(
            name => window.services.storage.list(name),
            collection,
        );
    }

    listOpenedLinks() {
        return this.page.evaluate(() => window.openedLinks);
    }

    async pressForDownload(buttonName) {
        const [download] = await Promise.all([
            this.page.waitForEvent("download"),
            this.press(buttonName),
        ]);
        return {
            name: download.suggestedFilename(),
            text: readFileSync(await download.path(), "utf8"),
        };
    }

    async pressForFile(buttonName, content) {
        const [chooser] = await Promise.all([
            this.page.waitForEvent("filechooser"),
            this.press(buttonName),
        ]);
        await chooser.setFiles({
            name: "contacts",
            mimeType: "text/plain",
            buffer: Buffer.from(content),
        });
    }

    async openWithFile(content, query) {
        await this.open(query);
        await this.pressForFile("Import from file", content);
        await this.press("Import", "Done");
    }

    async addField(name, type, target = "Contact") {
        await this.press("Options", "Custom fields");
        await this.getByRole("tab", target).click();
        await this.press("Add field");
        await this.fill({ "Field name": name });
        await this.choose(type);
        await this.press("Save", "Back", "Back");
    }

    /** `parts` maps a wheel's label to its option, such as { Month: "Mar" }. */
    async pickDate(inputLabel, parts = {}) {
        await this.press(inputLabel);
        for (const [wheel, name] of Object.entries(parts)) {
            await this.getByRole("listbox", wheel)
                .getByRole("option", { name, exact: true })
                .click();
        }
        await this.press("Done");
    }

    async setPassword(password) {
        await this.press("Options", "Set password");
        await this.fill({
            "New password": password,
            "Repeat password": password,
        });
        await this.press("Set password");
        await this.getByRole("button", "Change password").waitFor();
        await this.press("Back");
    }

    async enterPassword(password) {
        await this.fill({ Password: password });
        await this.press("Unlock");
        await this.page.waitForFunction(
            () => !document.querySelector("[type=password]")?.value,
        );
    }

    /** Hides the page, moves the clock by `elapsedMs` and shows the page again. */
    async simulateBackground(elapsedMs) {
        const setVisibility = state =>
            this.page.evaluate(value => {
                Object.defineProperty(document, "visibilityState", {
                    value,
                    configurable: true,
                });
                document.dispatchEvent(new Event("visibilitychange"));
            }, state);
        const now = await this.page.evaluate(() => Date.now());
        await this.page.clock.setFixedTime(now);
        await setVisibility("hidden");
        await this.page.clock.setFixedTime(now + elapsedMs);
        await setVisibility("visible");
        await this.page.clock.setSystemTime(now + elapsedMs);
    }

    /** Makes a method of a service reject, as a full disk would. */
    breakService(serviceName, methodName) {
        return this.page.evaluate(
            ([service, method]) => {
                window.services[service][method] = () =>
                    Promise.reject(new Error("ENOSPC"));
            },
            [serviceName, methodName],
        );
    }
}

module.exports = { AppPage };
