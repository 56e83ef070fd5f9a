import { Text } from "react-native";
import { colors, maxFontScales, typography } from "../../theme";

const PARAGRAPH_VARIANTS = ["body", "notice"];

/** `variant` is a key of the theme's `typography`, and `color` a key of its `colors`. */
export default function AppText({ variant = "body", color = "text", style, ...textProps }) {
  const isParagraph = PARAGRAPH_VARIANTS.includes(variant) && textProps.numberOfLines !== 1;
  return (
    <Text
      maxFontSizeMultiplier={isParagraph ? maxFontScales.paragraph : maxFontScales.control}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
