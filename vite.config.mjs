import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

// Libraries ship .web.js files; this project has none.
const extensions = [".web.js", ".mjs", ".js", ".jsx", ".json"];

export default defineConfig(({ mode }) => ({
    root: "dev",
    plugins: [react()],
    define: { __DEV__: mode !== "production", global: "globalThis" },
    resolve: {
        alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
        extensions,
    },
    optimizeDeps: {
        // The dependency scan does not follow the database worker's imports.
        include: ["sql.js", "idb-keyval"],
        rolldownOptions: { resolve: { extensions } },
    },
    server: { host: "127.0.0.1", port: 5173, strictPort: true },
    build: {
        outDir: "../build/preview",
        emptyOutDir: true,
        chunkSizeWarningLimit: 4000,
    },
}));
