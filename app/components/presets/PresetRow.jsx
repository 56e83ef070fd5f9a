import { View } from "react-native";
import { useRecord } from "../../hooks/useRecord";
import { ADJUSTMENT_GROUPS } from "../../utils/edit/adjustments";
import { isGroupEdited } from "../../utils/edit/editValues";
import IconButton from "../common/IconButton";
import Row from "../common/Row";
import Thumbnail from "../common/Thumbnail";
import styles from "./PresetRow.styles";

function describePreset({ values, lutName }, lut) {
  if (values.lutId !== null && !lut) return `Its LUT, “${lutName}”, was deleted`;
  return ADJUSTMENT_GROUPS.filter(({ key }) => isGroupEdited(values, key))
    .map(({ key, label }) => (key === "look" ? lut.name : label))
    .join(" · ");
}

export default function PresetRow({ preset, photo, onApply, onOpen }) {
  const lut = useRecord("luts", preset.values.lutId);
  return (
    <View style={styles.row}>
      <View style={styles.preset}>
        <Row
          leading={
            <Thumbnail
              photo={photo}
              values={preset.values}
              variant="card"
              style={styles.thumbnail}
            />
          }
          label={preset.name}
          description={describePreset(preset, lut)}
          onPress={onApply}
        />
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        color="textSecondary"
        label={`More for ${preset.name}`}
        onPress={onOpen}
      />
    </View>
  );
}
