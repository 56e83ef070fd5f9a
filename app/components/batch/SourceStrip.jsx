import { FlashList } from "@shopify/flash-list";
import { memo } from "react";
import { View } from "react-native";
import { useRuntime } from "../../hooks/useRuntime";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import CheckMark from "../common/CheckMark";
import Thumbnail from "../common/Thumbnail";
import Touchable from "../common/Touchable";
import styles from "./SourceStrip.styles";

function SourceStrip({ sources, selectedSource, onSelect }) {
  const { haptics } = useRuntime().services;

  function selectSource(source) {
    haptics.playSelection();
    onSelect(source);
  }

  function renderSource({ item: source }) {
    const isSelected = source === selectedSource;
    return (
      <Touchable
        role="radio"
        aria-label={source.name}
        aria-checked={isSelected}
        onPress={() => selectSource(source)}
        style={[styles.card, isSelected && styles.selectedCard]}
      >
        <Thumbnail
          photo={source.photo}
          values={source.values}
          variant="tile"
          style={styles.thumbnail}
        />
        {source.kind === "preset" && (
          <Badge label={source.name} variant="overlay" style={styles.presetName} />
        )}
        {isSelected && <CheckMark isChecked style={styles.checkMark} />}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Copy from">
      <View style={styles.labels}>
        <AppText variant="section" color="textSecondary">
          Copy from
        </AppText>
        <AppText
          variant="notice"
          color="textTertiary"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.sourceName}
        >
          {selectedSource.name}
        </AppText>
      </View>
      <View style={styles.strip}>
        <FlashList
          horizontal
          data={sources}
          renderItem={renderSource}
          keyExtractor={(source) => source.id}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.stripContent}
        />
      </View>
    </View>
  );
}

export default memo(SourceStrip);
