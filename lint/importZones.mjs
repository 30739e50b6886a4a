// For each directory of src, the other directories that it may import.
const ALLOWED_IMPORTS = {
    Routes: ["Screens", "Components", "Hooks", "stores", "Utils", "Config"],
    Screens: ["Components", "Hooks", "stores", "Rules", "Utils", "Config"],
    Components: ["Rules", "Utils", "Config"],
    Hooks: ["Api", "stores", "Rules", "Utils", "Config"],
    stores: ["Rules", "Config"],
    Api: ["Services", "Rules", "Utils", "Config"],
    Rules: ["Utils", "Config"],
    Services: [],
    Database: ["Services", "Utils"],
    Device: ["Components", "Utils", "Config"],
    Utils: [],
    Config: [],
};

export const importZones = [
    ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
        target: `./src/${directory}`,
        from: "./src",
        except: [directory, ...allowed].map(name => `./${name}`),
    })),
    { target: "./src/App.jsx", from: ["./src/Device", "./src/Database"] },
    { target: ["./src", "./index.js"], from: ["./dev", "./test", "./bench"] },
];
