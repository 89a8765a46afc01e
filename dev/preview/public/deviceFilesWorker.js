/* global self, caches */

// Serves the preview's files from Cache Storage, so that an <Image> can display their URIs.

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('message', event =>
  event.waitUntil(self.clients.claim()),
);

self.addEventListener('fetch', event => {
  if (!new URL(event.request.url).pathname.startsWith('/device-files/')) return;
  event.respondWith(
    caches
      .match(event.request.url)
      .then(response => response ?? new Response(null, {status: 404})),
  );
});
