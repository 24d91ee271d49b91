import { confirmAction } from './support/account';
import { getComposer, getMessageRow, goBack, openFeed, sendText } from './support/feed';
import { expect, test } from './support/fixtures';
import { getButton, getField, getScreenText } from './support/locators';
import { getCard, getRelativeDate, openTreatment, postRecommendation } from './support/treatments';

function formatDayAndMonth(date) {
  return new Date(date).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
}

test("amounts use the recommendation's area and a remembered tank size", async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const items = [
    { waterVolumeLPerHa: 200 },
    { product: 'Neem oil', dose: 2.5, unit: 'mL/L' },
    { product: 'Sulfur' },
  ];
  await postRecommendation(technician, plot.id, items, { treatedAreaHa: 0.5 });
  await farmer.callRoute('updatePlot', { params: { id: plot.id }, body: { areaHa: 9 } });
  const phone = await openPhone({ account: farmer });
  const { page } = phone;
  const getRow = (name) => page.getByRole('group', { name });
  const tankField = getField(page, 'Sprayer tank size (L)');
  await openFeed(page);

  await openTreatment(page);
  await expect(getRow('For the 0.5 ha to treat, 1 L, 2 L/ha × 0.5 ha')).toBeVisible();
  await expect(tankField).toHaveValue('');
  await expect(getRow(/tank|harvest|Stay out/)).toHaveCount(0);
  await tankField.fill('16');
  await expect(getRow('Last tank, partly filled, 40 mL in 4 L of water')).toBeVisible();
  await tankField.fill('1.000');
  await expect(page.getByText('Do you mean 1 or 1000?')).toBeVisible();
  await expect(getRow('tank')).toHaveCount(0);
  await tankField.fill('20');
  await expect(getRow('1 L, in 5 tanks')).toBeVisible();
  await expect(getRow('Per full tank, 200 mL in 20 L of water')).toBeVisible();
  await expect(getButton(page, 'Mark completed')).toBeInViewport({ ratio: 1 });

  await goBack(page);
  await openTreatment(page, 'Sulfur');
  await expect(page.getByText('No water volume was given')).toBeVisible();
  await expect(getRow('tank')).toHaveCount(0);
  await getButton(page, 'Mark completed').click();
  await getField(page, 'Note (optional)').fill('How much');
  await getButton(page, 'Close').click();
  await getButton(page, 'Ask about this').click();
  await expect(getComposer(page)).toHaveValue('How much');
  await sendText(page, 'How much water?');
  await expect(getMessageRow(page, 'How much water?')).toContainText(/Sulfur.*2\sL\/ha/);

  await phone.restartApp();
  await openFeed(page);
  await openTreatment(page, 'Neem oil');
  await expect(getRow('Per full tank, 50 mL in 20 L of water')).toBeVisible();
  await expect(getRow(/^For /)).toHaveCount(0);
});

test('the strip follows the open treatments and the running intervals', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const [applicationDate, harvestDate] = [getRelativeDate(-1), getRelativeDate(13)];
  await postRecommendation(technician, plot.id, [
    { product: 'Sulfur', timingStart: getRelativeDate(5) },
    { product: 'Neem oil', timingStart: getRelativeDate(-2), timingEnd: getRelativeDate(2) },
    { timingEnd: getRelativeDate(-2), harvestIntervalDays: 14, reentryIntervalHours: 72 },
  ]);
  const { page } = await openPhone({ account: farmer });
  await openFeed(page);
  await expect(getCard(page, 'Sulfur').getByRole('button')).toContainText([
    'Planned',
    'Due',
    'Overdue',
  ]);
  await expect(page.getByText('Do not harvest')).toHaveCount(0);

  await page.getByRole('button', { name: 'Copper fungicide · overdue' }).click();
  const dateField = page.getByRole('button', { name: 'Application date: Today' });
  const calendar = page.getByRole('dialog', { name: 'Application date' });
  await getButton(page, 'Mark completed').click();
  await dateField.click();
  await getButton(calendar, 'Next month').click();
  await expect(calendar.getByRole('button', { name: /^15 / })).toBeDisabled();
  await getButton(calendar, 'Previous month').click();
  if (applicationDate.slice(0, 7) !== getRelativeDate(0).slice(0, 7))
    await getButton(calendar, 'Previous month').click();
  await calendar
    .getByRole('button', { name: new RegExp(`^${formatDayAndMonth(applicationDate)}`) })
    .click();
  await expect(page.getByText('Earlier than planned')).toHaveCount(0);
  await getField(page, 'Note (optional)').fill('Sprayed at dawn');
  await getButton(page.getByRole('dialog'), 'Mark completed').click();

  const eventRow = getMessageRow(page, 'Treatment completed');
  await expect(eventRow).toContainText(`applied ${formatDayAndMonth(applicationDate)}`);
  await expect(eventRow).toContainText('Sprayed at dawn');
  await expect(page.getByRole('button', { name: 'Neem oil · due now' })).toBeVisible();
  await expect(
    getScreenText(page, `Do not harvest before ${formatDayAndMonth(harvestDate)}`),
  ).toBeVisible();
  await expect(getScreenText(page, 'Stay out for 72 hours after applying')).toBeVisible();
  await openTreatment(page);
  await expect(page.getByRole('group', { name: "Farmer's note, Sprayed at dawn" })).toBeVisible();
  await expect(getButton(page, 'Mark completed')).toHaveCount(0);
});

test('a refused completion shows as failed, keeps the harvest warning and can be repeated', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  await postRecommendation(technician, plot.id, [{ harvestIntervalDays: 14 }]);
  const { page } = await openPhone({ account: farmer });
  // The first request carries the date of a phone whose clock is a week ahead.
  await page.route(
    '**/treatments/*/complete',
    (route) =>
      route.continue({
        postData: { ...route.request().postDataJSON(), completedAt: getRelativeDate(7) },
      }),
    { times: 1 },
  );
  await openFeed(page);
  await openTreatment(page);
  await getButton(page, 'Mark completed').click();
  await getField(page, 'Note (optional)').fill('Sprayed at dawn');
  await getButton(page.getByRole('dialog'), 'Mark completed').click();

  await expect(getMessageRow(page, 'The completion could not be sent')).toContainText(
    'cannot be in the future',
  );
  await expect(getCard(page, 'Planned')).toBeVisible();
  await expect(getScreenText(page, 'Do not harvest before')).toBeVisible();
  await openTreatment(page);
  await expect(page.getByRole('alert')).toContainText('The completion could not be sent');
  await confirmAction(page, 'Mark completed');
  await expect(getMessageRow(page, 'Treatment completed')).toContainText('Sprayed at dawn');
  await expect(page.getByRole('listitem')).toHaveCount(2);
});
