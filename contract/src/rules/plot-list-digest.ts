import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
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
  return bytesToHex(sha256([epoch, ...lines.sort()].join('\n')).subarray(0, DIGEST_BYTES));
}
