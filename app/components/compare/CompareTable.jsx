import { ScrollView, View } from "react-native";
import { useSharedLutId } from "../../hooks/compare/useSharedLutId";
import { useRuntime } from "../../hooks/useRuntime";
import { applyToPhotos } from "../../operations/edits/applyToPhotos";
import { NEUTRAL_VALUES } from "../../utils/edit/editValues";
import { pickEvenly } from "../../utils/pickEvenly";
import { formatCount } from "../../utils/text/formatCount";
import AppText from "../common/AppText";
import CheckMark from "../common/CheckMark";
import Touchable from "../common/Touchable";
import LutThumbnail from "../library/LutThumbnail";
import styles from "./CompareTable.styles";

const MAX_ROW_COUNT = 6;

/** One column per LUT, over a sample of `photos`. A tap applies the column's LUT to all of them. */
export default function CompareTable({ photos, lutIds }) {
  const runtime = useRuntime();
  const { luts, editSettings } = runtime.database;
  const sharedLutId = useSharedLutId(photos);
  const samplePhotos = pickEvenly(photos, MAX_ROW_COUNT);
  const getName = (lutId) => luts.get(lutId)?.name ?? "None";

  function applyLut(lutId) {
    const values = { lutId, intensity: NEUTRAL_VALUES.intensity };
    runtime.services.haptics.playSelection();
    return applyToPhotos(runtime, Object.fromEntries(photos.map(({ id }) => [id, values])));
  }

  return (
    <>
      <View aria-hidden style={[styles.columns, styles.names]}>
        {lutIds.map((lutId) => (
          <AppText
            key={lutId}
            variant="caption"
            color={lutId === sharedLutId ? "accent" : "text"}
            numberOfLines={2}
            style={styles.name}
          >
            {getName(lutId)}
          </AppText>
        ))}
      </View>
      <ScrollView contentContainerStyle={styles.columns}>
        {lutIds.map((lutId) => (
          <Touchable
            key={lutId}
            aria-label={`Apply ${getName(lutId)} to ${formatCount(photos.length, "photo")}`}
            aria-selected={lutId === sharedLutId}
            // A second tap would replace the first one's Undo.
            onPress={() => lutId !== sharedLutId && applyLut(lutId)}
            style={[styles.column, lutId === sharedLutId && styles.appliedColumn]}
          >
            {samplePhotos.map((photo) => (
              <LutThumbnail
                key={photo.id}
                lutId={lutId}
                photo={photo}
                settings={editSettings.get(photo.settingsId)}
                variant="tile"
                style={[styles.cell, lutIds.length <= 2 && styles.wideCell]}
              />
            ))}
            {lutId === sharedLutId && <CheckMark isChecked style={styles.checkMark} />}
          </Touchable>
        ))}
      </ScrollView>
    </>
  );
}
