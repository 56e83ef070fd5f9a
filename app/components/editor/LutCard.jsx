import { StyleSheet } from "react-native";
import LutThumbnail from "../library/LutThumbnail";
import CardFrame from "./CardFrame";

/** The card of `choice`, which is a LUT or None. */
export default function LutCard({ choice, photo, settings, onSelect }) {
  const isSelected = choice.id === settings.lutId;
  return (
    <CardFrame
      role="radio"
      aria-checked={isSelected}
      name={choice.name}
      isSelected={isSelected}
      onPress={() => onSelect(choice.id)}
    >
      <LutThumbnail
        lutId={choice.id}
        photo={photo}
        settings={settings}
        style={StyleSheet.absoluteFill}
      />
    </CardFrame>
  );
}
