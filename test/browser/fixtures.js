import { test as baseTest, expect } from "@playwright/test";
import { AppPage } from "./AppPage";

export { expect };

/** Adds `app`, on 15 January 2027, and fails a test on any uncaught page error. */
export const test = baseTest.extend({
    app: async ({ page }, provide) => {
        const pageErrors = [];
        page.on("pageerror", error => pageErrors.push(error));
        await page.clock.setSystemTime("2027-01-15T20:00:00Z");
        await provide(new AppPage(page));
        expect(pageErrors).toEqual([]);
    },
});

export const expectNames = (app, names) =>
    expect.poll(() => app.listNames()).toEqual(names);

export const expectOpenedLinks = (app, urls) =>
    expect.poll(() => app.listOpenedLinks()).toEqual(urls);

export const expectText = (app, text) =>
    expect(app.getText(text)).toBeVisible();

export const FIVE_NAMES = [
    "Ana Ruiz",
    "Ben Ota",
    "Cy Vale",
    "Di Moss",
    "Eli Park",
];

export const FIVE_CONTACTS = `Name,Phone,Email,Address,Website,Groups,Reply
Ana Ruiz,+1 202-555-0141,ana@example.org,1 Elm Road,example.com,Party,Yes
Ben Ota,202-555-0142,,2 Oak Lane,,Party,No
Cy Vale,,cy@example.org,3 Ash Way,,,
Di Moss,202-555-0144,,,,,
Eli Park,202-555-0145,,,,,`;

export const DUPLICATE_CONTACTS = `Name,Phone,Company
Ana Ruiz,+1 202 555 0141,Acme
A. Ruiz,(202) 555-0141,Apex`;
