import { View } from "react-native";
import { formatLocation, getLutLabel } from "../../utils/lut/describeLut";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import FavoriteButton from "./FavoriteButton";
import LutFacts from "./LutFacts";
import LutLocation from "./LutLocation";
import styles from "./LutRow.styles";
import LutThumbnail from "./LutThumbnail";

/** One LUT of the list layout. Consecutive rows draw the border of one group. */
export default function LutRow({ lut, source, isFirst, isLast, showsPack, canFavorite, onOpen }) {
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <Touchable aria-label={getLutLabel(lut)} onPress={() => onOpen(lut.id)} style={styles.button}>
        <LutThumbnail lutId={lut.id} {...source} style={styles.thumbnail} />
        <View style={styles.texts}>
          <AppText variant="row" numberOfLines={2}>
            {lut.name}
          </AppText>
          <LutFacts lut={lut} />
          <LutLocation text={formatLocation([showsPack && lut.packName, lut.subdirectory])} />
        </View>
        {!canFavorite && (
          <Icon name="chevron-forward" size={18} color="textTertiary" style={styles.chevron} />
        )}
      </Touchable>
      {canFavorite && <FavoriteButton lut={lut} />}
    </View>
  );
}
