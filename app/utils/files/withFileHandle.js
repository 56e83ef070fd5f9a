/** Calls `callback` with the reader or writer of `handlePromise`, and closes it afterwards. */
export async function withFileHandle(handlePromise, callback) {
  const handle = await handlePromise;
  try {
    return await callback(handle);
  } finally {
    await handle.close();
  }
}
