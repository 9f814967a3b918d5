<!doctype html>
<meta charset="utf-8" />
<title>Resetting the preview</title>
<link rel="icon" href="data:," />
<script type="module">
  // The reset has its own page because the app's page holds a lock on the database files.
  const RETRY_INTERVAL_MS = 100;
  const FILE_DATABASE_NAME = 'cornersun-files';

  async function deleteDatabaseFiles() {
    const root = await navigator.storage.getDirectory();
    for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
  }

  function waitForResult(request) {
    return new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  }

  // As on a phone, what was saved to the Files app survives, so a backup can then be restored.
  async function deleteAppFiles() {
    const databaseNames = (await indexedDB.databases()).map(({ name }) => name);
    if (!databaseNames.includes(FILE_DATABASE_NAME)) return;

    const database = await waitForResult(indexedDB.open(FILE_DATABASE_NAME));
    const transaction = database.transaction(['entries', 'contents'], 'readwrite');
    const entries = transaction.objectStore('entries');
    const contents = transaction.objectStore('contents');
    for (const uri of await waitForResult(entries.getAllKeys())) {
      if (!uri.startsWith(`${location.origin}/files/external/`)) entries.delete(uri);
    }
    const keptEntries = await waitForResult(entries.getAll());
    const keptContentIds = new Set(keptEntries.map(({ contentId }) => contentId));
    for (const contentId of await waitForResult(contents.getAllKeys())) {
      if (!keptContentIds.has(contentId)) contents.delete(contentId);
    }
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }

  async function resetPreview() {
    try {
      await deleteDatabaseFiles();
    } catch {
      // The browser releases the lock shortly after the app's page unloads.
      setTimeout(resetPreview, RETRY_INTERVAL_MS);
      return;
    }
    localStorage.clear();
    await deleteAppFiles();
    location.replace('/');
  }

  resetPreview();
</script>
