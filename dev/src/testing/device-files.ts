import { randomUUID } from 'node:crypto';
import http from 'node:http';
import type { DownloadOptions, FileStore } from '@/services/platform-services';

const CACHE_DIRECTORY_URI = 'file:///cache/';

function getContent(directory: Map<string, Buffer>, name: string): Promise<Buffer> {
  const content = directory.get(name);
  return content ? Promise.resolve(content) : Promise.reject(new Error(`ENOENT: ${name}`));
}

/** A phone's cache and document directories, in memory. */
export class MemoryFileStore implements FileStore {
  /** The files of the picker and the recorder, by URI. The system may clear them. */
  readonly cacheDirectory = new Map<string, Buffer>();
  /** The app's files, by name. */
  readonly documentDirectory = new Map<string, Buffer>();
  /** It changes with an app update on iOS. */
  documentDirectoryUri = 'file:///documents/';
  capacityBytes = Infinity;

  get usedBytes(): number {
    return [...this.documentDirectory.values()].reduce((total, { length }) => total + length, 0);
  }

  /** Writes a file as the picker or the recorder would, and returns its URI. */
  addCacheFile(content: Uint8Array): string {
    const uri = CACHE_DIRECTORY_URI + randomUUID();
    this.cacheDirectory.set(uri, Buffer.from(content));
    return uri;
  }

  /** Reads a file by the URI that `getFileUri` gave. */
  readFile(uri: string): Buffer | undefined {
    return this.documentDirectory.get(uri.replace(this.documentDirectoryUri, ''));
  }

  async importFile(sourceUri: string, name: string): Promise<number> {
    return this.writeFile(name, await getContent(this.cacheDirectory, sourceUri));
  }

  async downloadFile(url: string, name: string, { headers, signal, onProgress }: DownloadOptions) {
    const response = await new Promise<http.IncomingMessage>((resolve, reject) =>
      http.get(url, { headers, signal }, resolve).on('error', reject),
    );
    const chunks: Buffer[] = [];
    for await (const chunk of response as AsyncIterable<Buffer>) {
      chunks.push(chunk);
      onProgress();
    }
    if (response.statusCode !== 200)
      throw new Error(`The download has status ${response.statusCode}`);
    return this.writeFile(name, Buffer.concat(chunks));
  }

  getFileUri(name: string): Promise<string | null> {
    return Promise.resolve(
      this.documentDirectory.has(name) ? this.documentDirectoryUri + name : null,
    );
  }

  async createUploadForm(name: string, upload: { fileName: string; mimeType: string }) {
    const content = new Uint8Array(await getContent(this.documentDirectory, name));
    const form = new FormData();
    form.append('file', new Blob([content], { type: upload.mimeType }), upload.fileName);
    return form;
  }

  listFiles(): Promise<string[]> {
    return Promise.resolve([...this.documentDirectory.keys()]);
  }

  deleteFile(name: string): Promise<void> {
    this.documentDirectory.delete(name);
    return Promise.resolve();
  }

  writeFile(name: string, content: Uint8Array): Promise<number> {
    if (this.usedBytes + content.length > this.capacityBytes)
      throw new Error('ENOSPC (No space left on device)');
    this.documentDirectory.set(name, Buffer.from(content));
    return Promise.resolve(content.length);
  }
}
