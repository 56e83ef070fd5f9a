import { View } from "react-native";
import { describeLutTable, getLutLabel } from "../../utils/lut/describeLut";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import LutBadge from "./LutBadge";
import LutLocation from "./LutLocation";
import LutThumbnail from "./LutThumbnail";
import styles from "./LutTile.styles";

export default function LutTile({ lut, source, onOpen }) {
  return (
    <Touchable aria-label={getLutLabel(lut)} onPress={() => onOpen(lut.id)}>
      <View>
        <LutThumbnail lutId={lut.id} {...source} style={styles.thumbnail} />
        <LutBadge lut={lut} isOverPhoto style={styles.badge} />
        {lut.isFavorite && (
          <View style={styles.favorite}>
            <Icon name="star" isFilled size={12} color="accent" />
          </View>
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="value" numberOfLines={1} ellipsizeMode="middle">
          {lut.name}
        </AppText>
        <AppText variant="caption" color="textTertiary" numberOfLines={1}>
          {describeLutTable(lut)}
        </AppText>
        <LutLocation text={lut.subdirectory} />
      </View>
    </Touchable>
  );
}
