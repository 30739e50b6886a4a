// Checks all of the phone builds that needs no Android SDK or Xcode.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdirSync, readdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "build/native";
const PLATFORMS = ["android", "ios"];
const HERMESC_PATHS = {
    linux: "linux64-bin/hermesc",
    darwin: "osx-bin/hermesc",
    win32: "win64-bin/hermesc.exe",
};
const UNSHIPPED_SOURCE =
    /^(?:dev|test|bench)\/|node_modules\/(?:react-native-web|sql\.js|@faker-js)\//;

const readJson = filePath => JSON.parse(readFileSync(filePath, "utf8"));

const runProgram = (program, args) =>
    execFileSync(program, args, { encoding: "utf8", stdio: "pipe" });

const runReactNative = args =>
    runProgram(process.execPath, ["node_modules/react-native/cli.js", ...args]);

const nativePackages = Object.keys(
    readJson("package.json").dependencies,
).filter(
    name =>
        name !== "react-native" &&
        readdirSync(`node_modules/${name}`).some(file =>
            file.endsWith(".podspec"),
        ),
);

const checkAutolinking = platform => {
    const { dependencies } = JSON.parse(runReactNative(["config"]));
    for (const name of nativePackages) {
        assert.ok(
            dependencies[name]?.platforms[platform],
            `${name} does not autolink on ${platform}`,
        );
    }
    return `${nativePackages.length} native modules autolink`;
};

const checkCodegen = platform => {
    const outputPath = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
    runReactNative([
        "codegen",
        "--platform",
        platform,
        "--outputPath",
        outputPath,
    ]);
    const generatedPaths = readdirSync(outputPath, { recursive: true });
    const specNames = nativePackages
        .map(
            name =>
                readJson(`node_modules/${name}/package.json`).codegenConfig
                    ?.name,
        )
        .filter(Boolean);
    for (const specName of specNames) {
        assert.ok(
            generatedPaths.some(file => file.includes(specName)),
            `codegen wrote nothing for ${specName}`,
        );
    }
    return `codegen generates ${specNames.length} specs`;
};

const checkBundle = platform => {
    const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
    runReactNative([
        "bundle",
        `--platform=${platform}`,
        "--dev=false",
        "--minify=false",
        "--entry-file=index.js",
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
    ]);
    const sources = readJson(`${bundlePath}.map`).sources.map(source =>
        path.relative(".", source).replaceAll(path.sep, "/"),
    );
    assert.ok(
        sources.includes("src/App.jsx"),
        "the source map does not list src/App.jsx",
    );
    assert.deepEqual(
        sources.filter(source => UNSHIPPED_SOURCE.test(source)),
        [],
    );

    runProgram(
        `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
        ["-emit-binary", "-O", "-w", `-out=${bundlePath}.hbc`, bundlePath],
    );
    return `the release bundle of ${sources.length} modules compiles with hermesc`;
};

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
    for (const check of [checkAutolinking, checkCodegen, checkBundle]) {
        console.log(`${platform}: ${check(platform)}`);
    }
}
