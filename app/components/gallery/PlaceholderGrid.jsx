import { View } from "react-native";
import styles, { COLUMN_COUNT } from "./PhotoGrid.styles";

const MAX_ROW_COUNT = 4;

/** Empty tiles that fade row by row, shown until the first photo is ready. */
export default function PlaceholderGrid({ tileCount = Infinity }) {
  const length = Math.min(tileCount, MAX_ROW_COUNT * COLUMN_COUNT);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading photos"
      style={[styles.grid, styles.placeholderGrid]}
    >
      {Array.from({ length }, (_, index) => (
        <View key={index} style={styles.placeholderCell}>
          <View
            style={[styles.tile, { opacity: 1 - Math.floor(index / COLUMN_COUNT) / MAX_ROW_COUNT }]}
          />
        </View>
      ))}
    </View>
  );
}
