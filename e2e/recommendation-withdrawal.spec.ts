import { randomUUID } from 'node:crypto';
import { confirmAction } from './support/account';
import { getMessageRow, goBack, openFeed } from './support/feed';
import { expect, test } from './support/fixtures';
import { getButton, getField, getScreenText } from './support/locators';
import {
  getCard,
  getRelativeDate,
  openTreatment,
  postRecommendation,
  withdrawRecommendation,
} from './support/treatments';

async function submitWithdrawal(page, reason) {
  await getButton(page, 'Withdraw').click();
  await getButton(page, 'Withdraw recommendation').click();
  await expect(page.getByRole('alert')).toHaveText('Enter the reason');
  await getField(page, 'Reason').fill(reason);
  await getButton(page, 'Withdraw recommendation').click();
}

test('a correction strikes the old card through and warns that it was applied', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const { items } = await postRecommendation(technician, plot.id, [
    { dose: 20, waterVolumeLPerHa: 200 },
    { product: 'Neem oil' },
  ]);
  await farmer.callRoute('completeTreatment', {
    params: { id: items[1].id },
    body: { clientId: randomUUID(), completedAt: getRelativeDate(-1) },
  });
  const [{ page: technicianPage }, { page }] = await Promise.all([
    openPhone({ account: technician }),
    openPhone({ account: farmer }),
  ]);

  await openFeed(technicianPage);
  await getButton(technicianPage, 'Correct').click();
  await expect(technicianPage.getByText('Already applied: Neem oil')).toBeVisible();
  await expect(getField(technicianPage, 'Water volume (L/ha)')).toHaveValue('200');
  await getField(technicianPage, 'What changed (optional)').fill('The dose was ten times too high');
  await getField(technicianPage, 'Dose').first().fill('2');
  await goBack(technicianPage);
  await getButton(technicianPage, 'Continue correction').click();
  await getButton(technicianPage, 'Water and waiting times').click();
  await getField(technicianPage, 'Days to wait before harvest').last().fill('30');
  await getButton(technicianPage, 'Send correction').click();
  await expect(getMessageRow(technicianPage, 'Recommendation corrected')).toBeVisible();
  await goBack(technicianPage);
  await expect(technicianPage.getByText('Correction not seen')).toBeVisible();

  await openFeed(page);
  const oldCard = getCard(page, 'Replaced. Do not follow it.');
  await expect(oldCard).toContainText('Reason: The dose was ten times too high');
  await expect(oldCard.getByText('20 L/ha', { exact: true })).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await expect(
    page.getByRole('button', { name: 'corrected · ask before applying again' }),
  ).toBeVisible();

  await openTreatment(page, '20 L/ha');
  await expect(page.getByRole('alert')).toContainText('Replaced. Do not follow it.');
  await expect(page.getByText(/For this plot|Water in total|tank/)).toHaveCount(0);
  await expect(getButton(page, 'Mark completed')).toHaveCount(0);
  await getButton(page, 'See the correction').click();
  const newCard = getCard(page, 'New, corrected recommendation');
  await expect(newCard).toBeInViewport();
  await expect(newCard).toContainText('The earlier recommendation was already applied');
  await expect(newCard).toContainText('Wait 30 days before harvest');
  await expect(getScreenText(page, 'Do not harvest before')).toBeVisible();
  await expect(newCard.getByRole('button', { name: 'Copper fungicide 2 L/ha' })).toBeVisible();
  await expect(technicianPage.getByText('Correction not seen')).toHaveCount(0);
});

