import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../platform-services';

const mediaDirectory = new Directory(Paths.document, 'media');
mediaDirectory.create({ idempotent: true });

const getFile = (name: string) => new File(mediaDirectory, name);

/** Turns the exception of a synchronous native call into a rejection. */
function toPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export const nativeFiles: FileStore = {
  async importFile(sourceUri, name) {
    await new File(sourceUri).copy(getFile(name), { overwrite: true });
    return getFile(name).size;
  },

  async downloadFile(url, name, options) {
    // Android writes straight into the destination, so a cut link leaves a truncated file.
    const temporaryFile = new File(Paths.cache, name);
    try {
      await File.downloadFileAsync(url, temporaryFile, { ...options, idempotent: true });
      await temporaryFile.move(getFile(name), { overwrite: true });
    } catch (error) {
      deleteTemporaryFile(temporaryFile.uri);
      throw error;
    }
    return getFile(name).size;
  },

  writeFile: (name, content) =>
    toPromise(() => {
      getFile(name).write(content);
      return content.length;
    }),

  getFileUri: (name) =>
    toPromise(() => {
      const file = getFile(name);
      return file.exists ? file.uri : null;
    }),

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

  listFiles: () => toPromise(() => mediaDirectory.list().map((entry) => entry.name)),

  deleteFile: (name) =>
    toPromise(() => {
      const file = getFile(name);
      if (file.exists) file.delete();
    }),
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
