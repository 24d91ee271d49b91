import { File, Paths } from 'expo-file-system';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { deleteTemporaryFile, nativeFiles } from '@/services/native/files';

const MEDIA_URL = 'https://plotside.invalid/media/key';

function createFile(directory, name) {
  const file = new File(directory, name);
  file.write('content');
  return file;
}

function createDownloadOptions() {
  const { signal } = new AbortController();
  return { headers: { Authorization: 'Bearer token' }, signal, onProgress: jest.fn() };
}

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all((await nativeFiles.listFiles()).map(nativeFiles.deleteFile));
});

test('an imported file outlives the cache directory', async () => {
  const source = createFile(Paths.cache, 'picked.jpg');
  expect(await nativeFiles.importFile(source.uri, 'photo.jpg')).toBe(7);
  deleteTemporaryFile(source.uri);

  expect(source.exists).toBe(false);
  const uri = await nativeFiles.getFileUri('photo.jpg');
  expect(uri.startsWith(Paths.document.uri)).toBe(true);
  expect(await new File(uri).text()).toBe('content');
});

test('a written file is listed until it is deleted, and a second deletion succeeds', async () => {
  expect(await nativeFiles.writeFile('thumbnail.jpg', new Uint8Array(3))).toBe(3);
  expect(await nativeFiles.listFiles()).toEqual(['thumbnail.jpg']);
  await nativeFiles.deleteFile('thumbnail.jpg');
  await nativeFiles.deleteFile('thumbnail.jpg');
  expect(await nativeFiles.getFileUri('thumbnail.jpg')).toBeNull();
});

test('a download sends the token, reports progress and leaves one file', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync');
  const options = createDownloadOptions();
  const sizeBytes = await nativeFiles.downloadFile(MEDIA_URL, 'note.m4a', options);

  expect(download.mock.lastCall[2]).toMatchObject(options);
  expect(options.onProgress).toHaveBeenLastCalledWith({
    bytesWritten: sizeBytes,
    totalBytes: sizeBytes,
  });
  expect(await nativeFiles.listFiles()).toEqual(['note.m4a']);
  expect(Paths.cache.list()).toEqual([]);
});

test('an interrupted download leaves no file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.write('first bytes');
    throw new Error('Connection reset');
  });
  await expect(
    nativeFiles.downloadFile(MEDIA_URL, 'note.m4a', createDownloadOptions()),
  ).rejects.toThrow('Connection reset');

  expect(await nativeFiles.listFiles()).toEqual([]);
  expect(Paths.cache.list()).toEqual([]);
});

test('a synchronous native failure becomes a rejection', async () => {
  await nativeFiles.writeFile('photo.jpg', new Uint8Array(1));
  for (const method of ['write', 'delete']) {
    jest.spyOn(File.prototype, method).mockImplementation(() => {
      throw new Error('EIO');
    });
  }
  await expect(nativeFiles.writeFile('photo.jpg', new Uint8Array(1))).rejects.toThrow('EIO');
  await expect(nativeFiles.deleteFile('photo.jpg')).rejects.toThrow('EIO');
});

test('an upload form has the part that React Native streams from disk', async () => {
  jest.spyOn(globalThis, 'FormData').mockImplementation(() => new NativeFormData());
  await nativeFiles.writeFile('photo.jpg', new Uint8Array(1));
  const form = await nativeFiles.createUploadForm('photo.jpg', {
    fileName: 'maíz.jpg',
    mimeType: 'image/webp',
  });

  expect(form.getParts()).toMatchObject([
    {
      uri: await nativeFiles.getFileUri('photo.jpg'),
      headers: {
        'content-disposition': 'form-data; name="file"; filename="ma%C3%ADz.jpg"',
        'content-type': 'image/webp',
      },
    },
  ]);
});

test('a file outside the cache directory is never deleted as temporary', () => {
  const original = createFile(Paths.document, 'original.jpg');
  deleteTemporaryFile(original.uri);
  deleteTemporaryFile(new File(Paths.cache, 'missing.jpg').uri);
  expect(original.exists).toBe(true);
});
