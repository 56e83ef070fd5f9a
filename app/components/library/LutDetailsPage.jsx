import { useWindowDimensions, View } from "react-native";
import { describeLutTable, formatLocation } from "../../utils/lut/describeLut";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import SheetPage from "../common/SheetPage";
import FavoriteButton from "./FavoriteButton";
import InputSpaceSection from "./InputSpaceSection";
import styles from "./LutDetailsPage.styles";
import LutThumbnail from "./LutThumbnail";

const THUMBNAIL_HEIGHT_FRACTION = 0.26;

export default function LutDetailsPage({ lut, source, canFavorite, onOpenStep, onApply }) {
  const height = useWindowDimensions().height * THUMBNAIL_HEIGHT_FRACTION;
  const origin = lut.isBuiltIn ? "Built-in" : formatLocation([lut.packName, lut.subdirectory]);

  const footer = (
    <ButtonRow>
      {!lut.isBuiltIn && (
        <Button variant="danger" label="Delete" onPress={() => onOpenStep("delete")} />
      )}
      <Button variant="secondary" label="Rename" onPress={() => onOpenStep("rename")} />
      {onApply && <Button label="Apply" onPress={onApply} />}
    </ButtonRow>
  );

  return (
    <SheetPage
      title={lut.name}
      subtitle={[describeLutTable(lut), origin].filter(Boolean).join(" · ")}
      footer={footer}
    >
      <View>
        <LutThumbnail
          lutId={lut.id}
          {...source}
          variant="tile"
          style={[styles.thumbnail, { height }]}
        />
        {canFavorite && <FavoriteButton lut={lut} color="text" style={styles.favorite} />}
      </View>
      {!lut.isBuiltIn && <InputSpaceSection lut={lut} onChoose={() => onOpenStep("inputSpace")} />}
    </SheetPage>
  );
}
