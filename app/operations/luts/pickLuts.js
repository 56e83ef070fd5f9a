import { importLuts } from "./importLuts";

const PICKER_FAILURE_TEXT =
  "Those files couldn’t be opened. If they’re stored in iCloud or another cloud drive, download them to this phone first.";

async function pickSelection(lutPicker, source) {
  if (source === "directory") return { files: [], directory: await lutPicker.pickDirectory() };
  return { files: await lutPicker.pickFiles(), directory: null };
}

/** Opens the system picker for `source` ("files" or "directory") and imports what is chosen. */
export async function pickLuts(runtime, source) {
  const { services, library, messages } = runtime;
  const { isPicking, importTask } = library.store.getState();
  if (isPicking || importTask !== null) return;

  let selection = { files: [], directory: null };
  library.store.setState({ isPicking: true });
  try {
    selection = await pickSelection(services.lutPicker, source);
  } catch {
    messages.showAlert(PICKER_FAILURE_TEXT);
  }
  library.store.setState({ isPicking: false });
  if (selection.directory || selection.files.length > 0) await importLuts(runtime, selection);
}
