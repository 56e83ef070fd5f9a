import { importPendingPhotos } from "../photos/pickPhotos";
import { receiveSharedPhotos } from "../photos/receiveSharedPhotos";
import { refreshProxies } from "../photos/refreshProxies";

/** Starts the work that follows launch and each return to the foreground. Returns its clean-up. */
export function startBackgroundTasks(runtime) {
  const { system, shareIntent, mediaLibrary } = runtime.services;

  async function handleForeground() {
    receiveSharedPhotos(runtime);
    // An export requests access itself, so an unknown status needs no message.
    const isAccessDenied = await mediaLibrary.isAccessDenied().catch(() => false);
    runtime.gallery.store.setState({ isAccessDenied });
  }

  refreshProxies(runtime);
  importPendingPhotos(runtime);
  handleForeground();

  const unsubscribeFromShares = shareIntent.subscribe(() => receiveSharedPhotos(runtime));
  const unsubscribeFromForeground = system.subscribeToForeground((isForeground) => {
    if (isForeground) handleForeground();
  });
  return function stopBackgroundTasks() {
    unsubscribeFromShares();
    unsubscribeFromForeground();
    // A picker whose Android activity is destroyed never settles its promise.
    runtime.gallery.store.setState({ isPicking: false });
    runtime.library.store.setState({ isPicking: false });
  };
}
