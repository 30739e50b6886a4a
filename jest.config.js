const UNTRANSPILED_PACKAGES = [
    "react-native[^/]*",
    "@react-native[^/]*",
    "@react-navigation",
    "@dr.pogodin",
    "@exodus",
    "@faker-js",
    "@shopify",
    "uuid",
];

module.exports = {
    preset: "@react-native/jest-preset",
    testEnvironment: "<rootDir>/test/support/environment.js",
    testMatch: ["<rootDir>/test/**/*.test.{js,jsx}"],
    transform: { "\\.(js|jsx|ts|tsx)$": "babel-jest" },
    transformIgnorePatterns: [
        `node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")})/)`,
    ],
    // The first test of a file also pays for a cold Babel cache.
    testTimeout: 60_000,
};
