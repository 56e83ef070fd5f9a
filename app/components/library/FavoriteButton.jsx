import { useRuntime } from "../../hooks/useRuntime";
import { setLutFavorite } from "../../operations/luts/lutCommands";
import IconButton from "../common/IconButton";

export default function FavoriteButton({ lut, color = "textTertiary", style }) {
  const runtime = useRuntime();

  function toggleFavorite() {
    runtime.services.haptics.playToggle();
    setLutFavorite(runtime, lut.id, !lut.isFavorite);
  }

  return (
    <IconButton
      icon="star"
      label={`Favourite ${lut.name}`}
      isActive={lut.isFavorite}
      color={color}
      onPress={toggleFavorite}
      style={style}
    />
  );
}
