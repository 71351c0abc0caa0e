import type { PhotoFiles } from '@Services/Photos/photoServices';

const PATH_PREFIX = '/photos/';

/** Photo files in the browser's Cache Storage, which persists across reloads. */
export function createBrowserPhotoFiles(cacheName: string): PhotoFiles {
  const cachePromise = caches.open(cacheName);
  const findResponse = async (key: string) => (await cachePromise).match(PATH_PREFIX + key);
  return {
    async getUri(key) {
      const response = await findResponse(key);
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
    async read(key) {
      const response = await findResponse(key);
      return response ? new Uint8Array(await response.arrayBuffer()) : null;
    },
    async write(key, bytes) {
      const blob = new Blob([bytes.slice()], { type: 'image/jpeg' });
      await (await cachePromise).put(PATH_PREFIX + key, new Response(blob));
    },
    async remove(key) {
      await (await cachePromise).delete(PATH_PREFIX + key);
    },
    async listKeys() {
      const requests = await (await cachePromise).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(PATH_PREFIX.length));
    },
  };
}
