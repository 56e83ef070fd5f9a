import { getInputSpace } from "../../utils/color/inputSpaces";
import { isAdaptable, isAdapted } from "../../utils/lut/adaptation";
import Badge from "../common/Badge";

/** Marks the starter, or the space that a LUT was made for and whether it is adapted. */
export default function LutBadge({ lut, isOverPhoto = false, style }) {
  if (!lut.isBuiltIn && !isAdaptable(lut)) return null;
  const label = lut.isBuiltIn ? "Built-in" : getInputSpace(lut.intendedInputSpace).label;
  const variant = isAdapted(lut) ? "accent" : "neutral";
  return (
    <Badge
      label={isAdapted(lut) ? `${label} ✓` : label}
      variant={isOverPhoto ? "overlay" : variant}
      style={style}
    />
  );
}
