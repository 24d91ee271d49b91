import { isDeepStrictEqual } from 'node:util';
import { limits, type Message, type Plot } from '@plotside/contract';
import { loadRecommendations } from '@/store/recommendations';
import type { RootState } from '@/store/root-reducer';
import type { ApiClient } from './api-client';
import { getMessageLabel, type Participant } from './workload';

/** Each entry describes one violation. */
export interface AuditResult {
  /** A write that the server lacks, or a plot or message that a device lacks or has out of date. */
  lost: string[];
  duplicated: string[];
  /** A write that the server placed before an earlier write of the same device and plot. */
  reordered: string[];
}

/** The server's jobs may revise a photo message while a device is being compared. */
const COMPARISON_ATTEMPTS = 15;
const COMPARISON_TIMEOUT_MS = 2000;

async function listFeed(account: ApiClient, id: string, before?: number): Promise<Message[]> {
  const query = { limit: limits.pageSize, ...(before && { before }) };
  const { messages, hasMore } = await account.callRoute('listMessages', { params: { id }, query });
  return hasMore
    ? [...(await listFeed(account, id, messages[0]?.sequence)), ...messages]
    : messages;
}

async function readServerState({ account }: Participant) {
  const { plots } = await account.callRoute('listPlots');
  const feeds = new Map<string, Message[]>();
  for (const { id } of plots) feeds.set(id, await listFeed(account, id));
  return { plots, feeds };
}

function isPlotCurrent(state: RootState, plot: Plot): boolean {
  const cached = state.plots[plot.id];
  return isDeepStrictEqual(cached, {
    ...cached,
    ...plot,
    syncedRevision: plot.revision,
    backfillSequence: 1,
  });
}

/** Compares without making the device refresh, so that a missed event shows as a difference. */
async function listCacheDifferences(participant: Participant): Promise<string[]> {
  const { device } = participant;
  const { plots, feeds } = await readServerState(participant);
  // An advisor's device backfills only the plots that were opened.
  for (const { id } of plots) await device.dispatch(loadRecommendations(id)).unwrap();
  await Promise.allSettled([
    device.waitForState(
      (state) => plots.every((plot) => isPlotCurrent(state, plot)),
      COMPARISON_TIMEOUT_MS,
    ),
  ]);
  return plots
    .filter(
      (plot) =>
        !isPlotCurrent(device.state, plot) ||
        !isDeepStrictEqual(device.listCachedMessages(plot.id), feeds.get(plot.id)),
    )
    .map(
      (plot) =>
        `A device has ${JSON.stringify(device.state.plots[plot.id])} for ${JSON.stringify(plot)}`,
    );
}

async function auditWrites(participant: Participant, result: AuditResult): Promise<void> {
  const { feeds } = await readServerState(participant);
  const lastSequences = new Map<string, number>();
  for (const { plotId, label, isShared } of participant.writes) {
    const feed = feeds.get(plotId);
    const description = `${label ?? 'The creation'} of plot ${plotId}`;
    if (feed && label === null) continue;
    const [message, ...copies] = feed?.filter((other) => getMessageLabel(other) === label) ?? [];
    if (copies.length > 0) result.duplicated.push(description);
    if (!message) result.lost.push(description);
    if (!message || isShared) continue;
    if (message.sequence < (lastSequences.get(plotId) ?? 0)) result.reordered.push(description);
    lastSequences.set(plotId, message.sequence);
  }
}

/** Waits up to `timeoutMs` for the outboxes to empty, then checks the server and every device. */
export async function auditParticipants(
  participants: Participant[],
  timeoutMs?: number,
): Promise<AuditResult> {
  await Promise.allSettled(
    participants.map(({ device }) => device.waitUntilSynchronized(timeoutMs)),
  );
  const result: AuditResult = { lost: [], duplicated: [], reordered: [] };
  for (const participant of participants) {
    await auditWrites(participant, result);
    let differences = await listCacheDifferences(participant);
    for (let attempt = 1; attempt < COMPARISON_ATTEMPTS && differences.length > 0; attempt++) {
      differences = await listCacheDifferences(participant);
    }
    result.lost.push(...differences);
  }
  return result;
}
