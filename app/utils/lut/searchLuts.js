import { getInputSpace } from "../color/inputSpaces";
import { isAdaptable } from "./adaptation";

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[-_.'’]/g;
// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = { ø: "o", ł: "l", đ: "d", ı: "i", ß: "ss", æ: "ae", œ: "oe" };

// Records are immutable, so each is folded once and not at every keystroke.
const searchTextsByLut = new WeakMap();

function foldText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_ACCENTS, "")
    .replace(PUNCTUATION, "")
    .replace(/[^ -~]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

function getSearchText(lut) {
  if (!searchTextsByLut.has(lut)) {
    const spaceLabel = isAdaptable(lut) ? getInputSpace(lut.intendedInputSpace).label : "";
    const text = [lut.name, lut.packName, lut.subdirectory, spaceLabel].join(" ");
    searchTextsByLut.set(lut, foldText(text));
  }
  return searchTextsByLut.get(lut);
}

/**
 * Returns the LUTs that have every word of `query` in their name, pack, subdirectory or input
 * space, ignoring case, accents and punctuation.
 */
export function searchLuts(luts, query) {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return luts.filter((lut) => words.every((word) => getSearchText(lut).includes(word)));
}
