import type { Message } from '@plotside/contract';
import { markPlotRead } from '@/store/feed';
import { sendText } from '@/store/messages';
import { addDraftPhoto, sendDraftPhotos } from '@/store/photos';
import { createPlot, selectPlots } from '@/store/plots';
import {
  completeTreatment,
  postRecommendation,
  withdrawRecommendation,
} from '@/store/recommendation-actions';
import { loadRecommendations, selectTreatments } from '@/store/recommendations';
import { selectIsAdvisor } from '@/store/session';
import { sendVoiceNote } from '@/store/voice';
import type { TestAccount } from './accounts';
import { startDevice, type DeviceSettings, type SimulatedDevice } from './device';
import { startLink, type Link } from './link';
import { createPhoto, createVoiceNote } from './sample-media';

export const userActions = [
  'sendText',
  'sendPhoto',
  'sendVoice',
  'markRead',
  'createPlotOrPlan',
  'completeOrWithdraw',
] as const;
export const deviceFaults = [
  'cutLink',
  'discardTraffic',
  'dropResponses',
  'goOffline',
  'killApp',
] as const;

/** Something that the app accepted from the user, and so must reach the server exactly once. */
export interface AcceptedWrite {
  plotId: string;
  /** What `getMessageLabel` returns for its message; `null` for the creation of the plot. */
  label: string | null;
  /** Whether another device of the user may make the same write first, in another position. */
  isShared?: boolean;
}

/** A device on its own link, with a record of its user's writes that is kept outside the app. */
export interface Participant {
  account: TestAccount;
  device: SimulatedDevice;
  link: Link;
  writes: AcceptedWrite[];
  hasLinkFault: boolean;
}

export async function startParticipant(
  serverUrl: string,
  account: TestAccount,
  options: DeviceSettings['options'],
): Promise<Participant> {
  const link = await startLink(serverUrl);
  const device = await startDevice(link.url, { account, options });
  await device.waitUntilSynchronized();
  return { account, device, link, writes: [], hasLinkFault: false };
}

/** Identifies a message by what the user entered, since a faulty retry would change its `clientId`. */
export function getMessageLabel({ text, durationSec, recommendation, event }: Message): string {
  if (event?.type === 'treatmentCompleted') return event.treatmentId;
  if (event?.type === 'recommendationWithdrawn') return event.recommendationId;
  return text ?? recommendation?.diagnosis ?? String(durationSec);
}

async function completeOrWithdraw(
  device: SimulatedDevice,
  plotId: string,
): Promise<AcceptedWrite | null> {
  await device.dispatch(loadRecommendations(plotId)).unwrap();
  const treatment = selectTreatments(device.state, plotId).findLast(
    ({ item, recommendation, message }) =>
      item.status === 'planned' && !recommendation.withdrawnAt && message.localStatus === 'sent',
  );
  if (!treatment) return null;
  const { id: treatmentId, recommendationId } = treatment.item;
  if (selectIsAdvisor(device.state)) {
    await device
      .dispatch(withdrawRecommendation({ plotId, recommendationId, reason: 'Rain' }))
      .unwrap();
    return { plotId, label: recommendationId, isShared: true };
  }
  await device
    .dispatch(completeTreatment({ plotId, treatmentId, completedAt: '2025-06-11' }))
    .unwrap();
  return { plotId, label: treatmentId, isShared: true };
}

async function dispatchAction(
  device: SimulatedDevice,
  action: (typeof userActions)[number],
  plotId: string,
  actionIndex: number,
): Promise<AcceptedWrite | null> {
  const { dispatch, files } = device;
  const label = `Action ${actionIndex}`;
  switch (action) {
    case 'sendText':
      await dispatch(sendText({ plotId, text: label })).unwrap();
      return { plotId, label };
    case 'sendPhoto': {
      const photo = { width: 64, height: 48, fileName: 'leaf.jpg', mimeType: 'image/jpeg' };
      await dispatch(
        addDraftPhoto({ plotId, uri: files.addCacheFile(await createPhoto()), ...photo }),
      ).unwrap();
      await dispatch(sendDraftPhotos({ plotId, text: label })).unwrap();
      return { plotId, label };
    }
    case 'sendVoice': {
      const note = { mimeType: 'audio/mp4', durationSec: 1 + actionIndex / 10_000, waveform: [1] };
      await dispatch(
        sendVoiceNote({ plotId, uri: files.addCacheFile(createVoiceNote()), ...note }),
      ).unwrap();
      return { plotId, label: String(note.durationSec) };
    }
    case 'markRead':
      await dispatch(markPlotRead({ plotId })).unwrap();
      return null;
    case 'createPlotOrPlan': {
      if (!selectIsAdvisor(device.state)) {
        return {
          plotId: await dispatch(createPlot({ name: label, crop: 'Maize' })).unwrap(),
          label: null,
        };
      }
      const item = { product: 'Copper fungicide', dose: 2, unit: 'L/ha' } as const;
      await dispatch(postRecommendation({ plotId, diagnosis: label, items: [item] })).unwrap();
      return { plotId, label };
    }
    case 'completeOrWithdraw':
      return completeOrWithdraw(device, plotId);
  }
}

/** `plotIndex` wraps around the device's plot list. `actionIndex` must be unique in the run. */
export async function performAction(
  participant: Participant,
  action: (typeof userActions)[number],
  plotIndex: number,
  actionIndex: number,
): Promise<void> {
  const plots = selectPlots(participant.device.state);
  const plot = plots[plotIndex % plots.length];
  if (!plot) throw new Error('The device lists no plot');
  const write = await dispatchAction(participant.device, action, plot.id, actionIndex);
  if (write) participant.writes.push(write);
}

/** A killed app starts again at once. The other faults last until `clearFaults`. */
export async function injectFault(
  participant: Participant,
  fault: (typeof deviceFaults)[number],
): Promise<void> {
  const { device, link } = participant;
  if (fault === 'killApp') return device.restartApp();
  if (fault === 'goOffline') return device.setOnline(false);
  participant.hasLinkFault = true;
  if (fault === 'cutLink') link.cut();
  else link[fault]();
}

export function clearFaults(participant: Participant): void {
  // A connection that lost bytes would otherwise last until its heartbeat fails, 45 s later.
  if (participant.hasLinkFault) participant.link.cut();
  participant.hasLinkFault = false;
  participant.link.restore();
  participant.device.setOnline(true);
}
