import { createStore } from "zustand/vanilla";
import { createRenderer } from "../rendering/createRenderer";
import { createDatabase } from "../storage/createDatabase";
import { createEditorState } from "./editor/createEditorState";
import { createExportState } from "./export/createExportState";
import { keepAwakeWhileBusy } from "./keepAwakeWhileBusy";
import { createLibraryState } from "./luts/createLibraryState";
import { recordUsageOnRemoval } from "./luts/recordLutUsage";
import { createMessageQueue } from "./messages/createMessageQueue";
import { createWriteFailureReporter } from "./messages/createWriteFailureReporter";
import { createGalleryState } from "./photos/createGalleryState";
import { createThumbnailCache } from "./thumbnails/createThumbnailCache";

/** Creates everything that lives as long as the app. It is the first parameter of each operation. */
export function createRuntime(services) {
  const messages = createMessageQueue();
  const database = createDatabase(
    services,
    createWriteFailureReporter({ messages, saveCollection: (name) => database[name].save() }),
  );
  const renderer = createRenderer(services);
  const runtime = {
    services,
    messages,
    database,
    renderer,
    thumbnails: createThumbnailCache({ services, renderer }),
    launch: { loading: null },
    sheets: { store: createStore(() => ({ openCount: 0 })) },
    gallery: createGalleryState(),
    editor: createEditorState(),
    library: createLibraryState(),
    exporting: createExportState(),
  };

  recordUsageOnRemoval(database);
  keepAwakeWhileBusy(runtime);
  return runtime;
}
