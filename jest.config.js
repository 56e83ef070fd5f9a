const expoPreset = require("jest-expo/jest-preset");

const UNTRANSPILED_PACKAGES = [
  "@expo",
  "@react-native",
  "@react-navigation",
  "@shopify",
  "expo",
  "p-limit",
  "react-error-boundary",
  "react-native",
  "standard-navigation",
  "yocto-queue",
];

/** Code that imports nothing from React Native, and so runs without its slow set-up. */
const PURE_DIRECTORIES = [
  "<rootDir>/app/utils",
  "<rootDir>/app/storage",
  "<rootDir>/modules/photo-codec/metadata",
];

const transformConfig = {
  transform: {
    ...expoPreset.transform,
    "\\.cube$": "jest-expo/src/preset/assetFileTransformer.js",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
};

module.exports = {
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: "100%",
  testTimeout: 60_000,
  projects: [
    {
      ...transformConfig,
      displayName: "pure",
      testMatch: PURE_DIRECTORIES.map((directory) => `${directory}/**/*.test.js`),
    },
    {
      ...transformConfig,
      displayName: "native",
      preset: "jest-expo",
      testEnvironment: "@shopify/react-native-skia/jestEnv.js",
      setupFiles: ["react-native-gesture-handler/jestSetup.js"],
      setupFilesAfterEnv: [
        "@shopify/react-native-skia/jestSetup.js",
        "<rootDir>/test/setupJest.js",
      ],
      testMatch: ["<rootDir>/**/*.test.{js,jsx}"],
      testPathIgnorePatterns: ["/node_modules/", ...PURE_DIRECTORIES],
    },
  ],
};
