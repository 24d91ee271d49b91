import { drawLeaf } from '@plotside/dev/seed/drawings';
import { confirmAction } from './support/account';
import {
  getDeliveryMark,
  getMessageRow,
  goBack,
  listRowTexts,
  openFeed,
  sendText,
} from './support/feed';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { getLoadedImage, sendPhotos, waitForMessages } from './support/photos';
import { fillRecommendation, getCard, openTreatment } from './support/treatments';
import { sendVoiceNote } from './support/voice';

async function addPlot(page, name, crop) {
  await getButton(page, 'Add plot').click();
  await getField(page, 'Plot name').fill(name);
  await getField(page, 'Crop').fill(crop);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Show what you see' })).toBeVisible();
}

async function sendLeafPhoto(page, caption) {
  await sendPhotos(page, [{ name: 'leaf.jpg', buffer: await drawLeaf('blight') }], caption);
}

test('a farmer reports a problem and completes its treatment, and it all survives restarts', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const technician = await server.createAccount('technician');
  const farmer = await server.createAccount('farmer', { advisor: technician });
  // Tall enough to render the whole conversation.
  const viewport = { width: 360, height: 1400 };
  const phones = [
    await openPhone({ account: farmer, viewport }),
    await openPhone({ account: technician, viewport }),
  ];
  const [farmerPage, technicianPage] = phones.map(({ page }) => page);

  await addPlot(farmerPage, 'North field', 'Maize');
  await sendText(farmerPage, 'Brown spots since Monday');
  await openFeed(technicianPage);
  await expect(getMessageRow(technicianPage, 'Brown spots since Monday')).toBeVisible();
  await sendLeafPhoto(farmerPage, 'A lower leaf');
  await expect(getLoadedImage(getMessageRow(technicianPage, 'A lower leaf'))).toBeVisible();
  await expect(getDeliveryMark(farmerPage, 'Seen')).toHaveCount(2);

  await fillRecommendation(technicianPage);
  await getButton(technicianPage, 'Send to farmer').click();
  await expect(getCard(farmerPage, 'Copper fungicide')).toContainText('2 L/ha');
  await openTreatment(farmerPage);
  await confirmAction(farmerPage, 'Mark completed');
  await expect(getMessageRow(technicianPage, 'Treatment completed')).toBeVisible();

  await getButton(technicianPage, 'Close plot').click();
  await getButton(technicianPage.getByRole('dialog'), 'Close plot').click();
  await expect(farmerPage.getByRole('status')).toContainText('Closed by your technician');
  await expect(getButton(technicianPage, 'Reopen')).toBeVisible();
  await sendText(farmerPage, 'The spots are back');
  await expect(getButton(technicianPage, 'Close plot')).toBeVisible();

  await server.restart();
  const expectedTexts = [
    'Brown spots since Monday',
    'A lower leaf',
    'Leaf blight, early stage',
    'Treatment completed',
    'Closed by you',
    'The spots are back',
  ];
  for (const { page, restartApp } of phones) {
    await restartApp();
    await openFeed(page);
    await expect
      .poll(() => listRowTexts(page))
      .toEqual(expectedTexts.map((text) => expect.stringContaining(text)));
    await expect(getCard(page, 'Copper fungicide')).toContainText('Completed');
    await expect(getLoadedImage(getMessageRow(page, 'A lower leaf'))).toBeVisible();
  }
  await sendText(technicianPage, 'I will visit tomorrow');
  await expect(getMessageRow(farmerPage, 'I will visit tomorrow')).toBeVisible();
  const [plot] = (await farmer.callRoute('listPlots')).plots;
  expect(plot).toMatchObject({
    status: 'open',
    lastMessage: { sequence: expectedTexts.length + 1 },
  });
});

test('a plot, a text, a photo and a voice note made in airplane mode arrive once and in order', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  await technician.sendText(plot.id, 'How is the maize?');
  const phone = await openPhone({ account: farmer, permissions: ['microphone'] });
  const { page } = phone;
  await openFeed(page);
  await expect(getMessageRow(page, 'How is the maize?')).toBeVisible();

  await phone.setOnline(false);
  await phone.restartApp();
  await openFeed(page);
  await expect(getMessageRow(page, 'How is the maize?')).toBeVisible();
  await goBack(page);
  await addPlot(page, 'River terrace', 'Beans');
  await sendText(page, 'The beans are yellow');
  await sendLeafPhoto(page, 'A lower leaf');
  await sendVoiceNote(page);
  await expect(getDeliveryMark(page, 'Waiting to send')).toHaveCount(3);

  await phone.restartApp();
  await openFeed(page, 'River terrace');
  await expect(getDeliveryMark(page, 'Waiting to send')).toHaveCount(3);
  await expect(getLoadedImage(getMessageRow(page, 'A lower leaf'))).toBeVisible();
  await phone.setOnline(true);
  await expect(getDeliveryMark(page, 'Sent')).toHaveCount(3);

  const { plots } = await technician.callRoute('listPlots');
  expect(plots.map(({ name }) => name).sort()).toEqual(['North field', 'River terrace']);
  const newPlot = plots.find(({ id }) => id !== plot.id);
  expect((await waitForMessages(technician, newPlot.id, 3)).map(({ kind }) => kind)).toEqual([
    'text',
    'photo',
    'voice',
  ]);
  await waitForMessages(technician, plot.id, 1);
});

test('a plot that the server refuses keeps its message, and Retry sends both', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone({ account: await server.createAccount('farmer') });
  const creation = new Promise((resolve) =>
    page.route('**/plots', (route) =>
      route.request().method() === 'POST' ? resolve(route) : route.continue(),
    ),
  );
  await addPlot(page, 'River terrace', 'Beans');
  await sendText(page, 'The beans are yellow');
  await (await creation).continue({ postData: {} });

  await page.getByRole('button', { name: 'This plot could not be saved' }).click();
  await expect(page.getByRole('dialog')).toContainText('This could not be accepted');
  await page.unroute('**/plots');
  await getButton(page.getByRole('dialog'), 'Retry').click();
  await expect(getDeliveryMark(getMessageRow(page, 'The beans are yellow'), 'Sent')).toBeVisible();
});
