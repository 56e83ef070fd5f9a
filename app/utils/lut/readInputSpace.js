import { DEFAULT_INPUT_SPACE_KEY } from "../color/inputSpaces";

const UNSUPPORTED_KEY = "unsupported";
const DISPLAY_KEYS = [DEFAULT_INPUT_SPACE_KEY, "display-p3"];

/** Matched in order against lower-case words, so that "D-Log M" is never read as "D-Log". */
const SPACE_PATTERNS = [
  [UNSUPPORTED_KEY, /\b(d ?log ?m|f ?log ?2 ?c|log ?c ?4|apple ?log ?2)\b/g],
  ["s-log3", /(\bs |s)log ?3(?!\d)/g],
  ["f-log2", /\bf ?log ?2\b/g],
  ["f-log", /\bf ?log\b/g],
  ["v-log", /\bv ?logl?\b/g],
  ["d-log", /\bd ?log\b/g],
  ["apple-log", /\bapple ?log\b/g],
  [UNSUPPORTED_KEY, /\b(([scnlz]|canon) ?log\d?|log3 ?g10|hlg\d?|pq|cineon|bmd ?film)\b/g],
  [UNSUPPORTED_KEY, /\b(linear|aces\w*)(?= to\b)/g],
  ["logc3", /\blog ?c3?\b/g],
  ["display-p3", /\bdisplay ?p3\b/g],
  [DEFAULT_INPUT_SPACE_KEY, /\b([a-z]*709|s ?rgb)\b/g],
];

// "Vlog" is usually a video blog, unless it is a suffix in one case or the context is technical.
const VIDEO_BLOG = /Vlog|(vlog|VLOG)(?!$)/g;
const TECHNICAL_CONTEXT = /panasonic|lumix|varicam|gh\d|gamut|709|srgb|input/i;
const UNSPACED_CONVERSION = /([vd] ?log|log ?c|log3|709|rgb)2(?=\D)|(log ?c?\d?|709|rgb)to/g;
const LIST_SEPARATOR = /[&+,]|\b(and|or)\b/i;

/** Splits `text` into words, with each color space as one token: "@v-log", "to", "@srgb". */
function tokenizeText(text) {
  const words = (TECHNICAL_CONTEXT.test(text) ? text : text.replace(VIDEO_BLOG, " "))
    .replace(/[-=]>|→/g, " to ")
    .replace(/([a-z\d])([A-Z])/g, "$1 $2")
    .toLowerCase()
    .replace(/[^a-z\d]+/g, " ")
    .replace(UNSPACED_CONVERSION, "$1$2 to ");
  // Substituting an index keeps a later pattern from matching inside an earlier key.
  return SPACE_PATTERNS.reduce(
    (rest, [, pattern], index) => rest.replace(pattern, ` @${index} `),
    words,
  )
    .replace(/@(\d+)/g, (_, index) => `@${SPACE_PATTERNS[index][0]}`)
    .split(/ +/);
}

function listSpaceKeys(tokens) {
  const spaceTokens = tokens.filter((token) => token.startsWith("@"));
  return [...new Set(spaceTokens)].map((token) => token.slice(1));
}

/** A "to" marks a conversion only after a space or directly before one, unlike "Day to Night". */
function splitConversion(allTokens) {
  const tokensAfterFrom = allTokens.slice(allTokens.indexOf("from") + 1);
  const tokens = listSpaceKeys(tokensAfterFrom).length > 0 ? tokensAfterFrom : allTokens;
  const toIndex = tokens.findIndex(
    (token, index) => token === "to" && listSpaceKeys(tokens.slice(0, index + 2)).length > 0,
  );
  const outputIndex = toIndex === -1 ? tokens.length : toIndex;
  return {
    inputKeys: listSpaceKeys(tokens.slice(0, outputIndex)),
    outputKeys: listSpaceKeys(tokens.slice(outputIndex)),
  };
}

function isLogKey(key) {
  return !DISPLAY_KEYS.includes(key);
}

function readInputKey(text) {
  const { inputKeys, outputKeys } = splitConversion(tokenizeText(text));
  if (inputKeys.length === 0) return outputKeys.some(isLogKey) ? UNSUPPORTED_KEY : null;
  if (inputKeys.length === 1) return inputKeys[0];
  // "SLog3_709" names an input and its output, whereas "S-Log3 & Rec709" lists a pack's versions.
  const logKeys = inputKeys.filter(isLogKey);
  return logKeys.length === 1 && !LIST_SEPARATOR.test(text) ? logKeys[0] : null;
}

/**
 * Returns the key of the input space that one name or comment states, or null when it states none
 * or several. A space that the app cannot convert to gives the default key.
 */
export function readInputSpace(text) {
  const key = readInputKey(text);
  return key === UNSUPPORTED_KEY ? DEFAULT_INPUT_SPACE_KEY : key;
}
