import { View } from "react-native";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import styles from "./CardFrame.styles";

/** A card of the LUT strip and grid: `children` as its picture, over a name. */
export default function CardFrame({ name, isSelected = false, children, ...touchableProps }) {
  return (
    <Touchable aria-label={name} style={styles.card} {...touchableProps}>
      <View style={styles.picture}>{children}</View>
      {isSelected && (
        <View style={styles.outline}>
          <View style={styles.check}>
            <Icon name="checkmark-sharp" isFilled size={12} color="onAccent" />
          </View>
        </View>
      )}
      <AppText
        variant="caption"
        color={isSelected ? "accent" : "textSecondary"}
        numberOfLines={1}
        // The LUTs of a pack often differ only in their last characters.
        ellipsizeMode="middle"
        style={styles.name}
      >
        {name}
      </AppText>
    </Touchable>
  );
}
