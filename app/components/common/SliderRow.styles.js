import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

/** Of the invisible native thumb. Its center stops half this distance from each end of the slider. */
export const THUMB_SIZE = 32;
export const COLUMN_WIDTHS = { label: 86, value: 64 };
export const SECTION_COLUMN_WIDTHS = { label: 64, value: sizes.touchTarget + spacing.sm };

export default StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  // Above the value button that it overlaps, which would take touches meant for a thumb at the end.
  track: { flex: 1, zIndex: 1, marginHorizontal: -spacing.sm },
  ruler: { position: "absolute", top: 0, right: THUMB_SIZE / 2, bottom: 0, left: THUMB_SIZE / 2 },
  // The style reaches only a wrapper. As a row, it stretches Android's thin control to its height.
  slider: { height: sizes.touchTarget, flexDirection: "row" },
  valueButton: { height: sizes.touchTarget, alignItems: "flex-end", justifyContent: "center" },
});
