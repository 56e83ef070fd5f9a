import { View } from "react-native";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Spinner from "../common/Spinner";
import TextButton from "../common/TextButton";
import styles from "./PreviewStatus.styles";

const FAILURES_BY_CODE = {
  ERR_FILE_MISSING: {
    title: "This photo’s file is missing",
    advice: "Remove it from the gallery and add it again.",
  },
  ERR_LUT_UNREADABLE: {
    title: "This LUT can’t be read",
    advice: "Choose another LUT, or import its file again.",
  },
  ERR_FILE_WRITE: {
    title: "Not enough storage",
    advice: "Free up some space to open this photo.",
    canRetry: true,
  },
};

const DEFAULT_FAILURE = {
  title: "This photo can’t be opened",
  advice: "Its file may be damaged.\nYour settings are safe.",
  canRetry: true,
};

/** Covers the preview while its photo is loading or has failed. Swipes pass through it. */
export default function PreviewStatus({ status, onRetry }) {
  if (status === "ready") return null;
  if (status === "loading") {
    return (
      <View style={styles.cover}>
        <Spinner label="Loading photo" style={styles.content} />
      </View>
    );
  }

  const { title, advice, canRetry } = FAILURES_BY_CODE[status] ?? DEFAULT_FAILURE;
  return (
    <View style={styles.cover}>
      <View role="alert" style={styles.content}>
        <Icon name="alert-circle" size={28} color="textSecondary" />
        <AppText variant="row" style={styles.text}>
          {title}
        </AppText>
        <AppText variant="notice" color="textSecondary" style={styles.text}>
          {advice}
        </AppText>
      </View>
      {canRetry && <TextButton label="Try again" onPress={onRetry} />}
    </View>
  );
}
