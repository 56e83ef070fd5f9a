import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

/**
 * A file that the user picked or shared.
 *
 * @typedef {object} PickedFile
 * @property {string} uri
 * @property {string | null} name The name that the user knows it by. Its extension may be wrong.
 * @property {boolean} isTemporary True for a local copy that the caller owns, and moves or deletes.
 *   Otherwise `uri` may only be passed to `fileSystem.copyFile` and `fileSystem.getSize`.
 */

/** @returns {Promise<PickedFile[]>} Empty when the user cancels. */
export async function pickDocuments(mimeType) {
  // Android would copy on the main thread, and reject every file when one copy fails.
  const isTemporary = Platform.OS === "ios";
  const { assets } = await getDocumentAsync({
    type: mimeType,
    multiple: true,
    copyToCacheDirectory: isTemporary,
  });
  return (assets ?? []).map(({ uri, name }) => ({ uri, name, isTemporary }));
}
