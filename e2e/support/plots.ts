import { expect, type Locator, type Page } from '@playwright/test';
import { openFeed } from './feed';
import { getButton, getField } from './locators';

export function getPlotCard(page: Page, name = 'North field'): Locator {
  return page.getByRole('button', { name });
}

/** Opens the form from the plots list and fills in its required fields. */
export async function startNewPlot(page: Page, name = 'North field'): Promise<void> {
  await getButton(page, 'Add plot').click();
  await getField(page, 'Plot name').fill(name);
  await getField(page, 'Crop').fill('Maize');
}

export async function openPlotDetails(page: Page, name = 'North field'): Promise<void> {
  await openFeed(page, name);
  await page.getByRole('heading', { name }).click();
  await expect(page.getByRole('heading', { name: 'Plot details' })).toBeVisible();
}

/** Lists the first line of each element from top to bottom. A list recycles rows in any DOM order. */
export function listRowTitles(rows: Locator): Promise<(string | undefined)[]> {
  return rows.evaluateAll((elements: HTMLElement[]) =>
    elements
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map((element) => /\w.*/.exec(element.innerText)?.[0]),
  );
}
