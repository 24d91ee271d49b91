import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { selectIsHistoryComplete } from '@/store/history';
import { completeTreatment } from '@/store/recommendation-actions';
import { selectTreatments } from '@/store/recommendations';
import { requestOtp, selectWasTokenRefused, verifyOtp } from '@/store/session';
import {
  holdTraffic,
  isSocket,
  postPlan,
  registerServerHooks,
  sendTexts,
  server,
  startConversation,
  startPhone,
  waitUntil,
} from './fixtures';

registerServerHooks();

test('two overlapping first pages leave no gap in the feed', async () => {
  const { phone, farmer, technician, plotId } = await startConversation();
  const { items } = await postPlan(technician, plotId);
  await sendTexts(technician, plotId, 60);
  await phone.catchUp();
  phone.setOnline(false);
  await phone.runThunk(
    completeTreatment({ plotId, treatmentId: items[0].id, completedAt: '2025-06-11' }),
  );
  await farmer.callRoute('signOut');
  phone.setOnline(true);
  await phone.waitForState(selectWasTokenRefused);

  // The catch-up requests one page before the completion is stored, and the outbox one after it.
  const pageReleases = [];
  phone.link.setFilter(async ({ direction, request, content }) => {
    if (direction === 'toServer')
      return !request.endsWith('/complete') || waitUntil(() => pageReleases.length > 0);
    if (isSocket({ request })) return !phone.state.connection.isReconciled;
    if (request.includes('/messages') && content.includes('HTTP/1.1 200'))
      await new Promise((resolve) => pageReleases.push(resolve));
    return true;
  });
  const { contact } = farmer;
  await phone.runThunk(requestOtp({ contact }));
  await phone.runThunk(verifyOtp({ contact, code: server.otpSender.getLatestCode(contact) }));
  const [releaseCatchUpPage, releaseOutboxPage] = await waitUntil(
    () => pageReleases.length === 2 && pageReleases,
  );
  releaseCatchUpPage();
  const releaseBackfillPage = await waitUntil(() => pageReleases[2]);
  phone.link.restore();
  releaseOutboxPage();
  await phone.waitUntilSynchronized();
  releaseBackfillPage();
  await phone.waitForState((state) => selectIsHistoryComplete(state, plotId));

  expect(phone.listCachedMessages(plotId).map(({ sequence }) => sequence)).toEqual(
    Array.from({ length: 62 }, (_, index) => index + 1),
  );
});

test('a plan that arrived before the first page is not shown as current after its withdrawal', async () => {
  const { farmer, technician, plot } = await server.createConversation();
  await farmer.sendText(plot.id, 'Report');
  const phone = await startPhone();
  holdTraffic(phone.link, ({ request }) => request.includes('/messages'));
  await phone.signIn(farmer);
  await phone.waitForState((state) => state.connection.isReconciled);
  await phone.openFeed(plot.id);
  const { id } = await postPlan(technician, plot.id);
  const listCurrentTreatments = (state) =>
    selectTreatments(state, plot.id).filter(({ recommendation }) => !recommendation.withdrawnAt);
  await phone.waitForState((state) => listCurrentTreatments(state).length === 1);

  phone.link.cut();
  await technician.callRoute('withdrawRecommendation', {
    params: { id },
    body: { clientId: randomUUID(), reason: 'Wrong dose' },
  });
  await sendTexts(technician, plot.id, 60);
  phone.link.restore();
  const releaseBackfill = holdTraffic(phone.link, ({ request }) => request.includes('before='));
  await phone.catchUp(farmer);
  expect(listCurrentTreatments(phone.state)).toEqual([]);

  releaseBackfill();
  await phone.waitForState((state) => selectIsHistoryComplete(state, plot.id));
  expect(selectTreatments(phone.state, plot.id)).toMatchObject([
    { recommendation: { withdrawalReason: 'Wrong dose' } },
  ]);
});
