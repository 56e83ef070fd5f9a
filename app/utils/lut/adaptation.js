import { DEFAULT_INPUT_SPACE_KEY } from "../color/inputSpaces";

/** Whether `lut` was made for a color space other than that of an ordinary photo. */
export function isAdaptable(lut) {
  return lut.intendedInputSpace !== DEFAULT_INPUT_SPACE_KEY;
}

/** Whether photos are converted to another color space before `lut`. */
export function isAdapted(lut) {
  return lut.inputSpace !== DEFAULT_INPUT_SPACE_KEY;
}
