import { View } from "react-native";
import AppText from "./AppText";
import IconTile from "./IconTile";
import styles from "./Row.styles";
import Touchable from "./Touchable";

/**
 * A row of a Section: an `icon` or any `leading` element, a label with an optional description,
 * and `children` on the right. With `onPress` the whole row is pressable.
 */
export default function Row({
  icon,
  iconColor,
  leading,
  label,
  description,
  children,
  ...touchableProps
}) {
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container
      accessible={Boolean(touchableProps.onPress) || !children}
      style={styles.row}
      {...touchableProps}
    >
      {icon ? <IconTile name={icon} color={iconColor} /> : leading}
      <View style={styles.texts}>
        <AppText variant="row" numberOfLines={2}>
          {label}
        </AppText>
        {description && (
          <AppText variant="notice" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </Container>
  );
}
