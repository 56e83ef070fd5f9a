import { useSelectedPhotos } from "../../hooks/gallery/useSelectedPhotos";
import { useRuntime } from "../../hooks/useRuntime";
import { removePhotos } from "../../operations/photos/removePhotos";
import { endSelection } from "../../operations/photos/selection";
import { formatCount } from "../../utils/text/formatCount";
import ConfirmSheet from "../common/ConfirmSheet";

export default function RemovePhotosSheet({ onClose }) {
  const runtime = useRuntime();
  const photos = useSelectedPhotos();

  return (
    <ConfirmSheet
      title={`Remove ${formatCount(photos.length, "photo")}?`}
      message={
        photos.length === 1
          ? "Its edits are discarded. The original stays in your photo library."
          : "Their edits are discarded. The originals stay in your photo library."
      }
      confirmLabel="Remove from session"
      onConfirm={() => Promise.all([endSelection(runtime), removePhotos(runtime, photos)])}
      onClose={onClose}
    />
  );
}
