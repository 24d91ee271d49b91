import { expect, type Locator, type Page } from '@playwright/test';
import type { Plot } from '@plotside/contract';
import type { ApiClient } from '@plotside/dev/testing/api-client';
import { insertMessageHistory } from '@plotside/dev/testing/message-history';
import type { TestServer } from '@plotside/dev/testing/test-server';
import { getButton, getField } from './locators';

export function getComposer(page: Page): Locator {
  return getField(page, 'Message');
}

export function getMessageRow(page: Page, text: string | RegExp): Locator {
  return page.getByRole('listitem').filter({ hasText: text });
}

export function getDeliveryMark(
  scope: Page | Locator,
  name: 'Waiting to send' | 'Sent' | 'Seen' | 'Not sent',
): Locator {
  return scope.getByRole('img', { name, exact: true });
}

/** Opens a feed from the plots list or the inbox, in any language. */
export async function openFeed(page: Page, plotName = 'North field'): Promise<void> {
  await page.getByRole('button', { name: plotName }).click();
  await expect(page.getByRole('heading', { name: plotName })).toBeVisible();
}

export async function sendText(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
  await expect(getMessageRow(page, text).last()).toBeVisible();
}

export async function goBack(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
}

/** Long-presses a message's text and chooses one of its options. */
export async function chooseMessageOption(
  page: Page,
  text: string,
  optionName: string,
): Promise<void> {
  const options = page.getByRole('dialog', { name: 'Message options' });
  await getMessageRow(page, text).getByText(text).hover();
  await page.mouse.down();
  await expect(options).toBeVisible();
  await page.mouse.up();
  await options.getByRole('button', { name: optionName }).click();
}

/** The plot as the server lists it for `account`. */
export async function fetchPlot(account: ApiClient, plotId: string): Promise<Plot> {
  const plot = (await account.callRoute('listPlots')).plots.find(({ id }) => id === plotId);
  if (!plot) throw new Error(`Plot ${plotId} is not listed`);
  return plot;
}

/** Creates a conversation whose plot has `messageCount` texts; see `insertMessageHistory`. */
export async function createLongConversation(
  server: TestServer,
  messageCount: number,
  readSequence?: number,
) {
  const conversation = await server.createConversation();
  const { plot, farmer, technician } = conversation;
  await insertMessageHistory(server.context.database, {
    plotId: plot.id,
    farmerId: farmer.id,
    technicianId: technician.id,
    messageCount,
    readSequence,
  });
  return conversation;
}

export async function scrollFeed(page: Page, distancePx: number): Promise<void> {
  await page
    .getByRole('list', { name: 'Messages' })
    .evaluate((list, distance) => (list.scrollTop += distance), distancePx);
}

export async function setForeground(page: Page, isForeground: boolean): Promise<void> {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden',
  );
}

/** The texts of the rendered messages, top to bottom. Recycled rows are in no order in the DOM. */
export function listRowTexts(page: Page): Promise<string[]> {
  return page
    .getByRole('listitem')
    .evaluateAll((rows) =>
      rows
        .sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )
        .map((row) => row.textContent),
    );
}
