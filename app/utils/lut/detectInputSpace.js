import { DEFAULT_INPUT_SPACE_KEY } from "../color/inputSpaces";
import { readInputSpace } from "./readInputSpace";

// As in "Input: V-Log", Fujifilm's "Gamma:F-Log to ETERNA" and Panasonic's "LUMIXPHOTOSTYLE VLOG".
const INPUT_DECLARATION = /^(input|gamma.* to |lumixphotostyle)/i;
const OUTPUT_OR_ADDRESS = /output|target|https?:|www\./i;

/**
 * Returns the key of the color space that a LUT was made for. `directoryNames` starts with the
 * pack. The most specific text that states a space decides.
 */
export function detectInputSpace({ name, directoryNames, title, comments }) {
  const [packName, ...subdirectoryNames] = directoryNames;
  const inputComments = comments.map((comment) => comment.split(OUTPUT_OR_ADDRESS)[0]);
  const texts = [
    ...inputComments.filter((comment) => INPUT_DECLARATION.test(comment)),
    name,
    ...subdirectoryNames.reverse(),
    title,
    ...inputComments,
    packName,
  ];
  for (const text of texts.filter(Boolean)) {
    const key = readInputSpace(text);
    if (key !== null) return key;
  }
  return DEFAULT_INPUT_SPACE_KEY;
}
