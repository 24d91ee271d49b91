import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { LinkChannel, type LinkSpeed } from './link-channel';

export interface LinkChunk {
  direction: 'toServer' | 'toDevice';
  /** The method and path of the connection's latest HTTP request, as in `POST /media`. */
  request: string;
  content: Buffer;
}

/**
 * Returns whether to forward a chunk; a promise delays it. After a dropped chunk the connection
 * stays open, but forwards nothing more in that direction.
 */
export type LinkFilter = (chunk: LinkChunk) => boolean | Promise<boolean>;

const REQUEST_LINE_PATTERN = /^([A-Z]+ \S+) HTTP\/1\.1\r\n/;
const HOST = '127.0.0.1';

/** A TCP proxy on loopback between a device and the server, which can be slowed or broken. */
export class Link {
  /** The address to give the device. */
  url = '';
  /** Every HTTP request that the device has sent, socket handshakes included. */
  readonly requests: string[] = [];
  private readonly channels: Record<LinkChunk['direction'], LinkChannel>;
  private readonly sockets = new Set<net.Socket>();
  private readonly server = net.createServer(
    { noDelay: true },
    (socket) => void this.proxyConnection(socket),
  );
  private filter: LinkFilter | undefined;
  private isCut = false;

  constructor(
    /** New connections go to this server. */
    public serverUrl: string,
    private readonly speed?: LinkSpeed,
  ) {
    this.channels = { toServer: new LinkChannel(speed), toDevice: new LinkChannel(speed) };
  }

  /** The TCP payload forwarded so far, in both directions. */
  get byteCount(): number {
    return this.channels.toServer.byteCount + this.channels.toDevice.byteCount;
  }

  async listen(): Promise<void> {
    await once(this.server.listen(0, HOST), 'listening');
    this.url = `http://${HOST}:${(this.server.address() as net.AddressInfo).port}`;
  }

  /** Closes every connection and refuses new ones. */
  cut(): void {
    this.isCut = true;
    for (const socket of this.sockets) socket.destroy();
  }

  setFilter(filter: LinkFilter): void {
    this.filter = filter;
  }

  discardTraffic(): void {
    this.setFilter(() => false);
  }

  /** Requests still reach the server, but no response, ack or event returns. */
  dropResponses(): void {
    this.setFilter(({ direction }) => direction === 'toServer');
  }

  /** Ends `cut` and removes the filter. */
  restore(): void {
    this.isCut = false;
    this.filter = undefined;
  }

  async close(): Promise<void> {
    this.cut();
    await new Promise((resolve) => this.server.close(resolve));
  }

  private async proxyConnection(device: net.Socket): Promise<void> {
    if (this.isCut) return void device.destroy();
    const server = net.connect({
      host: HOST,
      port: Number(new URL(this.serverUrl).port),
      noDelay: true,
    });
    for (const socket of [device, server]) {
      this.sockets.add(socket);
      socket.on('error', () => socket.destroy()).on('close', () => this.sockets.delete(socket));
    }

    let request = '';
    const forwardChunks = async (
      direction: LinkChunk['direction'],
      source: net.Socket,
      target: net.Socket,
    ) => {
      const channel = this.channels[direction];
      let isForwarding = true;
      try {
        for await (const content of source as AsyncIterable<Buffer>) {
          const requestLine = REQUEST_LINE_PATTERN.exec(content.toString('latin1', 0, 300))?.[1];
          if (requestLine) this.requests.push((request = requestLine));
          isForwarding &&= (await this.filter?.({ direction, request, content })) ?? true;
          if (isForwarding)
            await channel.transmitChunk(content, (segment) => target.write(segment));
        }
      } catch (error) {
        if (!source.destroyed) throw error;
      }
      channel.runAfterLatency(() => target.destroySoon());
    };

    // The TCP handshake takes one round trip.
    if (this.speed) await sleep(this.speed.roundTripMs);
    await Promise.all([
      forwardChunks('toServer', device, server),
      forwardChunks('toDevice', server, device),
    ]);
  }
}

/** Without `speed` the link adds no delay. */
export async function startLink(serverUrl: string, speed?: LinkSpeed): Promise<Link> {
  const link = new Link(serverUrl, speed);
  await link.listen();
  return link;
}
