// Serves the browser file store, so that an image view can load a file URI as it does on a phone.

self.addEventListener("install", () => self.skipWaiting())

// The page sends a message when it has no controller: on the first visit and after a hard reload.
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()))

self.addEventListener("fetch", (event) => {
  if (new URL(event.request.url).pathname.startsWith("/device-files/")) {
    event.respondWith(getFileResponse(event.request.url))
  }
})

async function getFileResponse(uri) {
  return (await caches.match(uri)) ?? new Response(null, { status: 404 })
}
