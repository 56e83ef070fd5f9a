import { Platform, TextInput } from "react-native";
import { colors, maxFontScales } from "../../theme";
import styles from "./TextField.styles";

/** A one-line text input in the theme's type and colors, without a border of its own. */
export default function TextField({ style, ...inputProps }) {
  return (
    <TextInput
      autoComplete="off"
      autoCorrect={false}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={maxFontScales.control}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS derives a translucent highlight from this color, and Android draws it as given.
      selectionColor={Platform.OS === "android" ? colors.accentOutline : colors.accent}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}
