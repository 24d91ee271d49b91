import { randomUUID } from 'node:crypto';
import { startDevice } from '@plotside/dev/testing/device';
import { startLink } from '@plotside/dev/testing/link';
import { createPhoto, createVoiceNote } from '@plotside/dev/testing/sample-media';
import { startTestServer } from '@plotside/dev/testing/test-server';
import { afterAll, beforeAll, expect, onTestFinished, vi } from 'vitest';
import { openFeed, selectFeed } from '@/store/feed';
import { sendText } from '@/store/messages';
import { addDraftPhoto, sendDraftPhotos } from '@/store/photos';
import { selectPlot } from '@/store/plots';
import { sendVoiceNote } from '@/store/voice';

export const FAST_RETRIES = {
  retryBackoff: { initialMs: 20, maximumMs: 200, jitter: 0 },
  reconnectBackoff: { initialMs: 20, maximumMs: 200, jitter: 0 },
};

/** A retry that does not happen within a test, unless something resets the backoff. */
export const ONE_HOUR_BACKOFF = { initialMs: 3_600_000, maximumMs: 3_600_000, jitter: 0 };

export let server;

/** Starts one server for the test file. */
export function registerServerHooks(overrides?) {
  beforeAll(async () => {
    server = await startTestServer(overrides);
  });
  afterAll(() => server.stop());
}

/** Starts a device behind its own link, with methods for what a user does on it. */
export async function startPhone(account, { options, speed, ...settings } = {}) {
  const link = await startLink(server.url, speed);
  const device = await startDevice(link.url, {
    account,
    options: { ...FAST_RETRIES, ...options },
    ...settings,
  });
  onTestFinished(async () => {
    device.stop();
    await link.close();
    expect(device.errors).toEqual([]);
  });
  if (account) await device.waitUntilSynchronized();

  const runThunk = (thunk) => device.dispatch(thunk).unwrap();
  async function pickPhoto(plotId, { fileName = 'leaf.jpg', content, ...fields } = {}) {
    const uri = device.files.addCacheFile(content ?? (await createPhoto()));
    return runThunk(
      addDraftPhoto({
        plotId,
        uri,
        width: 64,
        height: 48,
        fileName,
        mimeType: 'image/jpeg',
        ...fields,
      }),
    );
  }
  const recordVoice = (plotId, durationSec = 3) => ({
    plotId,
    uri: device.files.addCacheFile(createVoiceNote()),
    mimeType: 'audio/mp4',
    durationSec,
    waveform: [0.25, 1],
  });
  return Object.assign(device, {
    link,
    runThunk,
    pickPhoto,
    recordVoice,
    openFeed: (plotId, messageId?) => runThunk(openFeed({ plotId, messageId })),
    listFeed: (plotId) => selectFeed(device.state, plotId).messages,
    sendText: (plotId, text, fields?) => runThunk(sendText({ plotId, text, ...fields })),
    sendVoice: (plotId, durationSec?) => runThunk(sendVoiceNote(recordVoice(plotId, durationSec))),
    async sendPhoto(plotId, photo?) {
      await pickPhoto(plotId, photo);
      await runThunk(sendDraftPhotos({ plotId }));
    },
    countRequests: (pattern) => link.requests.filter((request) => pattern.test(request)).length,
    /** Waits until the device has sent its outbox and has the server's current revisions. */
    async catchUp(viewer = account) {
      await device.waitUntilSynchronized();
      const { plots } = await viewer.callRoute('listPlots');
      await device.waitForState((state) =>
        plots.every(
          ({ id, revision, version }) =>
            state.plots[id]?.syncedRevision >= revision && state.plots[id].version >= version,
        ),
      );
    },
  });
}

/** A conversation, with the farmer's phone showing the plot's feed. */
export async function startConversation(phoneSettings?) {
  const { farmer, technician, plot } = await server.createConversation();
  const phone = await startPhone(farmer, phoneSettings);
  await phone.openFeed(plot.id);
  return { farmer, technician, plotId: plot.id, phone };
}

export async function listServerMessages(account, plotId) {
  const request = { params: { id: plotId }, query: { limit: 200 } };
  return (await account.callRoute('listMessages', request)).messages;
}

export const getUnreadCount = (phone, plotId) => selectPlot(phone.state, plotId).unreadCount;

export const listTexts = (messages) => messages.map(({ text, kind }) => text ?? kind);

export async function sendTexts(account, plotId, count) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => account.sendText(plotId, `Text ${index + 1}`)),
  );
}

export const COPPER_PLAN = {
  diagnosis: 'Rust',
  items: [{ product: 'Copper fungicide', dose: 2, unit: 'L/ha' }],
};

export async function postPlan(technician, plotId, fields?) {
  const request = {
    params: { id: plotId },
    body: { clientId: randomUUID(), ...COPPER_PLAN, ...fields },
  };
  return (await technician.callRoute('postRecommendation', request)).recommendation;
}

export const waitUntil = (condition) => vi.waitUntil(condition, { timeout: 45_000, interval: 10 });

/** Holds the chunks that `isHeld` selects until the returned function is called. */
export function holdTraffic(link, isHeld) {
  let releaseTraffic;
  const release = new Promise((resolve) => (releaseTraffic = () => resolve(true)));
  link.setFilter((chunk) => !isHeld(chunk) || release);
  return releaseTraffic;
}

export const isSocket = ({ request }) => request.startsWith('GET /socket.io');
