const { Linter } = require("eslint");
const hermesRestrictions = require("../../scripts/hermesRestrictions");
const { readBundledSources, readExportMetadata } = require("./releaseFiles");

/** Packages that are written for React Native, and so tested on Hermes by their authors. */
const REACT_NATIVE_PACKAGE =
  /^(@expo\/|@react-native|@react-navigation\/|@shopify\/|expo($|-)|react$|react-native)/;

/** Uses of a restricted API that cannot fail in this app, by package. */
const REVIEWED_USES = {
  // Behind `typeof` checks, in the file and URL loaders, or in descriptions whose errors it catches.
  exifreader: [
    "Blob",
    "Buffer",
    "DecompressionStream",
    "DOMParser",
    "SharedArrayBuffer",
    "TextDecoder",
  ],
  // In the asynchronous functions only.
  fflate: ["Blob", "Worker"],
  // Behind `typeof` checks.
  tslib: ["Iterator"],
  "use-latest-callback": ["document"],
  "whatwg-url-minimum": ["Iterator"],
  // React Native's own polyfill, which the app never calls.
  "whatwg-fetch": ["Blob"],
  // In the blob, grapheme and word validators only.
  valibot: ["Blob", "Intl.Segmenter"],
};

const HERMES_CONFIG = {
  linterOptions: { noInlineConfig: true },
  rules: {
    "no-restricted-globals": ["error", ...hermesRestrictions.globals],
    "no-restricted-properties": ["error", ...hermesRestrictions.properties],
    "no-restricted-syntax": ["error", ...hermesRestrictions.syntax],
  },
};

function getPackageName(filePath) {
  return filePath.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1];
}

function isPortableLibrarySource({ filePath }) {
  const packageName = getPackageName(filePath);
  return packageName && !REACT_NATIVE_PACKAGE.test(packageName) && /\.[cm]?js$/.test(filePath);
}

function findUnreviewedUses({ filePath, text }) {
  const reviewedNames = REVIEWED_USES[getPackageName(filePath)] ?? [];
  const lines = text.split("\n");
  return new Linter()
    .verify(text, HERMES_CONFIG)
    .filter((problem) => problem.ruleId || problem.fatal)
    .map(({ line, column, endColumn }) => ({
      location: `${filePath}:${line}`,
      code: lines[line - 1].slice(column - 1, endColumn - 1),
    }))
    .filter(({ code }) => !reviewedNames.some((name) => code.includes(name)));
}

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  const sources = readBundledSources(platform);
  const filePaths = sources.map((source) => source.filePath);

  test("holds the app and the device services", () => {
    expect(filePaths).toEqual(
      expect.arrayContaining(["app/App.jsx", "app/services/createDeviceServices.js"]),
    );
  });

  test("holds no development or test code", () => {
    const pattern = /^(benchmarks|dev|scripts|test)\/|\.test\.jsx?$|\/react-native-web\//;
    expect(filePaths.filter((filePath) => pattern.test(filePath))).toEqual([]);
  });

  test("ships one LUT, the starter", () => {
    expect(
      readExportMetadata(platform).assets.filter((asset) => asset.ext === "cube"),
    ).toHaveLength(1);
  });

  test("holds no library that needs an API which Hermes lacks", () => {
    const librarySources = sources.filter(isPortableLibrarySource);
    expect(librarySources.length).toBeGreaterThan(0);
    expect(librarySources.flatMap(findUnreviewedUses)).toEqual([]);
  });
});
