import { drawLeaf } from '@plotside/dev/seed/drawings';
import { submitSignIn } from '@plotside/dev/testing/browser-sign-in';
import { confirmAction, openTab } from './support/account';
import { getMessageRow, goBack, openFeed } from './support/feed';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { sendPhotos } from './support/photos';
import { getPlotCard } from './support/plots';

test('toggles, name and language reach the server, which obeys them', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const { page, setOnline } = await openPhone({ account: farmer });
  const getProfile = () => farmer.callRoute('getProfile');
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Plot closed' }).click();
  await page.getByRole('button', { name: 'Change your name' }).click();
  await getField(page, 'Your name').fill('Renamed Farmer');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'Renamed Farmer' })).toBeVisible();

  await setOnline(false);
  await page.getByRole('switch', { name: 'Replies' }).click();
  await expect(page.getByRole('alert')).toContainText('This needs a signal');
  await expect(page.getByRole('switch', { name: 'Replies' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Plot closed' })).not.toBeChecked();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await setOnline(true);
  await expect.poll(getProfile).toMatchObject({
    name: 'Renamed Farmer',
    language: 'es',
    notificationSettings: { messages: true, treatments: true, plotClosed: false },
  });

  await technician.callRoute('closePlot', { params: { id: plot.id }, body: {} });
  await technician.sendText(plot.id, 'All clear');
  await expect
    .poll(() => server.pushGateway.notifications)
    .toMatchObject([{ event: 'newMessage', body: expect.stringContaining('Su técnico') }]);
});

test('signing out offline warns of unsent photos, and the next user gets nothing of the first', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const nextFarmer = await server.createAccount('farmer', { advisor: technician });
  const { database } = server.context;
  const listDevices = () => database.selectFrom('devices').select('userId').execute();
  const { page, setOnline } = await openPhone({ account: farmer });
  await expect.poll(listDevices).toEqual([{ userId: farmer.id }]);
  await openFeed(page);
  await setOnline(false);
  await sendPhotos(page, [{ name: 'leaf.jpg', buffer: await drawLeaf('blight') }]);
  await goBack(page);
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 item is not sent yet');
  await getButton(page, 'Delete and sign out').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

  await setOnline(true);
  await submitSignIn(page, server.otpSender, nextFarmer.contact);
  await expect(page.getByRole('heading', { name: 'Add your first plot' })).toBeVisible();
  await expect.poll(listDevices).toEqual([{ userId: nextFarmer.id }]);
  expect(await database.selectFrom('messages').select('id').execute()).toEqual([]);
  await technician.callRoute('closePlot', { params: { id: plot.id }, body: {} });
  await expect
    .poll(() => server.pushGateway.notifications)
    .toMatchObject([{ event: 'plotClosed', devices: [] }]);
});

test('deleting an account signs out and leaves the technician only their own text', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  await farmer.sendText(plot.id, 'Spots on the leaves');
  await technician.sendText(plot.id, 'Send a photo');
  const { page: advisorPage } = await openPhone({ account: technician });
  await expect(getPlotCard(advisorPage)).toBeVisible();
  const { page, setOnline } = await openPhone({ account: farmer });
  await openTab(page, 'Settings');
  await setOnline(false);
  await confirmAction(page, 'Delete account', 'Delete for good');
  await expect(page.getByRole('alert')).toContainText('This needs a signal');
  await setOnline(true);
  await getButton(page, 'Delete for good').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText('You were signed out')).toBeHidden();
  await expect(farmer.callRoute('getProfile')).rejects.toMatchObject({ code: 'unauthorized' });

  await expect(advisorPage.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
  await openFeed(advisorPage, 'Removed plot');
  await expect(getMessageRow(advisorPage, 'Send a photo')).toBeVisible();
  await expect(advisorPage.getByText(/Spots on the leaves|Demo Farmer|North field/)).toHaveCount(0);
});
