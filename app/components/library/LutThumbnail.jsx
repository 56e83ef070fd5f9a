import { NEUTRAL_VALUES, pickEditValues } from "../../utils/edit/editValues";
import Thumbnail from "../common/Thumbnail";

/** Shows the LUT `lutId`, or None for null, at full intensity on `photo` with its Light values. */
export default function LutThumbnail({ lutId, photo, settings, variant = "card", style }) {
  const values = { ...NEUTRAL_VALUES, ...pickEditValues(settings, ["light"]), lutId };
  // The key keeps a recycled cell from showing another LUT's thumbnail.
  return <Thumbnail key={lutId} photo={photo} values={values} variant={variant} style={style} />;
}
