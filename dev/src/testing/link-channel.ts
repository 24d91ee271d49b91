import { setTimeout as sleep } from 'node:timers/promises';

export interface LinkSpeed {
  /** In each direction, shared by all connections. */
  bitsPerSec: number;
  roundTripMs: number;
}

const SEGMENT_BYTES = 1460;

/** One direction of a link. Connections take turns, one segment each. */
export class LinkChannel {
  byteCount = 0;
  private busyUntil = 0;

  constructor(private readonly speed?: LinkSpeed) {}

  /** Resolves once `chunk` is on the wire. `deliver` receives it half a round trip later. */
  async transmitChunk(chunk: Buffer, deliver: (segment: Buffer) => void): Promise<void> {
    this.byteCount += chunk.length;
    if (!this.speed) return deliver(chunk);
    const arrivalTime = performance.now();
    for (let offset = 0; offset < chunk.length; offset += SEGMENT_BYTES) {
      const segment = chunk.subarray(offset, offset + SEGMENT_BYTES);
      const transmissionMs = (segment.length * 8000) / this.speed.bitsPerSec;
      this.busyUntil = Math.max(this.busyUntil, arrivalTime) + transmissionMs;
      await sleep(Math.max(0, this.busyUntil - performance.now()));
      this.runAfterLatency(() => deliver(segment));
    }
  }

  runAfterLatency(callback: () => void): void {
    if (this.speed) setTimeout(callback, this.speed.roundTripMs / 2);
    else callback();
  }
}