test('a withdrawal reaches a farmer who has the amounts on screen', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const { id } = await postRecommendation(technician, plot.id);
  const { page } = await openPhone({ account: farmer });
  await openFeed(page);
  await expect(getCard(page, 'Copper fungicide').getByRole('button')).toHaveCount(1);
  await openTreatment(page);
  await expect(page.getByText('For this plot')).toBeVisible();

  await withdrawRecommendation(technician, id);
  await expect(page.getByRole('alert')).toContainText(
    /Withdrawn\. Do not follow it\..*Rain is coming/,
  );
  await expect(page.getByText('For this plot')).toHaveCount(0);
  await expect(getButton(page, 'Mark completed')).toHaveCount(0);
  await goBack(page);
  await expect(getButton(page, 'Copper fungicide · withdrawn, do not apply')).toBeVisible();
  await expect(getMessageRow(page, 'Recommendation withdrawn')).toContainText(
    'Do not apply: Copper fungicide',
  );
});

for (const firstSide of ['technician', 'farmer']) {
  test(`an offline completion and a withdrawal both stand when the ${firstSide} connects first`, async ({
    server,
    openPhone,
  }) => {
    const { farmer, technician, plot } = await server.createConversation();
    await postRecommendation(technician, plot.id, [{ harvestIntervalDays: 14 }]);
    const phones = await Promise.all([
      openPhone({ account: technician }),
      openPhone({ account: farmer }),
    ]);
    const [{ page: technicianPage }, { page: farmerPage }] = phones;
    for (const phone of phones) {
      await openFeed(phone.page);
      await expect(getCard(phone.page, 'Planned')).toBeVisible();
      await phone.setOnline(false);
    }

    await openTreatment(farmerPage);
    await confirmAction(farmerPage, 'Mark completed');
    await expect(getMessageRow(farmerPage, 'Completed, not sent yet')).toBeVisible();
    await expect(getScreenText(farmerPage, 'Do not harvest before')).toBeVisible();
    await submitWithdrawal(technicianPage, 'Wrong product');
    await expect(getCard(technicianPage, 'Withdrawal not sent yet')).toContainText(
      'The farmer still sees this recommendation as valid.',
    );

    for (const phone of firstSide === 'technician' ? phones : phones.toReversed()) {
      await phone.setOnline(true);
      await expect(getScreenText(phone.page, 'not sent yet')).toHaveCount(0);
    }
    for (const { page } of phones) {
      await expect(getCard(page, 'Withdrawn. Do not follow it.')).toContainText(
        'Applied, though withdrawn',
      );
      await expect(getMessageRow(page, 'Treatment completed')).toContainText(
        'Applied, though withdrawn',
      );
      await expect(getMessageRow(page, 'Recommendation withdrawn')).toContainText(
        /Already applied: Copper fungicide.*Reason: Wrong product/,
      );
      await expect(getScreenText(page, 'Do not harvest before')).toBeVisible();
    }
  });
}

test('a correction that the server refuses shows as failed and can be sent as a new recommendation', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const { id } = await postRecommendation(technician, plot.id);
  const phone = await openPhone({ account: technician });
  const { page } = phone;
  await openFeed(page);
  await getButton(page, 'Write recommendation').click();
  await getField(page, 'Diagnosis').fill('Another draft');
  await goBack(page);
  await getButton(page, 'Correct').click();
  await phone.setOnline(false);
  await getField(page, 'Dose').fill('1');
  await getButton(page, 'Send correction').click();
  await expect(getCard(page, '2 L/ha')).toContainText('Correction not sent yet');

  await withdrawRecommendation(technician, id);
  await phone.setOnline(true);
  const failedRow = getMessageRow(page, 'This recommendation was already withdrawn');
  await expect(failedRow).toContainText('The farmer does not have this yet');
  await getButton(failedRow, 'Edit').click();
  await expect(page.getByText('This will be sent as a new recommendation')).toBeVisible();
  await getButton(page, 'Send to farmer').click();
  await expect(getButton(getCard(page, '1 L/ha'), 'Correct')).toBeVisible();
  const { messages } = await farmer.callRoute('listMessages', { params: { id: plot.id } });
  expect(messages.at(-1).recommendation).toMatchObject({
    replacedRecommendationId: null,
    items: [{ dose: 1 }],
  });
  await getButton(page, 'Write recommendation').click();
  await expect(getField(page, 'Diagnosis')).toHaveValue('Another draft');
});
