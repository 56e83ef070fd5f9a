import { Image } from "expo-image";
import { View } from "react-native";
import AppText from "../common/AppText";
import styles from "./TitleBar.styles";

const LOGO = require("../../../assets/images/logo-mark.png");

/** The gallery's header layout: titles on the left, and `children` on the right. */
export default function TitleBar({ title, subtitle, hasLogo = false, children }) {
  return (
    <View style={styles.bar}>
      {hasLogo && <Image aria-hidden source={LOGO} style={styles.logo} />}
      <View style={styles.titles}>
        <AppText role="heading" variant="header" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="textTertiary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
