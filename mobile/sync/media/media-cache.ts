import { ApiError, type Message } from '@plotside/contract';
import { Semaphore } from 'async-mutex';
import type { SqliteConnection } from '@/database/connection';
import {
  findMediaFile,
  listExcessMediaFiles,
  updateMediaUsage,
  upsertMediaFile,
  type MediaVariant,
} from '@/database/media-files';
import { findMessage } from '@/database/messages';
import { LocalError } from '@/services/api-errors';
import { mediaResolved } from '@/store/slices/media';
import type { SessionContext } from '../context';
import { createStoredName } from './attachments';
import { deleteFiles, evictMediaFiles } from './eviction';
import type { ThumbnailEvents } from './thumbnail-events';

export interface MediaRequest {
  messageId: string;
  /** One of the message's `mediaKeys`. */
  key: string;
  /** A voice note has only `full`. */
  variant: MediaVariant;
}

/** The thumbnails of one message download together. */
const DOWNLOAD_CONCURRENCY = 5;
/** Scrolling through cached photos writes at most one row per photo in this time. */
const USAGE_RESOLUTION_MS = 60_000;

/** Resolves media to local files, and keeps the most recently used within `mediaCacheBytes`. */
export class MediaCache {
  private readonly pendingUris = new Map<string, Promise<string>>();
  private readonly downloadSlots = new Semaphore(DOWNLOAD_CONCURRENCY);
  private downloadCount = 0;

  constructor(
    private readonly context: SessionContext,
    private readonly thumbnailEvents: ThumbnailEvents,
  ) {}

  /** Resolves to a local URI, after downloading the file unless it is cached. */
  resolveUri(request: MediaRequest): Promise<string> {
    const requestId = `${request.key}:${request.variant}`;
    let uri = this.pendingUris.get(requestId);
    if (!uri) {
      uri = this.loadFile(request).finally(() => this.pendingUris.delete(requestId));
      this.pendingUris.set(requestId, uri);
    }
    return uri;
  }

  private async loadFile(request: MediaRequest): Promise<string> {
    const { attachments, media } = this.context.getState();
    const isUnsent = request.key in attachments.byId;
    let uri = isUnsent ? media.full[request.key] : await this.findCachedUri(request);
    if (!uri && !isUnsent) {
      await this.cacheFile(request);
      uri = await this.findCachedUri(request);
    }
    if (!uri) throw new LocalError('fileMissing', `The file of ${request.key} does not exist`);
    return uri;
  }

  private async findCachedUri({ key, variant }: MediaRequest): Promise<string | null> {
    const { database, platform, dispatch, getDeviceTime, reportError } = this.context;
    const file = await database.read((sql) => findMediaFile(sql, key, variant));
    if (!file) return null;
    const uri = await platform.files.getFileUri(file.name);
    if (!uri) {
      await database.write((sql) => evictMediaFiles(this.context, sql, [file]));
      return null;
    }
    dispatch(mediaResolved({ key, variant: file.variant, uri }));
    if (Math.abs(getDeviceTime() - file.usedAt) > USAGE_RESOLUTION_MS) {
      database.write((sql) => updateMediaUsage(sql, key, getDeviceTime())).catch(reportError);
    }
    return uri;
  }

  private async getOwningMessage(
    sql: SqliteConnection,
    { messageId, key }: MediaRequest,
  ): Promise<Message> {
    const message = await findMessage(sql, messageId, this.context.userId);
    if (message?.mediaKeys.includes(key)) return message;
    throw new ApiError('mediaNotFound', `Message ${messageId} has no media key ${key}`);
  }

  /** Writes the file `name`, and resolves to its size in bytes. */
  private async fetchFile({ key, variant }: MediaRequest, name: string): Promise<number> {
    const { api, platform } = this.context;
    const isThumbnail = variant === 'thumbnail';
    const content = isThumbnail && (await this.thumbnailEvents.waitForContent(key));
    if (content) return platform.files.writeFile(name, content);
    const downloadFile = () =>
      api.downloadMedia(key, isThumbnail, (url, options) =>
        platform.files.downloadFile(url, name, options),
      );
    // The latest request has the highest priority, because its row is the one on screen.
    return this.downloadSlots.runExclusive(downloadFile, 1, ++this.downloadCount);
  }

  private async cacheFile(request: MediaRequest): Promise<void> {
    const { database, options, generateId, getDeviceTime } = this.context;
    const { key, variant } = request;
    const { kind } = await database.read((sql) => this.getOwningMessage(sql, request));
    const name = createStoredName(generateId(), kind);
    try {
      const sizeBytes = await this.fetchFile(request, name);
      await database.write(async (sql) => {
        // The message may have been redacted or evicted during the download.
        const { id: messageId, plotId } = await this.getOwningMessage(sql, request);
        const excessFiles = await listExcessMediaFiles(sql, options.mediaCacheBytes - sizeBytes);
        await evictMediaFiles(this.context, sql, excessFiles);
        const usedAt = getDeviceTime();
        await upsertMediaFile(sql, { key, variant, name, plotId, messageId, sizeBytes, usedAt });
      });
    } catch (error) {
      await deleteFiles(this.context, [name]);
      throw error;
    }
  }
}
