import { View } from "react-native";
import AppText from "../common/AppText";
import styles from "./ExposureFigures.styles";

const FIGURES = [
  { key: "iso", label: "ISO" },
  { key: "aperture", label: "Aperture" },
  { key: "shutter", label: "Shutter" },
  { key: "focalLength", label: "Focal" },
];

/** Renders nothing for a photo that has none of these values. */
export default function ExposureFigures({ information }) {
  const figures = FIGURES.filter(({ key }) => information[key] !== null);
  if (figures.length === 0) return null;

  return (
    <View style={styles.card}>
      {figures.map(({ key, label }, index) => (
        <View key={key} accessible style={[styles.figure, index > 0 && styles.divider]}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="header" numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
            {information[key]}
          </AppText>
        </View>
      ))}
    </View>
  );
}
