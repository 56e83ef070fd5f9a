// Characters that a file system, a URL or Android's media store rejects or reinterprets.
const UNSAFE_CHARACTERS = /[\x00-\x1f\x7f"#%*/:<>?[\\\]^`{|}\u202a-\u202e]/g;
// At four UTF-8 bytes a character, a name with its number and extension stays under 255 bytes.
const MAX_STEM_LENGTH = 60;

function createSafeStem(fileName) {
  const stem = fileName
    .normalize()
    .replace(/\.[a-z\d]{2,4}$/i, "")
    .replace(UNSAFE_CHARACTERS, "_");
  const truncatedStem = [...stem].slice(0, MAX_STEM_LENGTH).join("");
  return truncatedStem.replace(/^[.\s]+|[.\s]+$/g, "") || "Photo";
}

/** Returns a safe file name for each of `sourceNames`, unique on a case-insensitive file system. */
export function createOutputNames(sourceNames, extension) {
  const usedNames = new Set();
  return sourceNames.map((sourceName) => {
    const stem = createSafeStem(sourceName);
    let name = `${stem}.${extension}`;
    for (let number = 2; usedNames.has(name.toLowerCase()); number += 1)
      name = `${stem}-${number}.${extension}`;
    usedNames.add(name.toLowerCase());
    return name;
  });
}
