import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { getPlotCard, listRowTitles, openPlotDetails } from './support/plots';
import { getRelativeDate, postRecommendation, withdrawRecommendation } from './support/treatments';

test('the inbox groups plots by farmer, longest wait first, and tracks corrections', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation({
    contact: '+254712345678',
  });
  const otherFarmer = await server.createAccount('farmer', {
    advisor: technician,
    name: 'Second Farmer',
  });
  const hillPlot = await otherFarmer.createPlot({ name: 'Hill field', crop: 'Café' });
  await otherFarmer.sendText(hillPlot.id, 'Orange dust on the leaves');
  await farmer.sendText((await farmer.createPlot({ name: 'River field' })).id, 'Wilting');
  const recommendation = await postRecommendation(technician, plot.id);
  await withdrawRecommendation(technician, recommendation.id);

  const { page } = await openPhone({ account: technician });
  const rows = page.getByRole('heading', { name: 'Farmer' }).or(getPlotCard(page, 'field'));
  await expect
    .poll(() => listRowTitles(rows))
    .toEqual(['Second Farmer', 'Hill field', 'Demo Farmer', 'River field', 'North field']);
  await expect(getPlotCard(page, 'Hill field')).toContainText(/Coffee.*Waiting \d+ min/);
  await expect(getPlotCard(page)).toContainText('Correction not seen');

  await technician.sendText(hillPlot.id, 'It is rust');
  const { sequence } = await technician.sendText(plot.id, 'Please read the above');
  await farmer.callRoute('markPlotRead', { params: { id: plot.id }, body: { sequence } });
  await expect
    .poll(() => listRowTitles(rows))
    .toEqual(['Demo Farmer', 'River field', 'North field', 'Second Farmer', 'Hill field']);
  await expect(getPlotCard(page)).not.toContainText('Correction not seen');

  await page.getByLabel('Farmer, plot or crop').fill(' CAFE second');
  await expect.poll(() => listRowTitles(rows)).toEqual(['Second Farmer', 'Hill field']);
  await page.getByLabel('Farmer, plot or crop').fill('0712 345');
  await expect
    .poll(() => listRowTitles(rows))
    .toEqual(['Demo Farmer', 'River field', 'North field']);
  await getButton(page, 'Clear search').click();

  await farmer.callRoute('completeTreatment', {
    params: { id: recommendation.items[0].id },
    body: { clientId: randomUUID(), completedAt: getRelativeDate(-1) },
  });
  await expect(getPlotCard(page)).toContainText('Applied, though withdrawn');
  await otherFarmer.callRoute('updateProfile', { body: { name: 'Demo Farmer' } });
  await expect(page.getByRole('heading', { name: 'Demo Farmer · +254 712 345678' })).toBeVisible();

  await openPlotDetails(page);
  await expect(page.getByText('+254 712 345678', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Edit plot')).toBeHidden();
  await expect(getButton(page, 'Call')).toBeVisible();
});

test('an inbox of 400 plots renders only the rows near the screen, and finds any', async ({
  server,
  openPhone,
}) => {
  const expert = await server.createAccount('expert');
  await Promise.all(
    Array.from({ length: 40 }, async (_, farmerIndex) => {
      const farmer = await server.createAccount('farmer', { name: `Farmer ${farmerIndex}` });
      for (let index = 0; index < 10; index++)
        await farmer.createPlot({ name: `Field #${farmerIndex}.${index}` });
    }),
  );
  const { page } = await openPhone({ account: expert });
  const cards = getPlotCard(page, 'Field #');
  await expect(cards.first()).toBeVisible();
  expect(await cards.count()).toBeLessThan(30);
  await expect(getButton(page, 'Invites')).toBeHidden();

  await page.getByLabel('Farmer, plot or crop').fill('#17.3');
  await expect(cards).toHaveText([/Field #17\.3/]);
  const colleague = await server.createAccount('expert', { name: 'Second Expert' });
  const { plots } = await colleague.callRoute('listPlots');
  await colleague.sendText(plots.find(({ name }) => name === 'Field #17.3').id, 'It is rust');
  await expect(cards).toContainText('Second Expert: It is rust');
  await page.getByLabel('Farmer, plot or crop').fill('#41');
  await expect(page.getByRole('heading', { name: 'Nothing found' })).toBeVisible();
});
