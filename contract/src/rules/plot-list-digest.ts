import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { PlotList } from '../schemas/plots';

const DIGEST_BYTES = 16;

/**
 * The value of the plot list's ETag. It covers only counters that socket events also carry, so a
 * client that has followed the events computes it from its cache and gets a 304.
 */
export function getPlotListDigest({ epoch, plots }: PlotList): string {
  const lines = plots.map((plot) =>
    [
      plot.id,
      plot.version,
      plot.revision,
      plot.lastMessage?.id,
      plot.readSequence,
      plot.counterpartReadSequence,
    ].join(),
  );
  const content = utf8ToBytes([epoch, ...lines.sort()].join('\n'));
  return bytesToHex(sha256(content).subarray(0, DIGEST_BYTES));
}
