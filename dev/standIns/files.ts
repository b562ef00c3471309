import type {FileService, LocalFile} from '@shared/types/platform/files';

// The Cache API holds persisted files across reloads, as the documents directory does on a phone.
const CACHE_NAME = 'unsent-files';

function getCacheKey(file: LocalFile): string {
  return `/${CACHE_NAME}/${encodeURIComponent(file.uri)}`;
}

export function createLocalFile(blob: Blob, name: string): LocalFile {
  const contentType = blob.type || 'application/octet-stream';
  return {uri: URL.createObjectURL(blob), name, contentType, sizeBytes: blob.size};
}

export async function readBlob(file: LocalFile): Promise<Blob> {
  const response = (await caches.match(getCacheKey(file))) ?? (await fetch(file.uri));
  return response.blob();
}

export const files: FileService = {
  async appendChunk(form, file, {start, end}) {
    form.append('chunk', (await readBlob(file)).slice(start, end));
    return () => Promise.resolve();
  },

  async persistFile(file) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getCacheKey(file), new Response(await readBlob(file)));
    return file;
  },

  async deleteFile(file) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(file));
  },

  // A page cannot reach the files that the browser has downloaded.
  deleteDownloads: () => Promise.resolve(),
};
