import { getMessageRow, goBack, openFeed } from './support/feed';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { postRecommendation } from './support/treatments';

/** More than the feed's first window and a new device's first page. */
const RECENT_MESSAGE_COUNT = 120;

test('history lists one season at a time and opens an old item in the feed', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  for (const season of ['2024', '2025']) {
    const { sequence } = await farmer.sendText(plot.id, `Report of ${season}`);
    await postRecommendation(technician, plot.id, [{ product: `Product of ${season}` }], {
      diagnosis: `Diagnosis of ${season}`,
    });
    await server.context.database
      .updateTable('messages')
      .set({ season, createdAt: new Date(`${season}-06-10T09:00:00Z`) })
      .where('sequence', '>=', sequence)
      .execute();
  }
  for (let index = 0; index < RECENT_MESSAGE_COUNT; index++)
    await technician.sendText(plot.id, `Reply ${index}`);
  const { sequence } = await technician.sendText(plot.id, 'Latest reply');
  await farmer.callRoute('markPlotRead', { params: { id: plot.id }, body: { sequence } });

  const { page, setOnline } = await openPhone({ account: farmer });
  const rows = page.getByRole('button', { name: / of 20/ });
  await openFeed(page);
  await getButton(page, 'History').click();
  await expect(rows).toHaveCount(2);
  await setOnline(false);
  await getButton(page, 'Season: All seasons').click();
  await getButton(page, '2024').click();
  await expect(rows).toHaveText([/Report of 2024.*10 June 2024/]);
  await page.getByRole('tab', { name: 'Recommendations' }).click();
  await expect(rows).toHaveText([/Diagnosis of 2024/]);
  await page.getByRole('tab', { name: 'Treatments' }).click();
  await expect(rows).toHaveText([/Product of 2024.*2\sL\/ha/]);

  await rows.click();
  await expect(getMessageRow(page, 'Diagnosis of 2024')).toBeInViewport();
  await goBack(page);
  await expect(rows).toHaveText([/Product of 2024.*2\sL\/ha/]);
});
