import axios from 'axios';
import { createStore, del, get, keys, set } from 'idb-keyval';
import type { FileStore } from '@/services/platform-services';

const blobStore = createStore('plotside-files', 'files');
const objectUrls = new Map<string, string>();

async function storeBlob(name: string, blob: Blob): Promise<number> {
  await set(name, blob, blobStore);
  objectUrls.delete(name);
  return blob.size;
}

/** Keeps files in IndexedDB, so that they survive a reload as a phone's survive a restart. */
export const browserFiles: FileStore = {
  async importFile(sourceUri, name) {
    const response = await fetch(sourceUri);
    return storeBlob(name, await response.blob());
  },

  async downloadFile(url, name, { headers, signal, onProgress }) {
    const { data } = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: onProgress,
    });
    return storeBlob(name, data);
  },

  writeFile: (name, content) => storeBlob(name, new Blob([new Uint8Array(content)])),

  async getFileUri(name) {
    const blob = await get<Blob>(name, blobStore);
    if (!blob) return null;
    const objectUrl = objectUrls.get(name) ?? URL.createObjectURL(blob);
    objectUrls.set(name, objectUrl);
    return objectUrl;
  },

  async createUploadForm(name, { fileName }) {
    const blob = await get<Blob>(name, blobStore);
    if (!blob) throw new Error(`File ${name} does not exist`);
    const form = new FormData();
    form.append('file', blob, fileName);
    return form;
  },

  listFiles: () => keys<string>(blobStore),

  deleteFile(name) {
    objectUrls.delete(name);
    return del(name, blobStore);
  },
};
