import { signIn } from '@plotside/dev/testing/browser-sign-in';
import {
  createLongConversation,
  fetchPlot,
  getComposer,
  getMessageRow,
  goBack,
  openFeed,
  scrollFeed,
  sendText,
  setForeground,
} from './support/feed';
import { expect, test } from './support/fixtures';

/** Scroll offsets are whole pixels, and row positions are not. */
const WHOLE_ROW = { ratio: 0.97 };

const getNote = (page, sequence) => getMessageRow(page, `Note ${sequence}.`);
const getJumpButton = (page) => page.getByRole('button', { name: 'Go to the latest message' });
const getTop = async (locator) => (await locator.boundingBox()).y;
const pollUnreadCount = (account, plot) =>
  expect.poll(async () => (await fetchPlot(account, plot.id)).unreadCount);

async function scrollUntilVisible(page, locator, stepPx) {
  await expect(async () => {
    await scrollFeed(page, stepPx);
    await expect(locator).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0], timeout: 90_000 });
}

/**
 * Outlasts two chained 100 ms timers: react-native-web's final scroll event, and FlashList's end of
 * momentum. Until then, FlashList's offset correction in a browser starts from a stale offset.
 */
async function waitForScrollEnd(page) {
  await page.evaluate(
    () => new Promise((resolve) => setTimeout(() => setTimeout(resolve, 200), 200)),
  );
}

/** Delays every request for older messages. Resolves to the function that releases them. */
async function holdOlderPages(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/before=/, (route) => released.then(() => route.continue()));
  return release;
}

test('a feed opens at the first unread message, and marks as read only what the reader reaches', async ({
  server,
  openPhone,
}) => {
  const { farmer, plot } = await createLongConversation(server, 200, 100);
  const { page } = await openPhone({ account: farmer });
  await openFeed(page);

  await expect(page.getByRole('heading', { name: '50 unread' })).toBeInViewport(WHOLE_ROW);
  await expect(getNote(page, 102)).toBeInViewport(WHOLE_ROW);
  await pollUnreadCount(farmer, plot).toBeLessThan(50);
  const { readSequence, unreadCount } = await fetchPlot(farmer, plot.id);
  await expect(getNote(page, readSequence)).toBeInViewport();
  await expect(getJumpButton(page)).toContainText(String(unreadCount));

  await scrollUntilVisible(page, getNote(page, 150), 400);
  await pollUnreadCount(farmer, plot).toBeLessThanOrEqual(26);

  await getJumpButton(page).click();
  await expect(getNote(page, 200)).toBeInViewport(WHOLE_ROW);
  await expect(getJumpButton(page)).toBeHidden();
  await pollUnreadCount(farmer, plot).toBe(0);
});

test('older pages load above the reader without moving a message, up to the first season', async ({
  server,
  openPhone,
}) => {
  const { technician } = await createLongConversation(server, 70);
  const { page } = await openPhone({ account: technician });
  const releaseOlderPages = await holdOlderPages(page);
  await openFeed(page);
  await expect(getNote(page, 70)).toBeInViewport(WHOLE_ROW);

  // The first page has the newest 50 messages.
  await scrollUntilVisible(page, getNote(page, 21), -400);
  await scrollFeed(page, -400);
  await expect(getNote(page, 21)).toBeInViewport(WHOLE_ROW);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await waitForScrollEnd(page);
  const expectedTop = await getTop(getNote(page, 22));
  releaseOlderPages();
  await expect(getNote(page, 20)).toBeAttached();
  await expect.poll(() => getTop(getNote(page, 22))).toBeCloseTo(expectedTop, -0.5);

  await scrollUntilVisible(page, getNote(page, 1), -400);
  await scrollUntilVisible(page, page.getByRole('heading', { name: 'Season' }).first(), -400);
});

test('older messages that load above a single one do not move it', async ({
  server,
  openPhone,
}) => {
  const { technician } = await createLongConversation(server, 60);
  const { page } = await openPhone();
  await page.route(/\/messages\b/, (route) =>
    route.continue({ url: `${route.request().url().split('?')[0]}?limit=1` }),
  );
  const releaseOlderPages = await holdOlderPages(page);
  await signIn(page, server.otpSender, technician.contact, 'en');
  await openFeed(page);
  await expect(getNote(page, 60)).toBeInViewport(WHOLE_ROW);
  await expect(page.getByRole('listitem')).toHaveCount(1);
  const expectedTop = await getTop(getNote(page, 60));

  releaseOlderPages();
  await expect(getNote(page, 56)).toBeInViewport();
  await expect.poll(() => getTop(getNote(page, 60))).toBeCloseTo(expectedTop, -0.5);
  await expect(getJumpButton(page)).toBeHidden();
});

