import { getDeliveryMark, goBack, openFeed } from './support/feed';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { fillRecommendation, getCard, postRecommendation } from './support/treatments';

async function listRecommendations(farmer, plotId) {
  const { messages } = await farmer.callRoute('listMessages', { params: { id: plotId } });
  return messages.map(({ recommendation }) => recommendation);
}

test('the form names each error, suggests products and previews the amounts', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const otherPlot = await farmer.createPlot({ name: 'River terrace' });
  await postRecommendation(technician, otherPlot.id);
  const { page } = await openPhone({ account: technician });
  await openFeed(page);
  await getButton(page, 'Write recommendation').click();
  await getButton(page, 'Add treatment').click();
  await expect(getField(page, 'Area to treat (ha)')).toHaveValue('1.5');
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(getField(page, 'Water volume (L/ha)')).toHaveCount(0);

  await getButton(page, 'Send to farmer').click();
  await expect(page.getByRole('alert')).toContainText([
    'Enter the diagnosis',
    'Enter the product',
    'Enter the dose',
    'Choose a unit',
  ]);

  await getField(page, 'Diagnosis').fill('Rust');
  await getField(page, 'Product').fill('FUNG');
  await getButton(page, 'Copper fungicide').click();
  await page.getByRole('radio', { name: 'kg/ha' }).click();
  await getField(page, 'Dose').fill('1.500');
  const preview = page.getByRole('group', { name: 'The farmer will see' });
  await expect(page.getByText('Do you mean 1.5 or 1500?')).toBeVisible();
  await expect(preview).toHaveCount(0);
  await getButton(page, '1.5').click();
  await expect(preview).toContainText('2.25 kg');
  await getField(page, 'Area to treat (ha)').fill('0,25');
  await expect(
    preview.getByRole('group', { name: 'For the 0.25 ha to treat, 375 g' }),
  ).toBeVisible();

  const chooseDay = async (label, day, { isNextMonth = false } = {}) => {
    await page.getByRole('button', { name: `${label}:` }).click();
    if (isNextMonth) await getButton(page, 'Next month').click();
    await page.getByRole('dialog').getByText(day, { exact: true }).click();
  };
  await chooseDay('From', '15', { isNextMonth: true });
  await chooseDay('To', '10');
  await expect(page.getByText('The end cannot be before the start')).toBeVisible();
  await chooseDay('From', '9');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await getButton(page, 'Water and waiting times').click();
  await getField(page, 'Water volume (L/ha)').fill('300');
  await getField(page, 'Days to wait before harvest').fill('14');

  await test.step('an unlikely dose is questioned and can be edited', async () => {
    await getField(page, 'Dose').fill('1500');
    await getButton(page, 'Send to farmer').click();
    await expect(page.getByRole('dialog')).toContainText('If you mean 1500 g/ha, enter 1.5.');
    await getButton(page, 'Go back and edit').click();
    await getField(page, 'Dose').fill('1.5');
  });

  await getButton(page, 'Send to farmer').click();
  await expect(getDeliveryMark(getCard(page, 'Rust'), 'Sent')).toBeVisible();
  await expect(getCard(page, 'Rust')).toContainText('Area to treat: 0.25 ha');
  expect(await listRecommendations(farmer, plot.id)).toMatchObject([
    {
      treatedAreaHa: 0.25,
      items: [
        {
          product: 'Copper fungicide',
          dose: 1.5,
          unit: 'kg/ha',
          waterVolumeLPerHa: 300,
          harvestIntervalDays: 14,
          reentryIntervalHours: null,
        },
      ],
    },
  ]);

  await test.step('the next form is empty, and a diagnosis alone can be sent', async () => {
    await getButton(page, 'Write recommendation').click();
    await expect(getField(page, 'Diagnosis')).toHaveValue('');
    await getField(page, 'Diagnosis').fill('No treatment needed');
    await getButton(page, 'Send to farmer').click();
    await expect
      .poll(async () => (await listRecommendations(farmer, plot.id))[1]?.items)
      .toEqual([]);
  });
});

