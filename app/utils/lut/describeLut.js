import { getInputSpace } from "../color/inputSpaces";
import { isAdaptable, isAdapted } from "./adaptation";

/** Returns the type and size, as in "3D · 33-point". */
export function describeLutTable({ kind, size }) {
  return `${kind} · ${size.toLocaleString("en-GB")}-point`;
}

/** Joins pack, directory and file names for display, leaving out the missing ones. */
export function formatLocation(names) {
  return names.filter(Boolean).join(" / ");
}

/** Returns everything that a LUT's row or tile shows, as a label for screen readers. */
export function getLutLabel(lut) {
  const facts = [
    lut.name,
    describeLutTable(lut),
    lut.isBuiltIn && "built-in",
    isAdaptable(lut) && `made for ${getInputSpace(lut.intendedInputSpace).label}`,
    isAdapted(lut) && "adapted",
    lut.subdirectory && `in ${lut.subdirectory}`,
    lut.isFavorite && "favourite",
  ];
  return facts.filter(Boolean).join(", ");
}
