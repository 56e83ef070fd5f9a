import { useNavigation } from "@react-navigation/native";
import { useRecords } from "../../hooks/useRecords";
import { useRuntime } from "../../hooks/useRuntime";
import { startSelection } from "../../operations/photos/selection";
import { MAX_PHOTO_COUNT } from "../../utils/photo/photoLimits";
import IconButton from "../common/IconButton";
import TextButton from "../common/TextButton";
import TitleBar from "./TitleBar";

export default function GalleryHeader() {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const photoCount = useRecords("photos").length;

  return (
    <TitleBar
      title="Printlight"
      hasLogo
      subtitle={photoCount > 0 ? `${photoCount} of ${MAX_PHOTO_COUNT}` : null}
    >
      {photoCount > 0 && (
        <TextButton label="Select" color="text" onPress={() => startSelection(runtime)} />
      )}
      <IconButton
        icon="color-filter"
        label="LUT library"
        onPress={() => navigation.navigate("LutLibrary")}
      />
      <IconButton
        icon="settings"
        label="Settings"
        onPress={() => navigation.navigate("Preferences")}
      />
    </TitleBar>
  );
}
