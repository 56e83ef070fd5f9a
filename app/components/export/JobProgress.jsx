import { View } from "react-native";
import { useJobPhotos } from "../../hooks/export/useJobPhotos";
import { useRecord } from "../../hooks/useRecord";
import AppText from "../common/AppText";
import ProgressBar from "../common/ProgressBar";
import Section from "../common/Section";
import Spinner from "../common/Spinner";
import Thumbnail from "../common/Thumbnail";
import styles from "./JobProgress.styles";

/** The job's current photo, its done count and a line of `status`. */
export default function JobProgress({ job, status, isBusy = false }) {
  const [nextPhoto] = useJobPhotos(job, "exporting", "queued");
  const lastPhoto = useRecord("photos", job.photoIds.at(-1));
  const photo = nextPhoto ?? lastPhoto;
  const totalCount = job.photoIds.length;

  return (
    <Section>
      <View style={styles.card}>
        {photo && (
          <Thumbnail
            photo={photo}
            values={job.items[photo.id].values}
            variant="tile"
            style={styles.thumbnail}
          />
        )}
        <View style={styles.details}>
          <View>
            <View style={styles.countRow}>
              <AppText variant="header" style={styles.count}>
                {job.done} of {totalCount} done
              </AppText>
              {isBusy && <Spinner label="Exporting" />}
            </View>
            <AppText
              variant="notice"
              color="textSecondary"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {photo?.fileName}
            </AppText>
          </View>
          <ProgressBar
            label="Export progress"
            doneCount={job.done + job.failed}
            totalCount={totalCount}
          />
          <AppText variant="notice" color="textSecondary" numberOfLines={1}>
            {job.failed > 0 ? `${job.failed} failed · ${status}` : status}
          </AppText>
        </View>
      </View>
    </Section>
  );
}
