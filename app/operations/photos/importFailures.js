import { MAX_MEGAPIXELS } from "../../utils/photo/photoLimits";

const REASONS_BY_CODE = {
  ERR_PHOTO_EMPTY: "The file is empty. Copy or download it again.",
  ERR_PHOTO_FORMAT: "It isn’t a JPEG, HEIC, PNG or RAW photo.",
  ERR_PHOTO_DECODE: "It’s damaged, or this phone can’t open its format.",
  ERR_PHOTO_TOO_LARGE: `It’s larger than the limit of ${MAX_MEGAPIXELS} megapixels.`,
  ERR_FILE_WRITE: "There isn’t enough free space on this phone.",
};
const DEFAULT_REASON =
  "It couldn’t be copied. Check that it’s downloaded and that this phone has free space.";

export function reportImportFailure({ gallery }, file, error) {
  const failure = {
    name: file.name ?? "Unnamed file",
    reason: REASONS_BY_CODE[error.code] ?? DEFAULT_REASON,
  };
  gallery.store.setState(({ importFailures }) => ({
    importFailures: [...importFailures, failure],
  }));
}

export function clearImportFailures({ gallery }) {
  gallery.store.setState({ importFailures: [] });
}
