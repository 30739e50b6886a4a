const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

const setTimeZone = timeZone => {
    process.env.TZ = timeZone;
};

/**
 * Starts each test file in UTC and exposes the global `setTimeZone(name)`.
 * Tests cannot set TZ themselves: Jest gives them a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        setTimeZone("UTC");
        this.global.setTimeZone = setTimeZone;
    }
};
