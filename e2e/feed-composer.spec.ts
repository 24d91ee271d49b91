import {
  chooseMessageOption,
  getComposer,
  getDeliveryMark,
  getMessageRow,
  goBack,
  openFeed,
  sendText,
} from './support/feed';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { waitForMessages } from './support/photos';

test('a message is copied or answered by a long press, and answered by a swipe', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const question = await technician.sendText(plot.id, 'Which <b>leaves</b> {{name}}?');
  const { page } = await openPhone({
    account: farmer,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openFeed(page);

  await chooseMessageOption(page, question.text, 'Copy text');
  await expect(page.getByRole('alert')).toHaveText('Text copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(question.text);

  await chooseMessageOption(page, question.text, 'Reply');
  await expect(getComposer(page)).toBeFocused();
  await getButton(page, 'Cancel reply').click();
  await expect(getButton(page, 'Cancel reply')).toBeHidden();

  const row = getMessageRow(page, question.text);
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 140, y + height / 2, { steps: 4 });
  await page.mouse.up();
  await expect(getButton(page, 'Cancel reply')).toBeVisible();
  await sendText(page, 'The lower ones');

  await expect(getMessageRow(page, 'The lower ones').getByRole('button')).toContainText(
    question.text,
  );
  await expect(getButton(page, 'Cancel reply')).toBeHidden();
  expect((await waitForMessages(farmer, plot.id, 2))[1].replyToMessageId).toBe(question.id);
});

test('a draft stays with its plot across a restart, and over-long text is kept whole until it fits', async ({
  server,
  openPhone,
}) => {
  const { farmer, plot } = await server.createConversation();
  await farmer.createPlot({ name: 'River terrace' });
  const { page, restartApp } = await openPhone({ account: farmer });
  const longestText = 'leaf '.repeat(799) + 'spots';
  await openFeed(page);
  await getComposer(page).fill('  \n ');
  await expect(getButton(page, 'Send')).toBeHidden();
  await getComposer(page).fill(`${longestText}!!!`);
  await expect(page.getByRole('alert')).toContainText('3 characters too long');
  await expect(getButton(page, 'Send')).toBeDisabled();

  await goBack(page);
  await openFeed(page, 'River terrace');
  await expect(page.getByRole('heading', { name: 'Show what you see' })).toBeInViewport();
  await expect(getComposer(page)).toBeEmpty();
  await restartApp();
  await openFeed(page);
  await expect(getComposer(page)).toHaveValue(`${longestText}!!!`);

  await getComposer(page).fill(longestText);
  await getButton(page, 'Send').evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(getDeliveryMark(page, 'Sent')).toBeInViewport();
  await expect(getComposer(page)).toBeEmpty();
  await sendText(page, 'That is all');
  expect((await waitForMessages(farmer, plot.id, 2)).map(({ text }) => text)).toEqual([
    longestText,
    'That is all',
  ]);
});
