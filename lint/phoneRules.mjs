/** ESLint configuration objects for code that ships to the phone. */
export const phoneConfigs = [
    {
        files: ["src/**", "index.js"],
        rules: {
            "no-restricted-globals": [
                "error",
                "URL",
                "URLSearchParams",
                "TextDecoder",
                "structuredClone",
            ],
        },
    },
];
