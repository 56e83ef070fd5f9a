import Slider from "@react-native-community/slider";
import { useWindowDimensions, View } from "react-native";
import { useSliderValue } from "../../hooks/useSliderValue";
import { colors, maxFontScales } from "../../theme";
import { formatRangeValue } from "../../utils/edit/rangeValues";
import AppText from "./AppText";
import Ruler from "./Ruler";
import styles, { COLUMN_WIDTHS, SECTION_COLUMN_WIDTHS, THUMB_SIZE } from "./SliderRow.styles";
import Touchable from "./Touchable";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const STEPS_PER_ACTION = 5;

/**
 * A label, a slider drawn as a ruler, and the value, which resets when tapped. `onDrag` receives
 * every value of a drag and `onCommit` the last. `tickColors` is `[lowColor, highColor]`.
 */
export default function SliderRow({
  label,
  range,
  value,
  onDrag,
  onCommit,
  tickColors,
  isDisabled = false,
  isInSection = false,
  style,
}) {
  const { displayValue, commitValue, sliderProps } = useSliderValue({
    range,
    value,
    onDrag,
    onCommit,
  });
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.control);
  const widths = isInSection ? SECTION_COLUMN_WIDTHS : COLUMN_WIDTHS;
  const valueText = formatRangeValue(displayValue, range);

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const direction = actionName === "increment" ? 1 : -1;
    if (!isDisabled) commitValue(value + direction * range.step * STEPS_PER_ACTION);
  }

  return (
    <View style={[styles.row, style]}>
      <AppText
        aria-hidden
        variant={isInSection ? "row" : "value"}
        color={isDisabled ? "textTertiary" : "text"}
        style={{ minWidth: widths.label * fontScale }}
      >
        {label}
      </AppText>
      <View
        accessible
        // The "slider" role does not give iOS the adjustable trait.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        aria-disabled={isDisabled}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.track}
      >
        <Ruler
          range={range}
          value={displayValue}
          tickColors={tickColors}
          isDisabled={isDisabled}
          style={styles.ruler}
        />
        <View aria-hidden>
          <Slider
            value={value}
            minimumValue={range.min}
            maximumValue={range.max}
            step={range.step}
            disabled={isDisabled}
            tapToSeek
            thumbSize={THUMB_SIZE}
            thumbTintColor={colors.transparent}
            minimumTrackTintColor={colors.transparent}
            maximumTrackTintColor={colors.transparent}
            style={styles.slider}
            {...sliderProps}
          />
        </View>
      </View>
      <Touchable
        aria-label={`Reset ${label}`}
        isDisabled={isDisabled}
        onPress={() => commitValue(range.defaultValue)}
        style={[styles.valueButton, { minWidth: widths.value * fontScale }]}
      >
        <AppText
          variant="value"
          color={displayValue === range.defaultValue || isDisabled ? "textSecondary" : "accent"}
        >
          {valueText}
        </AppText>
      </Touchable>
    </View>
  );
}
