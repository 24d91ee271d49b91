import { confirmAction } from './support/account';
import { goBack, openFeed } from './support/feed';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { getPlotCard } from './support/plots';

async function sendEmailInvite(page, address) {
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await getField(page, 'E-mail address').fill(address);
  await getButton(page, 'Send invite').click();
  await expect(page.getByText(address, { exact: true })).toBeVisible();
}

test('a technician sends, shares, revokes and repeats invites', async ({ server, openPhone }) => {
  const technician = await server.createAccount('technician');
  await technician.callRoute('createInvite', {
    body: { contact: 'late@example.com', language: 'es' },
  });
  await server.context.database
    .updateTable('invites')
    .set({ expiresAt: new Date(Date.now() - 60_000) })
    .execute();
  const { page } = await openPhone({ account: technician });
  await getButton(page, 'Invite a farmer').click();
  await getField(page, 'Phone number').fill('0712 345 678');
  await getButton(page, 'Send invite').click();
  await expect(page.getByText('+254 712 345678', { exact: true })).toBeVisible();
  const [{ code }] = (await technician.callRoute('listInvites')).invites;
  await expect.poll(() => server.otpSender.getLatestCode('+254712345678', 'invite')).toBe(code);

  const sharedTexts = [];
  page.once('dialog', (dialog) => {
    sharedTexts.push(dialog.message());
    return dialog.dismiss();
  });
  await getButton(page, 'Share').click();
  await expect.poll(() => sharedTexts.join()).toContain(`plotside://invite/${code}`);

  await confirmAction(page, 'Revoke');
  await expect(getButton(page, 'Share')).toBeHidden();
  await expect(
    server.anonymousClient.callRoute('checkInvite', { body: { code } }),
  ).rejects.toMatchObject({ code: 'inviteInvalid' });

  await getButton(page, 'Invite again').click();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Invite again')).toBeHidden();
  expect((await technician.callRoute('listInvites')).invites[0]).toMatchObject({
    status: 'pending',
    language: 'es',
  });
  await goBack(page);
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await expect(getButton(page, 'Members')).toBeHidden();
});

test('an admin invites a technician, and a farmer for another technician', async ({
  server,
  openPhone,
}) => {
  const admin = await server.createAccount('admin');
  const technician = await server.createAccount('technician', {
    cooperativeId: admin.cooperativeId,
  });
  const { page } = await openPhone({ account: admin });
  await getButton(page, 'Invites').click();
  await expect(page.getByRole('heading', { name: 'No invites yet' })).toBeVisible();
  await getButton(page, 'New invite').click();
  await page.getByRole('radio', { name: 'Technician' }).click();
  await sendEmailInvite(page, 'technician@example.com');

  await getButton(page, 'New invite').click();
  await getButton(page, 'Their technician: Demo Admin').click();
  await page.getByRole('button', { name: 'Demo Technician' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await sendEmailInvite(page, 'farmer@example.com');

  expect((await admin.callRoute('listInvites')).invites).toMatchObject([
    { contact: 'farmer@example.com', role: 'farmer', technicianId: technician.id },
    { contact: 'technician@example.com', role: 'technician' },
  ]);
  await expect
    .poll(
      () =>
        server.otpSender.messages.find(({ contact }) => contact.address === 'farmer@example.com')
          ?.text,
    )
    .toContain('invitación');
});

test('an admin reassigns a farmer, then removes their new technician', async ({
  server,
  openPhone,
}) => {
  const { technician, plot } = await server.createConversation();
  const { cooperativeId } = technician;
  const successor = await server.createAccount('technician', {
    cooperativeId,
    name: 'Second Technician',
  });
  const formerPhone = await openPhone({ account: technician });
  await openFeed(formerPhone.page);
  const { page } = await openPhone({
    account: await server.createAccount('admin', { cooperativeId }),
  });
  const dialog = page.getByRole('dialog');

  await getButton(page, 'Members').click();
  await getButton(page, 'Assign Demo Farmer').click();
  await dialog.getByRole('button', { name: 'Second Technician' }).click();
  await getButton(dialog, 'Assign').click();
  await expect(page.getByText('Technician: Second Technician')).toBeVisible();
  expect((await successor.callRoute('listPlots')).plots).toMatchObject([{ id: plot.id }]);
  await expect(formerPhone.page.getByText('This plot is no longer here')).toBeVisible();
  await goBack(formerPhone.page);
  await expect(formerPhone.page.getByRole('heading', { name: 'No plots yet' })).toBeVisible();

  await getButton(page, 'Remove Second Technician').click();
  await dialog.getByRole('button', { name: 'Demo Admin' }).click();
  await getButton(dialog, 'Remove technician').click();
  await expect(page.getByText('Technician: Demo Admin')).toBeVisible();
  await expect(page.getByText('Second Technician')).toBeHidden();
  await goBack(page);
  await expect(getPlotCard(page)).toBeVisible();
});
