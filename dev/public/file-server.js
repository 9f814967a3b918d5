// A service worker that serves the file stand-in's storage at /files/, so that a stored file has a
// URI that image and audio elements can load. dev/stand-ins/files defines the storage.

let databasePromise;

function toPromise(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function openDatabase() {
  const database = await toPromise(indexedDB.open('cornersun-files'));
  // An open connection would block reset.html from deleting the database.
  database.onversionchange = () => {
    database.close();
    databasePromise = undefined;
  };
  return database;
}

async function serveFile(uri) {
  databasePromise ??= openDatabase();
  const transaction = (await databasePromise).transaction(['entries', 'contents']);
  const entry = await toPromise(transaction.objectStore('entries').get(uri));
  if (!entry) return new Response(null, { status: 404 });
  const partKeys = IDBKeyRange.bound(entry.contentId, `${entry.contentId}\uffff`);
  const parts = await toPromise(transaction.objectStore('contents').getAll(partKeys));
  return new Response(new Blob(parts, { type: parts[0].type }));
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(`${self.location.origin}/files/`)) {
    event.respondWith(serveFile(event.request.url));
  }
});
