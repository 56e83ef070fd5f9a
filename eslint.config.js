const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");
const hermesRestrictions = require("./scripts/hermesRestrictions");

const TEST_FILES = ["**/*.test.{js,jsx}"];
const SHIPPED_FILES = ["index.js", "app/**/*.{js,jsx}", "modules/**/*.js"];

/** A layer imports only the layers after it. */
const LAYERS = ["components", "hooks", "context", "operations", "storage", "rendering", "utils"];

const EXCLUDED_PACKAGES = [
  "@hookform/resolvers",
  "@react-native-masked-view/masked-view",
  "axios",
  "expo-blur",
  "expo-constants",
  "expo-linear-gradient",
  "expo-symbols",
  "react-native-paper",
  "react-native-share",
  "react-native-svg",
  "react-native-webview",
];

const DEVICE_PACKAGES = [
  "@react-native-async-storage/async-storage",
  "expo-asset",
  "expo-document-picker",
  "expo-file-system",
  "expo-haptics",
  "expo-image-manipulator",
  "expo-image-picker",
  "expo-keep-awake",
  "expo-linking",
  "expo-media-library",
  "expo-share-intent",
  "expo-splash-screen",
];

const NETWORK_MESSAGE = "The app makes no network request.";
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource", "navigator"];
const NETWORK_MODULES = ["expo/fetch", "expo-file-system/legacy", "expo-network", "expo-updates"];
const NETWORK_METHODS = ["downloadFileAsync", "createDownloadTask", "createUploadTask", "upload"];

const excludedImports = {
  group: EXCLUDED_PACKAGES,
  message: "The app has no job for this package.",
};
const networkImports = { group: NETWORK_MODULES, message: NETWORK_MESSAGE };
const deviceImports = { group: DEVICE_PACKAGES, message: "Use the services passed to App." };

const webBranchSyntax = {
  selector: "Literal[value='web'], Property[key.name='web']",
  message: "Browser behavior belongs in dev/.",
};
const colorLiteralSyntax = {
  selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]",
  message: "Define colors in app/theme.js.",
};

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./app/${layer}`,
    from: LAYERS.slice(0, index + 1).map((higherLayer) => `./app/${higherLayer}`),
  })),
  { target: [...LAYERS.map((layer) => `./app/${layer}`), "./app/App.jsx"], from: "./app/services" },
  {
    target: ["./app/services", "./modules"],
    from: LAYERS.slice(0, -1).map((layer) => `./app/${layer}`),
  },
  {
    target: ["./index.js", "./app", "./modules"],
    from: ["./dev", "./test", "./benchmarks", "./scripts"],
  },
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "ios", "android", "test-results"]),
  expoConfig,
  {
    rules: {
      "no-restricted-imports": ["error", { patterns: [excludedImports] }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }],
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...hermesRestrictions.globals,
      ],
      "no-restricted-imports": [
        "error",
        { patterns: [excludedImports, networkImports, deviceImports] },
      ],
      "no-restricted-properties": [
        "error",
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        ...hermesRestrictions.properties,
      ],
      "no-restricted-syntax": [
        "error",
        ...hermesRestrictions.syntax,
        webBranchSyntax,
        colorLiteralSyntax,
      ],
    },
  },
  {
    files: ["app/services/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [excludedImports, networkImports] }] },
  },
  { files: ["app/theme.js"], rules: { "no-restricted-syntax": ["error", webBranchSyntax] } },
  {
    files: ["**/*.config.js", "**/*.mjs", "{benchmarks,plugins,scripts,test}/**", ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/**", ...TEST_FILES], languageOptions: { globals: globals.jest } },
]);
