import { expect, type Page } from '@playwright/test';
import { getButton, getField } from './locators';

export async function openTab(page: Page, name: 'Plots' | 'Inbox' | 'Settings'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Presses a button, then the confirming button of the dialog that it opens. */
export async function confirmAction(page: Page, name: string, confirmName = name): Promise<void> {
  await getButton(page, name).click();
  await getButton(page.getByRole('dialog'), confirmName).click();
}

export async function completeProfile(page: Page, name: string): Promise<void> {
  await getField(page, 'Your name').fill(name);
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('tablist')).toBeVisible();
}

export async function submitInviteCode(page: Page, code: string): Promise<void> {
  await getField(page, 'Invite code').fill(code);
  await getButton(page, 'Continue').click();
}
