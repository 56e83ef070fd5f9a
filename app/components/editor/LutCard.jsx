import { StyleSheet } from "react-native";
import { NEUTRAL_VALUES, pickEditValues } from "../../utils/edit/editValues";
import Thumbnail from "../common/Thumbnail";
import CardFrame from "./CardFrame";

/** Shows `choice`, a LUT or None, at full intensity on `photo` with its Light values. */
export default function LutCard({ choice, photo, settings, onSelect }) {
  const isSelected = choice.id === settings.lutId;
  const values = { ...NEUTRAL_VALUES, ...pickEditValues(settings, ["light"]), lutId: choice.id };
  return (
    <CardFrame
      role="radio"
      aria-checked={isSelected}
      name={choice.name}
      isSelected={isSelected}
      onPress={() => onSelect(choice.id)}
    >
      {/* The key keeps a recycled cell from showing another LUT's thumbnail. */}
      <Thumbnail
        key={choice.id}
        photo={photo}
        values={values}
        variant="card"
        style={StyleSheet.absoluteFill}
      />
    </CardFrame>
  );
}
