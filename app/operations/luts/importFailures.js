import { CubeError } from "../../utils/lut/CubeError";
import { formatLocation } from "../../utils/lut/describeLut";
import { isCubeName } from "../../utils/lut/fileNames";
import {
  MAX_ARCHIVE_DEPTH,
  MAX_DIRECTORY_DEPTH,
  MAX_ENTRY_COUNT,
  MAX_LUT_COUNT,
  MAX_UNPACKED_GIGABYTES,
} from "../../utils/lut/lutLimits";
import { formatCount } from "../../utils/text/formatCount";
import { MAX_NAME_LENGTH, normalizeName, truncateName } from "../../utils/text/names";

const UNZIP_ADVICE = "Unzip it in your Files app, then use Import folder.";

const REASONS_BY_CODE = {
  ERR_ZIP_DAMAGED: "The zip file is damaged or incomplete. Download it again.",
  ERR_ZIP_ENCRYPTED: `The zip file is encrypted with a password. ${UNZIP_ADVICE}`,
  ERR_ZIP_METHOD: `The zip file uses a compression that Printlight can’t read. ${UNZIP_ADVICE}`,
  ERR_ZIP_DEPTH: `Zip files open up to ${MAX_ARCHIVE_DEPTH} levels deep. ${UNZIP_ADVICE}`,
  ERR_ZIP_TOO_LARGE: `Zip files inside a zip file are limited to ${MAX_UNPACKED_GIGABYTES} GB. ${UNZIP_ADVICE}`,
  ERR_DIRECTORY_DEPTH: `It’s more than ${MAX_DIRECTORY_DEPTH} folders deep. Import it on its own.`,
  ERR_FILE_WRITE: "There isn’t enough free space on this phone.",
};
const DEFAULT_REASON =
  "It couldn’t be read. Check that it’s downloaded and that this phone has free space.";

function getReason(fileName, error) {
  if (!(error instanceof CubeError)) return REASONS_BY_CODE[error.code] ?? DEFAULT_REASON;
  if (fileName !== null && !isCubeName(fileName)) return "It isn’t a .cube or .zip file.";
  return `${error.message[0].toUpperCase()}${error.message.slice(1)}.`;
}

/** Returns the `{ name, reason }` that the import result shows for one file or directory. */
export function describeFailure({ directoryNames, fileName }, error) {
  const location = formatLocation([...directoryNames.slice(1), fileName ?? "Unnamed file"]);
  return {
    name: truncateName(normalizeName(location), MAX_NAME_LENGTH),
    reason: getReason(fileName, error),
  };
}

/** Returns the message for an `error` that stopped a whole import before it added anything. */
export function describeRefusal(error, remainingCapacity) {
  const limitText = formatCount(MAX_LUT_COUNT, "LUT");
  const textsByCode = {
    ERR_TOO_MANY_LUTS: `Limit is ${limitText}; none were added. Choose a smaller folder or zip file.`,
    ERR_TOO_MANY_ENTRIES: `That holds more than ${formatCount(MAX_ENTRY_COUNT, "file")}; none were added. Choose just the folder with your LUTs.`,
    ERR_LIBRARY_FULL: `Limit is ${limitText}, with room for ${remainingCapacity.toLocaleString("en-GB")} more; none were added. Delete some LUTs first.`,
  };
  return textsByCode[error.code] ?? DEFAULT_REASON;
}
