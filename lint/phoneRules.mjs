const message =
    "Node has this, but Hermes or React Native lacks it or differs.";

const MISSING_GLOBALS = [
    "URL",
    "URLSearchParams",
    "TextDecoder",
    "structuredClone",
    "crypto",
];
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket"];

const MISSING_PROPERTIES = [
    { property: "toSorted" },
    { property: "randomUUID" },
    { property: "toWellFormed" },
    { property: "isWellFormed" },
    { object: "Object", property: "groupBy" },
    { object: "Map", property: "groupBy" },
    { object: "Promise", property: "withResolvers" },
    { object: "Array", property: "fromAsync" },
    {
        object: "Intl",
        allowProperties: ["Collator", "NumberFormat", "DateTimeFormat"],
    },
];

const NATIVE_ONLY_PACKAGES = [
    "@dr.pogodin/react-native-fs",
    "@react-native-community/datetimepicker",
    "@react-native-documents/picker",
    "react-native-contacts",
    "react-native-get-random-values",
    "react-native-share",
    "react-native-sqlite-storage",
];

/** ESLint configuration objects for code that ships to the phone. */
export const phoneConfigs = [
    {
        files: ["src/**", "index.js"],
        rules: {
            "no-console": "error",
            "no-restricted-globals": [
                "error",
                ...MISSING_GLOBALS.map(name => ({ name, message })),
                ...NETWORK_GLOBALS.map(name => ({
                    name,
                    message: "The app makes no network call.",
                })),
            ],
            "no-restricted-properties": [
                "error",
                ...MISSING_PROPERTIES.map(entry => ({ ...entry, message })),
                {
                    property: "localeCompare",
                    message:
                        "Hermes builds a collator per call. Use buildSortKey.",
                },
            ],
            "no-restricted-syntax": [
                "error",
                {
                    selector: "Literal[value='web']",
                    message: "src never asks whether it runs in a browser.",
                },
            ],
        },
    },
    {
        files: ["src/**"],
        ignores: ["src/Device/**"],
        rules: {
            "no-restricted-imports": [
                "error",
                ...NATIVE_ONLY_PACKAGES,
                {
                    name: "react-native",
                    importNames: [
                        "Alert",
                        "AppState",
                        "Linking",
                        "PermissionsAndroid",
                    ],
                },
            ],
        },
    },
];
