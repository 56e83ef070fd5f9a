/** Resolves once public/fileServiceWorker.js handles this page's requests. */
export async function registerFileServiceWorker() {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;

  await serviceWorker.register("/fileServiceWorker.js");
  const registration = await serviceWorker.ready;
  await new Promise((resolve) => {
    serviceWorker.addEventListener("controllerchange", resolve, { once: true });
    registration.active.postMessage("claim");
  });
}
