import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import type { PostRecommendationRequest, TreatmentItemInput } from '@plotside/contract';
import type { ApiClient } from '@plotside/dev/testing/api-client';
import { getButton, getField } from './locators';

const DAY_MS = 86_400_000;

/** The UTC date `dayOffset` days from now. */
export function getRelativeDate(dayOffset: number): string {
  return new Date(Date.now() + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

export function getCard(page: Page, text: string): Locator {
  return page.getByRole('article').filter({ hasText: text });
}

/** Posts through the API. Each of `items` overrides "Copper fungicide, 2 L/ha". */
export async function postRecommendation(
  advisor: ApiClient,
  plotId: string,
  items: Partial<TreatmentItemInput>[] = [{}],
  fields: Partial<PostRecommendationRequest> = {},
) {
  const { recommendation } = await advisor.callRoute('postRecommendation', {
    params: { id: plotId },
    body: {
      clientId: randomUUID(),
      diagnosis: 'Leaf blight, early stage',
      treatedAreaHa: 1.5,
      items: items.map((item) => ({
        product: 'Copper fungicide',
        dose: 2,
        unit: 'L/ha' as const,
        ...item,
      })),
      ...fields,
    },
  });
  if (!recommendation) throw new Error('Expected the message to have a recommendation');
  return recommendation;
}

export function withdrawRecommendation(advisor: ApiClient, id: string, reason = 'Rain is coming') {
  return advisor.callRoute('withdrawRecommendation', {
    params: { id },
    body: { clientId: randomUUID(), reason },
  });
}

/** Opens the form from the feed and fills in one treatment, without sending it. */
export async function fillRecommendation(page: Page, dose = '2'): Promise<void> {
  await getButton(page, 'Write recommendation').click();
  await getField(page, 'Diagnosis').fill('Leaf blight, early stage');
  await getButton(page, 'Add treatment').click();
  await getField(page, 'Product').fill('Copper fungicide');
  await getField(page, 'Dose').fill(dose);
  await page.getByRole('radio', { name: 'L/ha' }).click();
}

/** Opens the treatment whose row on a card contains `text`. */
export async function openTreatment(page: Page, text = 'Copper fungicide'): Promise<void> {
  await page.getByRole('article').getByRole('button', { name: text }).click();
}
