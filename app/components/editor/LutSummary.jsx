import { useWindowDimensions, View } from "react-native";
import { useRecords } from "../../hooks/useRecords";
import { isAdaptable } from "../../utils/lut/adaptation";
import { formatLocation } from "../../utils/lut/describeLut";
import AppText from "../common/AppText";
import FavoriteButton from "../library/FavoriteButton";
import LutFacts from "../library/LutFacts";
import LutLocation from "../library/LutLocation";
import AdaptSwitch from "./AdaptSwitch";
import styles from "./LutSummary.styles";

// At a larger text scale, two lines of name and the two lines below them overflow the panel.
const MAX_TWO_LINE_FONT_SCALE = 1.15;

/** The full name, type and origin of the selected LUT, with the switches that belong to it. */
export default function LutSummary({ lutId }) {
  const luts = useRecords("luts");
  const lut = luts.find(({ id }) => id === lutId);
  const nameLineCount = useWindowDimensions().fontScale > MAX_TWO_LINE_FONT_SCALE ? 1 : 2;

  if (!lut) {
    return (
      <View style={styles.texts}>
        <AppText variant="row">No LUT</AppText>
        <AppText variant="notice" color="textSecondary" numberOfLines={1}>
          Choose a look above.
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <AppText variant="row" numberOfLines={nameLineCount}>
          {lut.name}
        </AppText>
        <LutFacts lut={lut} style={styles.facts} />
        <LutLocation text={formatLocation([lut.packName, lut.subdirectory])} />
      </View>
      {isAdaptable(lut) && <AdaptSwitch lut={lut} />}
      {luts.length > 1 && <FavoriteButton lut={lut} style={styles.favorite} />}
    </View>
  );
}
