// Serves /files/ from the origin private file system, so that <img> loads file URIs unchanged.
const PATH_PREFIX = "/files/";

async function createFileResponse(pathname) {
  const segments = pathname.slice(PATH_PREFIX.length).split("/").map(decodeURIComponent);
  const fileName = segments.pop();
  try {
    let directory = await navigator.storage.getDirectory();
    for (const segment of segments) directory = await directory.getDirectoryHandle(segment);
    const file = await (await directory.getFileHandle(fileName)).getFile();
    return new Response(await file.arrayBuffer(), { headers: { "Cache-Control": "no-store" } });
  } catch {
    // An empty body fails the image as a phone does, without the console error of a 404 status.
    return new Response(null, { status: 204 });
  }
}

self.addEventListener("install", () => self.skipWaiting());

// A first visit and a hard reload leave the page uncontrolled until it sends a message.
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith(PATH_PREFIX)) event.respondWith(createFileResponse(pathname));
});
