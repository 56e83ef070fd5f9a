import { Canvas, Group, Picture } from "@shopify/react-native-skia";
import { useMemo } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useDerivedValue } from "react-native-reanimated";
import { usePreviewGesture } from "../../hooks/editor/usePreviewGesture";
import { getPageWidth } from "../../utils/geometry/paging";

/** Draws the session's picture. Gestures change only its transform, on the UI thread. */
export default function PreviewCanvas({ label, boxSize, photo, session, zoom, pager }) {
  const gesture = usePreviewGesture({ zoom, pager, boxSize, photo });
  // A worklet copies every object that it names, so it names only the shared values.
  const { picture, firstPageIndex } = session;
  const { scale, x, y } = zoom;
  const { position } = pager;
  const pageWidth = getPageWidth(boxSize);

  const transform = useDerivedValue(() => [
    { translateX: x.get() },
    { translateY: y.get() },
    { scale: scale.get() },
    { translateX: (firstPageIndex.get() - position.get()) * pageWidth },
  ]);

  // Canvas records its scene again whenever its children are new elements.
  const scene = useMemo(
    () => (
      <Group transform={transform}>
        <Picture picture={picture} />
      </Group>
    ),
    [transform, picture],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} aria-busy={session.status === "loading"}>
        {/* The default Display P3 surface would color-convert the LUT's texels. */}
        <Canvas colorSpace="srgb" style={boxSize}>
          {scene}
        </Canvas>
      </View>
    </GestureDetector>
  );
}
