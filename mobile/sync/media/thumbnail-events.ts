import type { Message } from '@plotside/contract';
import type { ChatSocket } from '@/services/socket-client';
import type { SessionContext } from '../context';

interface ExpectedThumbnail {
  content: Promise<Uint8Array | null>;
  resolveContent: (content: Uint8Array | null) => void;
  expiryTimer: ReturnType<typeof setTimeout>;
}

/** Holds the thumbnails that follow a live photo message on the socket, which saves their requests. */
export class ThumbnailEvents {
  private readonly thumbnailsByKey = new Map<string, ExpectedThumbnail>();

  constructor(
    private readonly context: SessionContext,
    socket: ChatSocket,
  ) {
    socket
      .on('message:new', (message) => this.expectThumbnails(message))
      .on('media:thumbnail', ({ key, content }) =>
        this.thumbnailsByKey.get(key)?.resolveContent(new Uint8Array(content)),
      )
      .on('disconnect', () => this.thumbnailsByKey.forEach((_, key) => this.expireThumbnail(key)));
  }

  /** Resolves to `null` if no event is expected for `key`, or if none arrives in time. */
  waitForContent(key: string): Promise<Uint8Array | null> {
    return this.thumbnailsByKey.get(key)?.content ?? Promise.resolve(null);
  }

  private expectThumbnails({ kind, senderKind, mediaKeys }: Message): void {
    const isFarmer = this.context.getState().settings.user?.role === 'farmer';
    const isFromOtherSide = (senderKind === 'farmer') !== isFarmer;
    if (kind !== 'photo' || !isFromOtherSide) return;
    for (const key of mediaKeys) {
      this.expireThumbnail(key);
      let resolveContent!: ExpectedThumbnail['resolveContent'];
      const content = new Promise<Uint8Array | null>((resolve) => (resolveContent = resolve));
      const expiryTimer = setTimeout(
        () => this.expireThumbnail(key),
        this.context.options.requestTimeoutMs,
      );
      this.thumbnailsByKey.set(key, { content, resolveContent, expiryTimer });
    }
  }

  private expireThumbnail(key: string): void {
    const thumbnail = this.thumbnailsByKey.get(key);
    clearTimeout(thumbnail?.expiryTimer);
    thumbnail?.resolveContent(null);
    this.thumbnailsByKey.delete(key);
  }
}
