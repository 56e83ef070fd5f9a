import { Image } from "expo-image";
import { View } from "react-native";
import { useThumbnail } from "../../hooks/useThumbnail";
import { useVisibilityCheck } from "../../hooks/useVisibilityCheck";
import Icon from "./Icon";
import styles from "./Thumbnail.styles";

/**
 * The proxy of `photo` rendered with `values`, cropped to fill `style`. `variant` is "tile" or the
 * smaller "card". A null `photo` shows a generated scene.
 */
export default function Thumbnail({ photo, values, variant, style }) {
  const { viewRef, isVisible } = useVisibilityCheck();
  const thumbnail = useThumbnail({ photo, values, variant, isVisible });

  return (
    <View ref={viewRef} collapsable={false} style={[styles.container, style]}>
      {thumbnail.uri !== null && (
        <Image
          testID="thumbnail"
          source={{ uri: thumbnail.uri }}
          recyclingKey={photo?.id}
          // The file is already a cache, and expo-image's memory cache has no limit on iOS.
          cachePolicy="none"
          contentFit="cover"
          onLoad={thumbnail.handleLoad}
          onError={thumbnail.handleError}
          style={styles.image}
        />
      )}
      {thumbnail.hasFailed && (
        <View testID="thumbnail-failure">
          <Icon name="image" size={20} color="textTertiary" />
        </View>
      )}
    </View>
  );
}
