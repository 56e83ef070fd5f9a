import { View } from "react-native";
import { useJobPhotos } from "../../hooks/export/useJobPhotos";
import CheckMark from "../common/CheckMark";
import Thumbnail from "../common/Thumbnail";
import styles from "./ExportedPhotos.styles";

const PRINT_STYLES = [styles.frontPrint, styles.rightPrint, styles.leftPrint];

/** The job's first finished photos, fanned out as prints. */
export default function ExportedPhotos({ job }) {
  const photos = useJobPhotos(job, "done").slice(0, PRINT_STYLES.length);
  return (
    <View aria-hidden style={[styles.prints, photos.length === 2 && styles.twoPrints]}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={[styles.print, PRINT_STYLES[index]]}>
          <Thumbnail
            photo={photo}
            values={job.items[photo.id].values}
            variant="tile"
            style={styles.thumbnail}
          />
          {index === 0 && <CheckMark isChecked style={styles.checkMark} />}
        </View>
      ))}
    </View>
  );
}
