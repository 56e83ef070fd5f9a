/** Like Promise.all, but rejects only once every task has settled, so that clean-up can follow. */
export async function waitForAll(tasks) {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}
