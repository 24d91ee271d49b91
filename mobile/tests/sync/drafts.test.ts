import { limits } from '@plotside/contract';
import { expect, test } from 'vitest';
import { selectIsStorageFull } from '@/store/connection';
import {
  saveRecommendationForm,
  selectDraft,
  selectRecommendationForm,
  updateDraft,
} from '@/store/drafts';
import { selectDraftPhotos } from '@/store/photos';
import { saveVoiceDraft, selectVoiceDraft, sendVoiceDraft } from '@/store/voice';
import { listServerMessages, listTexts, registerServerHooks, startConversation } from './fixtures';

registerServerHooks();

test('every kind of draft survives a restart and belongs to its plot', async () => {
  const { phone, farmer, technician, plotId } = await startConversation();
  const otherPlot = await farmer.createPlot();
  const { id: replyToMessageId } = await technician.sendText(plotId, 'Question');
  await phone.catchUp();
  await Promise.all(
    ['H', 'Ha', 'Half'].map((text) =>
      phone.runThunk(updateDraft({ plotId, text, replyToMessageId })),
    ),
  );
  await phone.runThunk(saveRecommendationForm({ plotId, form: { items: [{ dose: '2,5' }] } }));
  await phone.pickPhoto(plotId);
  await phone.runThunk(saveVoiceDraft(phone.recordVoice(plotId, 40)));
  phone.files.cacheDirectory.clear();

  await phone.restartApp();

  expect(selectDraft(phone.state, plotId)).toMatchObject({ text: 'Half', replyToMessageId });
  expect(selectRecommendationForm(phone.state, plotId)).toEqual({ items: [{ dose: '2,5' }] });
  expect(phone.files.readFile(selectDraftPhotos(phone.state, plotId)[0].uri)).toBeDefined();
  expect(selectVoiceDraft(phone.state, plotId).durationSec).toBe(40);
  expect(selectDraft(phone.state, otherPlot.id).text).toBe('');
  expect(selectDraftPhotos(phone.state, otherPlot.id)).toEqual([]);

  await phone.runThunk(sendVoiceDraft({ plotId }));
  await phone.catchUp();
  expect((await listServerMessages(farmer, plotId))[1]).toMatchObject({
    durationSec: 40,
    replyToMessageId,
  });
  expect(selectDraft(phone.state, plotId)).toMatchObject({ text: 'Half', replyToMessageId: null });
});

test('sending clears the draft, but not what is typed while the message is being stored', async () => {
  const { phone, plotId } = await startConversation();
  await phone.runThunk(updateDraft({ plotId, text: 'First' }));
  await phone.sendText(plotId, 'First');
  expect(selectDraft(phone.state, plotId).text).toBe('');

  await phone.runThunk(updateDraft({ plotId, text: 'Second' }));
  await Promise.all([
    phone.sendText(plotId, 'Second'),
    phone.runThunk(updateDraft({ plotId, text: 'Thi' })),
  ]);
  await phone.restartApp();
  expect(selectDraft(phone.state, plotId).text).toBe('Thi');
});

test.each(['  ', 'x'.repeat(limits.textLength + 1)])(
  'an invalid text is refused at once and stays in the draft (%#)',
  async (text) => {
    const { phone, plotId } = await startConversation();
    await phone.runThunk(updateDraft({ plotId, text }));
    await expect(phone.sendText(plotId, text)).rejects.toEqual({ code: 'invalidRequest' });
    expect(selectDraft(phone.state, plotId).text).toBe(text);
    expect(phone.listFeed(plotId)).toEqual([]);
  },
);

test('a full database gives a clear error, keeps the draft, and catches up once there is room', async () => {
  const { phone, technician, plotId } = await startConversation();
  const text = 'ñ'.repeat(limits.textLength);
  await phone.runThunk(updateDraft({ plotId, text }));
  // The limit cannot go below the current size, so this allows no further page.
  phone.database.exec('pragma max_page_count = 1');

  await technician.sendText(plotId, text);
  await phone.waitForState(selectIsStorageFull);
  await expect(phone.sendText(plotId, text)).rejects.toEqual({ code: 'deviceStorageFull' });
  expect(selectDraft(phone.state, plotId).text).toBe(text);
  expect(phone.listFeed(plotId)).toEqual([]);

  phone.database.exec('pragma max_page_count = 100000');
  await phone.sendText(plotId, text);
  await phone.catchUp();
  expect(listTexts(phone.listFeed(plotId))).toEqual([text, text]);
  expect(selectIsStorageFull(phone.state)).toBe(false);
});
