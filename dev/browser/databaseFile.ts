/** Where the preview keeps its SQLite file, in the browser's Cache Storage. */
export const DATABASE_LOCATION = { cacheName: "bendmark", path: "/bendmark.db" };

export async function readDatabaseFile(): Promise<Uint8Array | undefined> {
  const cache = await caches.open(DATABASE_LOCATION.cacheName);
  const response = await cache.match(DATABASE_LOCATION.path);
  return response?.bytes();
}

export async function writeDatabaseFile(bytes: Uint8Array): Promise<void> {
  // The lock keeps consecutive writes in order.
  await navigator.locks.request(DATABASE_LOCATION.cacheName, async () => {
    const cache = await caches.open(DATABASE_LOCATION.cacheName);
    await cache.put(DATABASE_LOCATION.path, new Response(new Uint8Array(bytes)));
  });
}
