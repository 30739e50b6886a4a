import js from "@eslint/js";
import importPlugin from "eslint-plugin-import";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import reactNative from "eslint-plugin-react-native";
import globals from "globals";
import { importZones } from "./lint/importZones.mjs";
import { noUnusedStyles } from "./lint/noUnusedStyles.mjs";
import { phoneConfigs } from "./lint/phoneRules.mjs";

export default [
    { ignores: ["android", "ios", "build", "test-results"] },
    js.configs.recommended,
    react.configs.flat.recommended,
    react.configs.flat["jsx-runtime"],
    {
        files: ["**/*.{js,jsx,mjs}"],
        languageOptions: {
            ecmaVersion: "latest",
            parserOptions: { ecmaVersion: "latest", sourceType: "module" },
            globals: globals["shared-node-browser"],
        },
        plugins: {
            import: importPlugin,
            "react-hooks": reactHooks,
            "react-native": reactNative,
            local: { rules: { "no-unused-styles": noUnusedStyles } },
        },
        settings: {
            react: { version: "detect" },
            "import/extensions": [".js", ".jsx", ".mjs"],
            "import/ignore": ["node_modules"],
            "import/resolver": { node: { extensions: [".js", ".jsx"] } },
        },
        rules: {
            curly: "error",
            eqeqeq: "error",
            "no-shadow": "error",
            "no-unused-vars": ["error", { ignoreRestSiblings: true }],
            "prefer-const": "error",
            "import/default": "error",
            "import/named": "error",
            "import/no-cycle": ["error", { ignoreExternal: true }],
            "import/no-duplicates": "error",
            "import/no-extraneous-dependencies": "error",
            "import/no-restricted-paths": ["error", { zones: importZones }],
            // The resolver cannot read package export maps; the bundlers check those.
            "import/no-unresolved": ["error", { ignore: ["^[^.]", "\\?"] }],
            "local/no-unused-styles": "error",
            "react/no-unknown-property": ["error", { ignore: ["onScrollEnd"] }],
            "react/prop-types": "off",
            "react-hooks/exhaustive-deps": "error",
            "react-hooks/rules-of-hooks": "error",
            "react-native/no-color-literals": "error",
            "react-native/no-inline-styles": "error",
        },
    },
    ...phoneConfigs,
    {
        files: ["dev/**", "test/browser/**", "bench/**", "scripts/**"],
        languageOptions: { globals: globals.browser },
    },
    {
        files: ["*.config.*", ".*.js", "test/**", "bench/**", "scripts/**"],
        languageOptions: { globals: globals.node },
    },
    {
        files: ["bench/hermes/**"],
        languageOptions: { globals: { HermesInternal: "readonly" } },
    },
    {
        files: ["test/**"],
        ignores: ["test/browser/**"],
        languageOptions: {
            globals: { ...globals.jest, setTimeZone: "readonly" },
        },
    },
];
