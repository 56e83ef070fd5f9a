const WRITE_FAILURE_TEXT = "Your latest changes aren’t saved. Free up some space.";

/** Returns an `onWriteResult` handler that shows an alert while any collection is unsaved. */
export function createWriteFailureReporter({ messages, saveCollection }) {
  const unsavedNames = new Set();
  const retryWrites = () => Promise.all([...unsavedNames].map(saveCollection));

  return function reportWriteResult(collectionName, isStored) {
    if (!isStored) {
      unsavedNames.add(collectionName);
      messages.showAlert(WRITE_FAILURE_TEXT, { action: { label: "Retry", onPress: retryWrites } });
    } else if (unsavedNames.delete(collectionName) && unsavedNames.size === 0) {
      messages.dismiss(WRITE_FAILURE_TEXT);
    }
  };
}
