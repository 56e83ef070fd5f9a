// APIs that work in Node or Chromium, where the tests run, but cannot be relied on in Hermes with
// Expo's polyfills. ESLint applies them to our code, and the release test to bundled libraries.

const message = "Not dependable on Hermes.";

const GLOBALS = [
  "Atomics",
  "Blob",
  "Buffer",
  "CompressionStream",
  "DOMParser",
  "DecompressionStream",
  "FinalizationRegistry",
  "Iterator",
  "SharedArrayBuffer",
  "WebAssembly",
  "Worker",
  "XMLSerializer",
  "crypto",
  "document",
  "indexedDB",
  "localStorage",
];

const STATIC_MEMBERS = {
  Array: ["fromAsync"],
  Intl: [
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
  ],
  Map: ["groupBy"],
  Object: ["groupBy"],
  Promise: ["try"],
  RegExp: ["escape"],
  Uint8Array: ["fromBase64", "fromHex"],
};

const METHODS = [
  "difference",
  "intersection",
  "isDisjointFrom",
  "isSubsetOf",
  "isSupersetOf",
  "isWellFormed",
  "symmetricDifference",
  "throwIfAborted",
  "toBase64",
  "toHex",
  "toReversed",
  "toSorted",
  "toWellFormed",
  "transferToFixedLength",
];

const ITERATOR_HELPERS =
  "/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/";

const SELECTORS = [
  // An iterator helper, as in `map.values().filter()`.
  `MemberExpression[property.name=${ITERATOR_HELPERS}] > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]`,
  `MemberExpression[property.name=${ITERATOR_HELPERS}] > CallExpression.object[callee.property.name='matchAll']`,
  // Set's `union`, as opposed to Valibot's.
  "CallExpression[callee.property.name='union']:not([callee.object.name='v'])",
  // Expo's TextDecoder reads UTF-8 only.
  "NewExpression[callee.name='TextDecoder'][arguments.length>0]:not([arguments.0.value=/^utf-?8$/i])",
];

/** Entries for ESLint's no-restricted-globals, -properties and -syntax rules. */
module.exports = {
  globals: GLOBALS.map((name) => ({ name, message })),
  properties: [
    ...Object.entries(STATIC_MEMBERS).flatMap(([object, members]) =>
      members.map((property) => ({ object, property, message })),
    ),
    ...METHODS.map((property) => ({ property, message })),
  ],
  syntax: SELECTORS.map((selector) => ({ selector, message })),
};
