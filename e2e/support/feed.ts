import { expect, type Locator, type Page } from '@playwright/test';

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message', exact: true });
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
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(getMessageRow(page, text).last()).toBeVisible();
}

export async function goBack(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}
