import {
  chooseMessageOption,
  getComposer,
  getDeliveryMark,
  getMessageRow,
  listRowTexts,
  openFeed,
  sendText,
} from './support/feed';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { waitForMessages } from './support/photos';

const HOUR_MS = 3_600_000;

/** Restarts the app behind a proxy that maps each socket frame; `null` drops the frame. */
async function interceptFrames(phone, mapFrame) {
  await phone.page.routeWebSocket(/socket\.io/, (appSocket) => {
    const serverSocket = appSocket.connectToServer();
    for (const [source, target] of [
      [appSocket, serverSocket],
      [serverSocket, appSocket],
    ]) {
      source.onMessage((frame) => {
        const mappedFrame = mapFrame(frame);
        if (mappedFrame !== null) target.send(mappedFrame);
      });
    }
  });
  await phone.restartApp();
}

test('a text written in airplane mode is queued across a restart, then sent, then seen', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const phone = await openPhone({ account: farmer });
  const { page } = phone;
  const row = getMessageRow(page, 'Worms in the whorl');
  await openFeed(page);
  await phone.setOnline(false);
  await expect(page.getByRole('status')).toHaveText(
    /No connection. We will send it for you later./,
  );
  await sendText(page, 'Worms in the whorl');
  await expect(getDeliveryMark(row, 'Waiting to send')).toBeVisible();

  await sendText(page, 'Wrong plot');
  await chooseMessageOption(page, 'Wrong plot', 'Delete');
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(getMessageRow(page, 'Wrong plot')).toBeHidden();

  await phone.restartApp();
  await openFeed(page);
  await expect(getDeliveryMark(row, 'Waiting to send')).toBeVisible();
  await phone.setOnline(true);
  await expect(getDeliveryMark(row, 'Sent')).toBeVisible();
  await waitForMessages(technician, plot.id, 1);

  await technician.callRoute('markPlotRead', { params: { id: plot.id }, body: { sequence: 1 } });
  await expect(getDeliveryMark(row, 'Seen')).toBeVisible();
});

test('a refused text shows its reason, blocks nothing, and can be retried or deleted', async ({
  server,
  openPhone,
}) => {
  const { farmer, plot } = await server.createConversation();
  const phone = await openPhone({ account: farmer });
  const { page } = phone;
  let isCorrupting = true;
  await interceptFrames(phone, (frame) =>
    isCorrupting ? frame.replace(/"Refused \d"/, '""') : frame,
  );
  await openFeed(page);
  for (const text of ['Refused 1', 'Refused 2', 'Valid']) await sendText(page, text);

  await expect(getDeliveryMark(getMessageRow(page, 'Valid'), 'Sent')).toBeVisible();
  await expect(getMessageRow(page, 'Not sent. This could not be accepted.')).toHaveCount(2);

  isCorrupting = false;
  await getButton(getMessageRow(page, 'Refused 1'), 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await getButton(getMessageRow(page, 'Refused 2'), 'Retry').click();
  await expect(getDeliveryMark(page, 'Sent')).toHaveCount(2);
  await expect(page.getByRole('listitem')).toHaveCount(2);
  expect((await waitForMessages(farmer, plot.id, 2)).map(({ text }) => text)).toEqual([
    'Valid',
    'Refused 2',
  ]);
});

test('a text whose ack is lost shows once, as sent', async ({ server, openPhone }) => {
  const { farmer, technician, plot } = await server.createConversation();
  const phone = await openPhone({ account: farmer });
  // Socket.IO's ack packets start with "43".
  await interceptFrames(phone, (frame) => (frame.startsWith('43') ? null : frame));
  await openFeed(phone.page);
  await sendText(phone.page, 'Worms in the whorl');
  await waitForMessages(technician, plot.id, 1);
  await technician.sendText(plot.id, 'How many plants?');

  await expect(getDeliveryMark(getMessageRow(phone.page, 'Worms'), 'Sent')).toBeVisible();
  await expect(phone.page.getByRole('listitem')).toHaveCount(2);
});

test('order, day and season follow the server when the clock is two years behind', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const composedAt = new Date(Date.now() - 8 * HOUR_MS).toISOString();
  const { season } = await technician.sendMessage({
    plotId: plot.id,
    kind: 'text',
    text: 'First',
    composedAt,
  });
  const { page, restartApp } = await openPhone({ account: farmer });
  await page.clock.setSystemTime(Date.now() - 2 * 366 * 24 * HOUR_MS);
  await restartApp();
  await openFeed(page);
  await sendText(page, 'Second');
  await expect(getDeliveryMark(page, 'Sent')).toBeVisible();
  await technician.sendText(plot.id, 'Third');

  await expect
    .poll(() => listRowTexts(page))
    .toEqual(['First', 'Second', 'Third'].map((text) => expect.stringContaining(text)));
  await expect(page.getByRole('heading', { name: 'Season' })).toHaveText([`Season ${season}`]);
  await expect(page.getByText('Today', { exact: true })).toBeVisible();
  await expect(getMessageRow(page, 'First')).toContainText(
    new RegExp(`Written .*${composedAt.slice(11, 16)}`),
  );
});

test('unsent messages of a plot that was deleted elsewhere can go to another plot', async ({
  server,
  openPhone,
}) => {
  const { farmer, plot } = await server.createConversation();
  const otherPlot = await farmer.createPlot({ name: 'River terrace' });
  const phone = await openPhone({ account: farmer });
  const { page } = phone;
  await openFeed(page);
  await phone.setOnline(false);
  await sendText(page, 'Worms in the whorl');
  await farmer.callRoute('deletePlot', { params: { id: plot.id } });
  await phone.setOnline(true);

  await page.getByRole('button', { name: 'This plot is no longer available' }).click();
  await expect(getComposer(page)).toBeHidden();
  await getButton(page, 'Send the messages to River terrace').click();
  await expect(page.getByRole('heading', { name: 'River terrace' })).toBeVisible();
  await expect(getDeliveryMark(getMessageRow(page, 'Worms'), 'Sent')).toBeVisible();
  await waitForMessages(farmer, otherPlot.id, 1);
});
