import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getChoiceKey, useLutChoices } from "../../hooks/editor/useLutChoices";
import { useRecord } from "../../hooks/useRecord";
import AppText from "../common/AppText";
import CardFrame from "../editor/CardFrame";
import LutFilterBar from "../library/LutFilterBar";
import LutThumbnail from "../library/LutThumbnail";
import styles from "./ColumnChooser.styles";

/** A strip of LUT cards on `photo`, each a checkbox for one column of the comparison. */
export default function ColumnChooser({ photo, lutIds, onToggle }) {
  const insets = useSafeAreaInsets();
  const { browser, choices } = useLutChoices();
  const settings = useRecord("editSettings", photo.settingsId);

  function renderCard({ item: { id, name } }) {
    const isChecked = lutIds.includes(id);
    return (
      <View style={styles.card}>
        <CardFrame
          role="checkbox"
          aria-checked={isChecked}
          name={name}
          isSelected={isChecked}
          onPress={() => onToggle(id)}
        >
          <LutThumbnail
            lutId={id}
            photo={photo}
            settings={settings}
            style={StyleSheet.absoluteFill}
          />
        </CardFrame>
      </View>
    );
  }

  return (
    <View style={[styles.chooser, { paddingBottom: insets.bottom }]}>
      <LutFilterBar browser={browser} />
      <View style={styles.strip}>
        {browser.luts.length === 0 ? (
          <AppText variant="notice" color="textSecondary" style={styles.emptyText}>
            No LUTs here. Try another filter or search.
          </AppText>
        ) : (
          <FlashList
            key={browser.listKey}
            horizontal
            data={choices}
            keyExtractor={getChoiceKey}
            renderItem={renderCard}
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.stripContent}
          />
        )}
      </View>
    </View>
  );
}
