import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "./fixtures";
import { TOURS } from "./screenTour";

// Longer than a dialog's fade, during which its contrast is low.
const SETTLE_DELAY_MS = 300;

/** Runs in the page: text or controls that cross its edge, and small targets. */
const findLayoutFaults = () => {
    const isInHorizontalScroller = element =>
        element !== null &&
        (getComputedStyle(element).overflowX === "auto" ||
            isInHorizontalScroller(element.parentElement));
    const faults = [];
    for (const element of document.querySelectorAll(
        "div[dir], input, button, [role=radio], [role=checkbox], [role=tab]",
    )) {
        const { left, right, width, height } = element.getBoundingClientRect();
        const name = element.ariaLabel ?? element.textContent;
        if (!element.checkVisibility({ visibilityProperty: true })) {
            continue;
        }
        if (
            (left < 0 || right > innerWidth) &&
            !isInHorizontalScroller(element)
        ) {
            faults.push(`overflows: ${name}`);
        }
        if (!element.matches("div[dir]") && Math.min(width, height) < 44) {
            faults.push(`too small: ${name}`);
        }
    }
    return faults;
};

const findSeriousViolations = async page => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) =>
            nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
        );
};

for (const colorScheme of ["light", "dark"]) {
    test.describe(`${colorScheme}, 320 wide`, () => {
        test.use({ colorScheme, viewport: { width: 320, height: 640 } });

        for (const [tourName, runTour] of Object.entries(TOURS)) {
            test(`${tourName} has no accessibility or layout fault`, async ({
                app,
                page,
            }) => {
                test.slow();
                await runTour(app, async stateName => {
                    await page.waitForTimeout(SETTLE_DELAY_MS);
                    await expect(page.getByRole("progressbar")).toHaveCount(0);
                    const faults = [
                        ...(await findSeriousViolations(page)),
                        ...(await page.evaluate(findLayoutFaults)),
                    ];
                    expect.soft(faults, stateName).toEqual([]);
                });
            });
        }
    });
}

test("a change of the system's color scheme reaches the whole screen", async ({
    app,
    page,
}) => {
    const listColors = () =>
        page
            .locator("#phone *")
            .evaluateAll(elements =>
                elements
                    .map(element => getComputedStyle(element))
                    .map(style => style.color + style.backgroundColor),
            );
    await page.emulateMedia({ colorScheme: "dark" });
    await app.open();
    const darkColors = await listColors();
    await page.emulateMedia({ colorScheme: "light" });
    await app.open();
    await page.emulateMedia({ colorScheme: "dark" });
    await expect.poll(listColors).toEqual(darkColors);
});
