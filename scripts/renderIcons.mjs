// Renders assets/logo.svg as the in-app logo and as every launcher icon.
import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";
import { getLaunchOptions } from "../test/support/chromium.js";

const BACKGROUND = "#1976D2";
const ANDROID_RESOURCES = "android/app/src/main/res";
const IOS_ASSETS = "ios/Kithfolio/Images.xcassets";
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// The artwork is an adaptive icon's 108-unit canvas; masks show the middle 72.
const CROPPED_VIEW_BOX = 'viewBox="18 18 72 72"';

const icons = [
    { path: "assets/logo.png", size: 320, radius: "22%" },
    {
        path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
        size: 1024,
        radius: "0",
    },
    {
        path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo.png`,
        size: 320,
        radius: "22%",
    },
    ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) => {
        const prefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
        return [
            { path: `${prefix}.png`, size: 48 * scale, radius: "22%" },
            { path: `${prefix}_round.png`, size: 48 * scale, radius: "50%" },
            { path: `${prefix}_foreground.png`, size: 108 * scale },
        ];
    }),
];

const artwork = readFileSync("assets/logo.svg", "utf8");

const buildMarkup = radius =>
    radius === undefined
        ? artwork
        : artwork.replace(
              /viewBox="[^"]+"/,
              `${CROPPED_VIEW_BOX} style="background:${BACKGROUND};border-radius:${radius}"`,
          );

const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage();
for (const { path, size, radius } of icons) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
        `<body style="margin:0;display:flex">${buildMarkup(radius)}</body>`,
    );
    // The App Store rejects an icon with an alpha channel.
    await page.screenshot({ path, omitBackground: radius !== "0" });
}
await browser.close();