test('removing a treatment keeps each dose with its product, and ten is the limit', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const { page } = await openPhone({ account: technician });
  await openFeed(page);
  await fillRecommendation(page);
  for (const [product, dose, unit] of [
    ['Sulfur', '3', 'g/L'],
    ['Neem oil', '5', 'mL/L'],
  ]) {
    await getButton(page, 'Add treatment').click();
    await getField(page, 'Product').last().fill(product);
    await getField(page, 'Dose').last().fill(dose);
    await page.getByRole('radio', { name: unit, exact: true }).last().click();
  }
  await getButton(page, 'Remove treatment 2').click();
  await getButton(page.getByRole('dialog'), 'Remove').click();
  await expect(page.getByRole('group', { name: 'The farmer will see' })).toContainText([
    '2 L/ha',
    '5 mL/L',
  ]);
  await postRecommendation(technician, plot.id, [{ dose: 3 }]);
  await expect(page.getByText('3 L/ha', { exact: true })).toBeAttached();
  await getButton(page, 'Send to farmer').click();
  await expect(page.getByRole('dialog')).toContainText('already planned for this plot (3 L/ha');
  await getButton(page, 'Send anyway').click();
  await expect
    .poll(() => listRecommendations(farmer, plot.id))
    .toMatchObject([
      { items: [{ dose: 3 }] },
      {
        items: [
          { product: 'Copper fungicide', dose: 2, unit: 'L/ha' },
          { product: 'Neem oil', dose: 5, unit: 'mL/L' },
        ],
      },
    ]);

  await getButton(page, 'Write recommendation').click();
  for (let count = 0; count < 10; count++) await getButton(page, 'Add treatment').click();
  await expect(page.getByText('up to 10 treatments')).toBeVisible();
  await expect(getButton(page, 'Add treatment')).toHaveCount(0);
  await getButton(page, 'Discard draft').click();
  await getButton(page.getByRole('dialog'), 'Discard draft').click();
  await getButton(page, 'Write recommendation').click();
  await expect(getButton(page, 'Add treatment')).toBeVisible();
  await expect(getField(page, 'Product')).toHaveCount(0);
});

test('a draft stays with its plot through a restart, and is posted offline', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  await farmer.createPlot({ name: 'River terrace' });
  const phone = await openPhone({ account: technician });
  const { page } = phone;
  const doses = ['2,5', ' 2.5 ', ',5', '0,125'];
  await openFeed(page);
  await phone.setOnline(false);
  await fillRecommendation(page, doses[0]);
  for (const dose of doses.slice(1)) {
    await getButton(page, 'Add treatment').click();
    await getField(page, 'Product').last().fill('Sulfur');
    await getField(page, 'Dose').last().fill(dose);
    await page.getByRole('radio', { name: 'kg/ha' }).last().click();
  }
  await goBack(page);
  await goBack(page);
  await expect(page.getByText('Recommendation not finished')).toBeVisible();
  await openFeed(page, 'River terrace');
  await getButton(page, 'Write recommendation').click();
  await expect(getField(page, 'Diagnosis')).toHaveValue('');

  await phone.restartApp();
  await openFeed(page);
  await getButton(page, 'Write recommendation').click();
  for (const [index, dose] of doses.entries())
    await expect(getField(page, 'Dose').nth(index)).toHaveValue(dose);
  await getButton(page, 'Send to farmer').click();
  const card = getCard(page, 'Leaf blight');
  await expect(card).toContainText('The farmer does not have this yet');
  await expect(getButton(card, 'Withdraw')).toHaveCount(0);

  await getButton(card, 'Edit').click();
  await getField(page, 'Dose').first().fill('3');
  await getButton(page, 'Send to farmer').click();
  await expect(card).toContainText('3 L/ha');

  await test.step('after a request without a response, it can no longer be edited', async () => {
    const routePattern = '**/plots/*/recommendations';
    await page.route(routePattern, (route) => route.abort());
    await Promise.all([page.waitForRequest(routePattern), phone.setOnline(true)]);
    await phone.setOnline(false);
    await phone.restartApp();
    await openFeed(page);
    await expect(card).toContainText('Delivery is not confirmed yet');
    await expect(getButton(card, 'Edit')).toHaveCount(0);
    await page.unroute(routePattern);
  });

  await phone.setOnline(true);
  await expect(getButton(card, 'Withdraw')).toBeVisible();
  await expect(card).not.toContainText(/yet|Not sent/);
  const recommendations = await listRecommendations(farmer, plot.id);
  expect(recommendations.map(({ items }) => items.map(({ dose }) => dose))).toEqual([
    [3, 2.5, 0.5, 0.125],
  ]);
});
