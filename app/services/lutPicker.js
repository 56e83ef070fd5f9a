import { Directory } from "expo-file-system";
import { getEntryName } from "./fileUris";
import { pickDocuments } from "./pickDocuments";

/** What `pickDirectoryAsync` rejects with when the user cancels, on iOS and on Android. */
const CANCELLATION_CODES = ["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"];

/**
 * Picks files of any type, since .cube has no MIME type to filter by.
 *
 * @returns {Promise<import("./pickDocuments").PickedFile[]>} Empty when the user cancels.
 */
export function pickFiles() {
  return pickDocuments("*/*");
}

/**
 * Picks a directory for `fileSystem.listDirectory`. Access may end with the process, so its URI
 * must not be stored.
 *
 * @returns {Promise<{ uri: string, name: string | null } | null>} Null when the user cancels.
 */
export async function pickDirectory() {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return { uri: directory.uri, name: await getEntryName(directory) };
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
}