test('a new message scrolls the list only while the reader is at its end', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await createLongConversation(server, 30);
  const { page } = await openPhone({ account: farmer });
  await openFeed(page);
  await technician.sendText(plot.id, `Steps:${'\nCheck a leaf.'.repeat(12)}`);
  await expect(getMessageRow(page, 'Steps:')).toBeInViewport(WHOLE_ROW);
  await pollUnreadCount(farmer, plot).toBe(0);

  await scrollUntilVisible(page, getNote(page, 20), -300);
  await expect(getJumpButton(page)).toBeVisible();
  const expectedTop = await getTop(getNote(page, 20));
  await technician.sendText(plot.id, 'Any news?');
  await expect(getJumpButton(page)).toHaveAccessibleName(/1 unread/);
  expect(await getTop(getNote(page, 20))).toBe(expectedTop);
  await pollUnreadCount(farmer, plot).toBe(1);

  await sendText(page, 'Not yet');
  await expect(getMessageRow(page, 'Not yet')).toBeInViewport(WHOLE_ROW);
  await pollUnreadCount(farmer, plot).toBe(0);

  // A keyboard and a growing composer both shrink the list.
  await page.setViewportSize({ width: 360, height: 400 });
  await getComposer(page).fill('One\nTwo\nThree\nFour');
  await expect
    .poll(async () => (await getComposer(page).boundingBox()).height)
    .toBeGreaterThan(100);
  await expect(getMessageRow(page, 'Not yet')).toBeInViewport(WHOLE_ROW);
  await expect(getComposer(page)).toBeInViewport(WHOLE_ROW);
});

test('messages that arrive in the background or under another screen stay unread, from their first', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await createLongConversation(server, 10);
  const { page } = await openPhone({ account: farmer });
  await openFeed(page);
  await expect(getNote(page, 10)).toBeInViewport();

  await page.getByRole('button', { name: 'History' }).click();
  await technician.sendText(plot.id, 'Are you there?');
  await expect(page.getByText('1 unread', { exact: true })).toBeAttached();
  await expect.poll(() => server.pushGateway.notifications.length).toBe(1);
  await pollUnreadCount(farmer, plot).toBe(1);
  await goBack(page);
  await expect(getMessageRow(page, 'Are you there?')).toBeInViewport(WHOLE_ROW);
  await pollUnreadCount(farmer, plot).toBe(0);

  await setForeground(page, false);
  for (let step = 1; step <= 30; step += 1) await technician.sendText(plot.id, `Step ${step}.`);
  await expect(page.getByRole('heading', { name: '30 unread' })).toBeInViewport();
  await pollUnreadCount(farmer, plot).toBe(30);
  await setForeground(page, true);
  await pollUnreadCount(farmer, plot).toBeLessThan(30);
  await expect(getMessageRow(page, 'Step 1.')).toBeInViewport(WHOLE_ROW);
  expect((await fetchPlot(farmer, plot.id)).unreadCount).toBeGreaterThan(10);
});

test('a quote and a history row each scroll to their message and highlight it', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await createLongConversation(server, 200);
  const { messages } = await farmer.callRoute('listMessages', {
    params: { id: plot.id },
    query: { limit: 200 },
  });
  for (const [text, sequence] of [
    ['Long ago', 61],
    ['Last week', 181],
  ])
    await technician.sendMessage({
      plotId: plot.id,
      kind: 'text',
      text,
      replyToMessageId: messages[sequence - 1].id,
    });
  const { page } = await openPhone({ account: farmer });
  const highlightedRow = page.getByRole('listitem').and(page.locator('[aria-selected="true"]'));
  const expectHighlight = (sequence) =>
    expect(highlightedRow.filter({ hasText: `Note ${sequence}.` })).toBeInViewport(WHOLE_ROW);
  async function jumpToLatest() {
    await getJumpButton(page).click();
    await expect(getMessageRow(page, 'Last week')).toBeInViewport(WHOLE_ROW);
    // FlashList repeats `scrollToEnd` after 200 ms, which would undo a jump made meanwhile.
    await waitForScrollEnd(page);
  }
  await openFeed(page);

  for (const [text, sequence] of [
    ['Last week', 181],
    ['Long ago', 61],
  ]) {
    await getMessageRow(page, text).getByRole('button').click();
    await expectHighlight(sequence);
    await jumpToLatest();
  }

  for (let visit = 1; visit <= 2; visit += 1) {
    await page.getByRole('button', { name: 'History' }).click();
    await page.getByRole('button', { name: 'Note 191.' }).click();
    await expectHighlight(191);
    await expect(highlightedRow).toHaveCount(0);
    await jumpToLatest();
  }
});

test('sending from the middle of the unread messages shows the sent text', async ({
  server,
  openPhone,
}) => {
  const { farmer, plot } = await createLongConversation(server, 70, 34);
  const { page } = await openPhone({ account: farmer });
  await openFeed(page);
  await expect(page.getByRole('heading', { name: '18 unread' })).toBeInViewport();
  await scrollUntilVisible(page, getNote(page, 45), 300);

  await sendText(page, 'I have read enough');
  await expect(getMessageRow(page, 'I have read enough')).toBeInViewport(WHOLE_ROW);
  await expect(getNote(page, 68)).toBeInViewport();
  await expect(getJumpButton(page)).toBeHidden();
  await pollUnreadCount(farmer, plot).toBe(0);
});
