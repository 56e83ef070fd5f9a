import { areEditValuesEqual, pickEditValues } from "../../utils/edit/editValues";
import { saveEditValues } from "../edits/saveEditValues";

const MAX_UNDO_COUNT = 100;

/**
 * Returns `{ past, present, future }` for the EditSettings record `settings`. A change made outside
 * the editor, such as a batch apply, counts as one more step.
 */
export function getEditHistory({ historiesBySettingsId }, settings) {
  const present = pickEditValues(settings);
  const history = historiesBySettingsId[settings.id] ?? { past: [], present, future: [] };
  return areEditValuesEqual(history.present, present) ? history : appendStep(history, present);
}

function appendStep({ past, present }, values) {
  return { past: [...past, present].slice(-MAX_UNDO_COUNT), present: values, future: [] };
}

function changeHistory(runtime, settingsId, getNextHistory) {
  const { database, editor } = runtime;
  const history = getEditHistory(editor.store.getState(), database.editSettings.get(settingsId));
  const nextHistory = getNextHistory(history);
  if (nextHistory === history) return;
  saveEditValues(runtime, { [settingsId]: nextHistory.present });
  // Read back, because saving replaces the id of a deleted LUT with null.
  const present = pickEditValues(database.editSettings.get(settingsId));
  editor.store.setState(({ historiesBySettingsId }) => ({
    historiesBySettingsId: { ...historiesBySettingsId, [settingsId]: { ...nextHistory, present } },
  }));
}

/** Saves `changes` as one undo step, unless they change nothing. */
export function commitEdit(runtime, settingsId, changes) {
  changeHistory(runtime, settingsId, (history) => {
    const values = { ...history.present, ...changes };
    return areEditValuesEqual(values, history.present) ? history : appendStep(history, values);
  });
}

export function undoEdit(runtime, settingsId) {
  changeHistory(runtime, settingsId, (history) => {
    const { past, present, future } = history;
    if (past.length === 0) return history;
    return { past: past.slice(0, -1), present: past.at(-1), future: [present, ...future] };
  });
}

export function redoEdit(runtime, settingsId) {
  changeHistory(runtime, settingsId, (history) => {
    const { past, present, future } = history;
    if (future.length === 0) return history;
    return { past: [...past, present], present: future[0], future: future.slice(1) };
  });
}
