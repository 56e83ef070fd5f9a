import { View } from "react-native";
import { ALL_FILTER, FAVORITES_FILTER, RECENT_FILTER } from "../../utils/lut/lutFilters";
import AppText from "../common/AppText";
import IconTile from "../common/IconTile";
import styles from "./NoLutsFound.styles";

const SEARCH_CONTENT = {
  icon: "search",
  title: "No LUTs found",
  message: "Try part of a name, a pack or a folder.",
};

const CONTENT_BY_FILTER_KEY = {
  [ALL_FILTER.key]: {
    icon: "color-filter",
    title: "No LUTs yet",
    message: "Import .cube files, a folder or a zip file.",
  },
  [FAVORITES_FILTER.key]: {
    icon: "star",
    title: "No favourites yet",
    message: "Tap the star beside a LUT’s name to keep it here.",
  },
  [RECENT_FILTER.key]: {
    icon: "time",
    title: "No recent LUTs",
    message: "The LUTs that you use on your photos appear here.",
  },
};

/** Explains why `browser` has no LUTs. It sits at the top, where the keyboard cannot cover it. */
export default function NoLutsFound({ browser: { filter, query } }) {
  const { icon, title, message } =
    query === null ? CONTENT_BY_FILTER_KEY[filter.key] : SEARCH_CONTENT;
  return (
    <View style={styles.container}>
      <IconTile name={icon} />
      <AppText role="heading" variant="header" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="notice" color="textSecondary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}
