import { Canvas, Path } from "@shopify/react-native-skia";
import { View } from "react-native";
import { useHistogram } from "../../hooks/information/useHistogram";
import { histogramColors } from "../../theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import styles, { PLOT_SIZE } from "./Histogram.styles";

function toSvgPath(binHeights) {
  const { width, height } = PLOT_SIZE;
  const points = binHeights.map(
    (binHeight, index) =>
      `${(index * width) / (binHeights.length - 1)} ${(1 - binHeight) * height}`,
  );
  return `M0 ${height} L${points.join(" L")} L${width} ${height} Z`;
}

export default function Histogram({ photo, values, style }) {
  const {
    channels = [],
    areShadowsClipped,
    areHighlightsClipped,
  } = useHistogram(photo, values) ?? {};
  const labelParts = [
    "RGB histogram",
    areShadowsClipped && "shadows clipped",
    areHighlightsClipped && "highlights clipped",
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={labelParts.filter(Boolean).join(", ")}
      style={[styles.panel, style]}
    >
      <View style={styles.marks}>
        <ClippingMark isClipped={areShadowsClipped} />
        <AppText variant="caption" color="textSecondary">
          RGB
        </AppText>
        <ClippingMark isClipped={areHighlightsClipped} />
      </View>
      <Canvas colorSpace="srgb" style={PLOT_SIZE}>
        {channels.map((binHeights, channel) => (
          <Path
            key={channel}
            path={toSvgPath(binHeights)}
            color={histogramColors[channel]}
            blendMode="plus"
          />
        ))}
      </Canvas>
    </View>
  );
}

function ClippingMark({ isClipped }) {
  return (
    <Icon
      name="triangle"
      size={10}
      isFilled={isClipped}
      color={isClipped ? "accent" : "textTertiary"}
    />
  );
}
