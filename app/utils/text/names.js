export const MAX_NAME_LENGTH = 80;

// Control characters, and the overrides that reverse the text around a name.
const INVISIBLE_CHARACTERS = /[\0-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]/g;

/** Returns `text` as one trimmed line, with the decomposed accents of Apple's file names composed. */
export function normalizeName(text) {
  return text.normalize("NFC").replace(INVISIBLE_CHARACTERS, " ").replace(/\s+/g, " ").trim();
}

/** Shortens in the middle, because related names often differ only at the end. */
export function truncateName(name, maxLength) {
  if (name.length <= maxLength) return name;
  const tailLength = Math.floor(maxLength / 2);
  // Neither half may keep one code unit of a surrogate pair.
  const head = name.slice(0, maxLength - tailLength - 1).replace(/[\ud800-\udbff]$/, "");
  const tail = name.slice(-tailLength).replace(/^[\udc00-\udfff]/, "");
  return `${head}…${tail}`;
}

/**
 * Returns a function that fits a name into `maxLength` and appends " (2)", " (3)" and so on until
 * it differs, ignoring case, from `existingNames` and from its own earlier results.
 */
export function createNameAllocator(existingNames, maxLength = MAX_NAME_LENGTH) {
  const usedNames = new Set(existingNames.map((name) => name.toLowerCase()));
  return function allocateName(baseName) {
    let name = truncateName(baseName, maxLength);
    for (let number = 2; usedNames.has(name.toLowerCase()); number += 1) {
      const suffix = ` (${number})`;
      name = truncateName(baseName, maxLength - suffix.length) + suffix;
    }
    usedNames.add(name.toLowerCase());
    return name;
  };
}

/** Returns the text that tells the user why a normalized `name` is invalid, or null. */
export function getNameError(name, existingNames) {
  if (name === "") return "Enter a name.";
  if (name.length > MAX_NAME_LENGTH) return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
  const isDuplicate = existingNames.some((other) => other.toLowerCase() === name.toLowerCase());
  return isDuplicate ? "That name is already in use." : null;
}
