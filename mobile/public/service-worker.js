// Keeps the browser app's own files, so that it starts with no connection as an installed app does.
// The build puts `self.build` above this: its id, and the paths of its files. API calls are left alone.
const { id, files } = self.build;

async function keepFiles() {
  await (await caches.open(id)).addAll(["/", ...files]);
  await self.skipWaiting();
}

async function dropOlderBuilds() {
  for (const name of await caches.keys()) if (name !== id) await caches.delete(name);
  await self.clients.claim();
}

/** The server's page comes first, so that an upgrade shows at the next start. */
async function openPage(request) {
  const answer = await fetch(request).catch(() => Response.error());
  const isDown = answer.type === "error" || answer.status >= 500;
  return (isDown && (await caches.match("/"))) || answer;
}

const openFile = async (request) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

self.addEventListener("install", (event) => event.waitUntil(keepFiles()));
self.addEventListener("activate", (event) => event.waitUntil(dropOlderBuilds()));
self.addEventListener("fetch", (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname === "/") event.respondWith(openPage(event.request));
  else if (files.includes(pathname)) event.respondWith(openFile(event.request));
});
