import { confirmAction } from './support/account';
import { getComposer, goBack, sendText } from './support/feed';
import { expect, test } from './support/fixtures';
import { getPlotCard, listRowTitles, openPlotDetails, startNewPlot } from './support/plots';
import { doubleTap } from './support/touch';
import { getButton, getField } from './support/locators';

async function listPlots(farmer) {
  return (await farmer.callRoute('listPlots')).plots;
}

test('a saved plot is open with an empty feed, and can be edited and deleted', async ({
  server,
  openPhone,
}) => {
  const farmer = await server.createAccount('farmer');
  const phone = await openPhone({ account: farmer, hasTouch: true });
  const { page } = phone;
  await getButton(page, 'Add plot').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(['Enter a name', 'Enter the crop']);
  await page.getByRole('alert').first().scrollIntoViewIfNeeded();
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
  await getField(page, 'Plot name').fill('North field');
  await getField(page, 'Crop').fill('corn');
  await getButton(page, 'Maize').click();
  await confirmAction(page, 'Back', 'Keep editing');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Show what you see' })).toBeVisible();
  await goBack(page);
  await expect(page.getByRole('heading', { name: 'My plots' })).toBeVisible();
  await expect(getPlotCard(page)).toContainText(/Maize.*Open/);

  await openPlotDetails(page);
  await getButton(page, 'Edit plot').click();
  await getField(page, 'Variety (optional)').fill(' H614 ');
  const [{ id: plotId }] = await listPlots(farmer);
  await phone.tapNotification(plotId);
  await getButton(page, 'Keep editing').click();
  await page.getByLabel('Area in hectares').fill('1,500');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Do you mean 1.5 or 1500?');
  await page.getByLabel('Area in hectares').fill('1,5');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Show what you see' })).toBeVisible();
  expect(await listPlots(farmer)).toMatchObject([
    { cropId: 'maize', variety: 'H614', areaHa: 1.5, lat: null },
  ]);
  await goBack(page);
  await expect(page.getByRole('heading', { name: 'My plots' })).toBeVisible();

  await startNewPlot(page, 'Hill field');
  await phone.tapNotification(plotId);
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'North field' })).toBeVisible();
  await goBack(page);
  await openPlotDetails(page);
  // The second tap hits the feed's Back button, which must ignore it.
  await doubleTap(getButton(page, 'Back'), page.getByRole('heading', { name: 'North field' }));
  await page.getByRole('heading', { name: 'North field' }).click();
  await confirmAction(page, 'Delete plot');
  await expect(page.getByRole('heading', { name: 'Add your first plot' })).toBeVisible();
  expect(await listPlots(farmer)).toEqual([]);
});

test('a plot with messages is archived, and comes back by Restore or by a reply', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  await farmer.sendText(plot.id, 'Harvest is done');
  const { page } = await openPhone({ account: farmer });
  await openPlotDetails(page);
  await expect(getButton(page, 'Delete plot')).toBeHidden();
  await confirmAction(page, 'Archive plot');
  await expect(page.getByRole('heading', { name: 'All your plots are archived' })).toBeVisible();
  await getButton(page, 'Archived (1)').click();
  await getButton(page, 'Restore').click();
  await expect(page.getByRole('heading', { name: 'No archived plots' })).toBeVisible();
  await goBack(page);

  await openPlotDetails(page);
  await confirmAction(page, 'Archive plot');
  await expect(getButton(page, 'Archived (1)')).toBeVisible();
  await technician.sendText(plot.id, 'Clear the stalks');
  await expect(getPlotCard(page)).toContainText('Clear the stalks');
});

test('the list puts unread plots first and marks drafts, unsent and failed messages', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  await technician.sendText(plot.id, 'How are the leaves?');
  const hillPlot = await farmer.createPlot({ name: 'Hill field' });
  const { page, setOnline } = await openPhone({ account: farmer });
  await expect(getPlotCard(page).getByRole('img', { name: '1 unread message' })).toBeVisible();

  await setOnline(false);
  await getPlotCard(page, 'Hill field').click();
  await sendText(page, 'Ants everywhere');
  await goBack(page);
  await startNewPlot(page, 'River field');
  await getButton(page, 'Save').click();
  await sendText(page, 'Yellow leaves');
  await goBack(page);
  await expect(page.getByRole('img', { name: 'Not sent yet' })).toHaveCount(2);
  await expect
    .poll(() => listRowTitles(getPlotCard(page, 'field')))
    .toEqual(['North field', 'River field', 'Hill field']);

  await farmer.callRoute('deletePlot', { params: { id: hillPlot.id } });
  await setOnline(true);
  await expect(getPlotCard(page, 'Hill field')).toContainText('Not sent. Tap to fix it.');
  await expect(page.getByRole('img', { name: 'Not sent yet' })).toHaveCount(0);
  await expect(getPlotCard(page, 'River field')).toContainText('Yellow leaves');

  await getPlotCard(page, 'River field').click();
  await getComposer(page).fill('And the roots');
  await goBack(page);
  await expect(getPlotCard(page, 'River field')).toContainText('Draft: message');
});

test('the pin comes from one location reading and is moved on the map', async ({
  server,
  openPhone,
}) => {
  const farmer = await server.createAccount('farmer');
  const { page } = await openPhone({
    account: farmer,
    permissions: ['geolocation'],
    geolocation: { latitude: -1.2863891, longitude: 36.821 },
  });
  await startNewPlot(page);
  await getButton(page, 'Use my location').click();
  await expect(getField(page, 'Latitude')).toHaveValue('-1.286389');
  await expect(getField(page, 'Longitude')).toHaveValue('36.821');

  await getButton(page, 'Pick on map').click();
  await page.getByLabel('Map for placing the pin').click({ position: { x: 20, y: 20 } });
  await getButton(page, 'Use this pin').click();
  await expect(getField(page, 'Longitude')).toHaveValue(/^36\.81/);
  const lng = Number(await getField(page, 'Longitude').inputValue());
  await getButton(page, 'Save').click();
  await expect.poll(() => listPlots(farmer)).toMatchObject([{ lat: expect.closeTo(-1.28), lng }]);
});

test('with location denied, the coordinates are typed', async ({ server, openPhone }) => {
  const farmer = await server.createAccount('farmer');
  const { page } = await openPhone({ account: farmer, permissions: [] });
  await startNewPlot(page);
  await getButton(page, 'Use my location').click();
  await expect(page.getByRole('dialog')).toContainText('reads your location once');
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();

  await getField(page, 'Latitude').pressSequentially('-1,286');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Fill in this field');
  await getField(page, 'Longitude').fill('36.821');
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: 'North field' }).click();
  await expect(page.getByRole('group', { name: 'Location, -1.286, 36.821' })).toBeVisible();
  await expect.poll(() => listPlots(farmer)).toMatchObject([{ lat: -1.286, lng: 36.821 }]);
});
