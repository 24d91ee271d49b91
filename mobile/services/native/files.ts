import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../platform-services';

const mediaDirectory = new Directory(Paths.document, 'media');
mediaDirectory.create({ idempotent: true });

const getFile = (name: string) => new File(mediaDirectory, name);

export const nativeFiles: FileStore = {
  async importFile(sourceUri, name) {
    await new File(sourceUri).copy(getFile(name), { overwrite: true });
    return getFile(name).size;
  },

  async downloadFile(url, name, options) {
    // Android writes straight into the destination, so a cut link would leave a truncated file.
    const temporaryFile = await File.downloadFileAsync(url, new File(Paths.cache, name), {
      ...options,
      idempotent: true,
    });
    await temporaryFile.move(getFile(name), { overwrite: true });
    return getFile(name).size;
  },

  writeFile(name, content) {
    getFile(name).write(content);
    return Promise.resolve(content.length);
  },

  getFileUri(name) {
    const file = getFile(name);
    return Promise.resolve(file.exists ? file.uri : null);
  },

  createUploadForm(name, { fileName, mimeType }) {
    const form = new FormData();
    // React Native's XMLHttpRequest, which axios uses, streams such a part from disk. Expo's
    // global fetch rejects it.
    form.append('file', {
      uri: getFile(name).uri,
      name: fileName,
      type: mimeType,
    } as unknown as Blob);
    return Promise.resolve(form);
  },

  listFiles: () => Promise.resolve(mediaDirectory.list().map((entry) => entry.name)),

  deleteFile(name) {
    const file = getFile(name);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};

export function deleteTemporaryFile(uri: string): void {
  // For a file of unknown type, Android's picker returns the content URI of the user's original.
  if (!uri.startsWith(Paths.cache.uri)) return;
  try {
    new File(uri).delete();
  } catch {
    // The system has already cleared the cache directory.
  }
}
