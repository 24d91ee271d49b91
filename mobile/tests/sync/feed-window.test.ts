import { expect, test } from 'vitest';
import { updateDraft } from '@/store/drafts';
import {
  closeFeed,
  jumpToLatest,
  jumpToMessage,
  loadNewerMessages,
  loadOlderMessages,
  markPlotRead,
  selectFeed,
} from '@/store/feed';
import { queryHistory } from '@/store/history';
import { loadMessage, selectMessage } from '@/store/quotes';
import {
  listTexts,
  postPlan,
  registerServerHooks,
  sendTexts,
  server,
  startConversation,
  startPhone,
} from './fixtures';

registerServerHooks();

/** An offline phone with 200 cached messages from the technician, read up to `readSequence`. */
async function startLongFeed(readSequence) {
  const { phone, technician, plotId } = await startConversation();
  await phone.runThunk(closeFeed(plotId));
  const messages = await sendTexts(technician, plotId, 200);
  await phone.catchUp();
  await phone.runThunk(markPlotRead({ plotId, sequence: readSequence }));
  phone.setOnline(false);
  await phone.openFeed(plotId);
  const describeWindow = () => {
    const { messages, ...flags } = selectFeed(phone.state, plotId);
    return { range: [messages[0].sequence, messages.at(-1).sequence], ...flags };
  };
  return { phone, plotId, messages, describeWindow };
}

test('an empty feed is complete, and loading older messages above a single one changes nothing', async () => {
  const { phone, plotId } = await startConversation();
  expect(selectFeed(phone.state, plotId)).toEqual({
    messages: [],
    hasOlder: false,
    hasNewer: false,
    isIncomplete: false,
    firstUnreadSequence: null,
  });
  await phone.sendText(plotId, 'Only');
  await phone.catchUp();
  const feed = selectFeed(phone.state, plotId);

  await phone.runThunk(loadOlderMessages(plotId));

  expect(selectFeed(phone.state, plotId)).toBe(feed);
});

test('a feed opens around the first unread message and extends in both directions', async () => {
  const { phone, plotId, describeWindow } = await startLongFeed(99);
  expect(describeWindow()).toMatchObject({
    range: [60, 140],
    firstUnreadSequence: 100,
    hasOlder: true,
    hasNewer: true,
  });

  await phone.runThunk(markPlotRead({ plotId, sequence: 140 }));
  for (const loadPage of [
    loadOlderMessages,
    loadOlderMessages,
    loadNewerMessages,
    loadNewerMessages,
  ])
    await phone.runThunk(loadPage(plotId));

  expect(describeWindow()).toMatchObject({
    range: [1, 200],
    firstUnreadSequence: 100,
    hasOlder: false,
    hasNewer: false,
  });
  expect(phone.listFeed(plotId)).toHaveLength(200);
});

test('the unread divider skips own messages', async () => {
  const { phone, farmer, technician, plotId } = await startConversation();
  await sendTexts(farmer, plotId, 3);
  await technician.sendText(plotId, 'Reply');
  await phone.catchUp();
  await phone.openFeed(plotId);
  expect(selectFeed(phone.state, plotId).firstUnreadSequence).toBe(4);
});

test('the window jumps to an old message and back to the latest, where unsent messages are', async () => {
  const { phone, plotId, messages, describeWindow } = await startLongFeed(200);
  expect(describeWindow().range).toEqual([160, 200]);
  await phone.sendText(plotId, 'Unsent');

  const key = await phone.runThunk(jumpToMessage({ plotId, messageId: messages[4].id }));
  expect(describeWindow()).toMatchObject({ range: [1, 45], hasNewer: true });
  expect(phone.listFeed(plotId)[4].key).toBe(key);

  await phone.runThunk(jumpToLatest(plotId));
  expect(listTexts(phone.listFeed(plotId)).slice(-2)).toEqual(['Text 200', 'Unsent']);

  await phone.openFeed(plotId, messages[49].id);
  expect(describeWindow().range).toEqual([10, 90]);
});

test('a quoted message outside the window is found in the cache', async () => {
  const { phone, plotId, messages } = await startLongFeed(200);
  expect(selectMessage(phone.state, plotId, messages[0].id)).toBeUndefined();
  await phone.runThunk(loadMessage({ plotId, messageId: messages[0].id }));
  expect(selectMessage(phone.state, plotId, messages[0].id).text).toBe('Text 1');
});

test('typing, sending and receiving keep the identity of every other message', async () => {
  const { phone, technician, plotId } = await startConversation();
  await technician.sendText(plotId, 'Hello');
  await postPlan(technician, plotId);
  await phone.catchUp();
  const feed = selectFeed(phone.state, plotId);

  await phone.runThunk(updateDraft({ plotId, text: 'Typing' }));
  expect(selectFeed(phone.state, plotId)).toBe(feed);

  await phone.sendVoice(plotId);
  await technician.sendText(plotId, 'More');
  await phone.catchUp();
  expect(phone.listFeed(plotId)).toHaveLength(4);
  for (const [index, message] of feed.messages.entries())
    expect(phone.listFeed(plotId)[index]).toBe(message);
});

test("history lists the seasons, and the farmer's reports of one season, offline", async () => {
  const { farmer, technician, plot } = await server.createConversation();
  await farmer.sendText(plot.id, 'Old report');
  await technician.sendText(plot.id, 'Old reply');
  await server.context.database
    .updateTable('messages')
    .set({ season: '2024' })
    .where('plotId', '=', plot.id)
    .execute();
  const { season } = await farmer.sendText(plot.id, 'New report');
  const phone = await startPhone(farmer);
  phone.setOnline(false);

  const history = await phone.runThunk(
    queryHistory({ plotId: plot.id, season: '2024', reportLimit: 10 }),
  );

  expect(history.seasons).toEqual([season, '2024']);
  expect(listTexts(history.reports)).toEqual(['Old report']);
});
