const UNTRANSPILED_PACKAGES = [
    "react-native[^/]*",
    "@react-native[^/]*",
    "@react-navigation",
    "@dr.pogodin",
    "@exodus",
    "@faker-js",
    "@shopify",
    "standard-navigation",
    "uuid",
];

const createProject = (platform, testPattern) => ({
    displayName: platform,
    preset: "@react-native/jest-preset",
    haste: {
        defaultPlatform: platform,
        platforms: ["android", "ios", "native"],
    },
    testEnvironment: "<rootDir>/test/support/environment.js",
    testMatch: [`<rootDir>/test/${testPattern}.test.{js,jsx}`],
    transform: { "\\.(js|jsx|ts|tsx)$": "babel-jest" },
    transformIgnorePatterns: [
        `node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")})/)`,
    ],
});

module.exports = {
    // The adapters run as both platforms; everything else runs once.
    projects: [
        createProject("ios", "**/*"),
        createProject("android", "device/*"),
    ],
    // The first test of a file also pays for a cold Babel cache.
    testTimeout: 120_000,
};
