<!doctype html>
<meta charset="utf-8" />
<title>Resetting the preview</title>
<link rel="icon" href="data:," />
<script type="module">
  // The reset has its own page because the app's page holds a lock on the database files.
  const RETRY_INTERVAL_MS = 100;

  async function deleteDatabaseFiles() {
    const root = await navigator.storage.getDirectory();
    for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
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
    indexedDB.deleteDatabase('cornersun-files').onsuccess = () => location.replace('/');
  }

  resetPreview();
</script>
