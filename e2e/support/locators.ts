import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Text on the focused screen. The feed stays mounted under its plot's other screens. */
export function getScreenText(page: Page, text: string): Locator {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)'));
}
