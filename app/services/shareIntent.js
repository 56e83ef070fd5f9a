// Both implementations rely on patches/expo-share-intent+8.0.1.patch; see docs/platform-notes.md.

import { Paths } from "expo-file-system";
import { addEventListener } from "expo-linking";
import { ShareIntentModule } from "expo-share-intent";
import { Platform } from "react-native";
import { deleteEntry, listDirectory } from "./fileSystem";
import { isContentUri, joinUri } from "./fileUris";

/**
 * @typedef {import("./pickDocuments").PickedFile} PickedFile
 *
 * @typedef {object} ShareIntent
 * @property {() => Promise<PickedFile[]>} listSharedFiles Every complete shared file that has not
 *   been released, oldest first.
 * @property {(file: PickedFile) => Promise<void>} releaseSharedFile Call it once the file has been
 *   moved or copied, or has failed to be.
 * @property {(listener: () => void) => () => void} subscribe Calls `listener` when a share arrives
 *   while the app runs. Returns the function that unsubscribes.
 */

/** The share extension renames each finished copy into this directory of the App Group. */
const SHARED_DIRECTORY = "shared-photos";

/** The extension starts each file name with a fixed-width timestamp and index. */
const ORDER_PREFIX = /^\d+-\d+-/;

function createIosShareIntent() {
  return {
    async listSharedFiles() {
      // A build that is signed without the App Group entitlement has no container.
      const [container] = Object.values(Paths.appleSharedContainers);
      if (!container) return [];
      const entries = await listDirectory(joinUri(container.uri, SHARED_DIRECTORY));
      return entries
        .sort((first, second) => (first.name < second.name ? -1 : 1))
        .map(({ uri, name }) => ({
          uri,
          name: name.replace(ORDER_PREFIX, "") || null,
          isTemporary: true,
        }));
    },

    releaseSharedFile: (file) => deleteEntry(file.uri),

    subscribe(listener) {
      // The extension opens the app's URL scheme when it has finished.
      const subscription = addEventListener("url", () => listener());
      return () => subscription.remove();
    },
  };
}

function createAndroidShareIntent() {
  const filesByUri = new Map();

  ShareIntentModule.addListener("onChange", ({ value }) => {
    for (const { contentUri, fileName } of value.files ?? []) {
      // A file:// URI from another app could name one of this app's private files.
      if (!isContentUri(contentUri)) continue;
      filesByUri.set(contentUri, { uri: contentUri, name: fileName ?? null, isTemporary: false });
    }
  });

  return {
    async listSharedFiles() {
      // Emits one onChange event for each queued intent. Only iOS uses the argument.
      await ShareIntentModule.getShareIntent("");
      return [...filesByUri.values()];
    },

    async releaseSharedFile(file) {
      filesByUri.delete(file.uri);
    },

    subscribe(listener) {
      const subscription = ShareIntentModule.addListener("onStateChange", () => listener());
      return () => subscription.remove();
    },
  };
}

/** @returns {ShareIntent} */
export function createShareIntent() {
  return Platform.OS === "ios" ? createIosShareIntent() : createAndroidShareIntent();
}
