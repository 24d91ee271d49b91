import { drawLeaf } from '@plotside/dev/seed/drawings';
import { fileNameClassifier } from '@plotside/dev/stand-ins/photo-classifier';
import { getMessageRow, openFeed } from './support/feed';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';

const UNSURE_DIAGNOSIS = {
  hint: null,
  candidates: [
    { condition: 'rust', confidence: 0.9 },
    { condition: 'striga_weed', confidence: 0.1 },
  ],
};

test.use({
  serverOverrides: {
    photoClassifier: {
      ...fileNameClassifier,
      diagnoseReport(embeddings, cropId) {
        const diagnosis = fileNameClassifier.diagnoseReport(embeddings, cropId);
        return diagnosis.hint ? diagnosis : UNSURE_DIAGNOSIS;
      },
    },
  },
});

test('only the advisor sees the AI suggestion, which fills the diagnosis on request', async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  const [{ page }, { page: farmerPage }] = await Promise.all([
    openPhone({ account: technician }),
    openPhone({ account: farmer }),
  ]);
  await Promise.all([openFeed(page), openFeed(farmerPage)]);

  async function sendPhoto(fileName, text) {
    const key = await farmer.uploadFile(await drawLeaf('blight'), fileName);
    await farmer.sendMessage({ plotId: plot.id, kind: 'photo', mediaKeys: [key], text });
    return getMessageRow(page, text).getByRole('group', { name: 'AI suggestion' });
  }

  const unsureCard = await sendPhoto('photo.jpg', 'First photo');
  await expect(unsureCard).toContainText(/Not sure.*Closest matches: Rust, Striga weed/);
  await expect(unsureCard).not.toContainText('%');
  const card = await sendPhoto('blight.jpg', 'Second photo');
  await expect(card).toContainText(
    /Leaf blight78%Gray leaf spot16%Rust4%It knows only some conditions/,
  );

  await getButton(page, 'Write recommendation').click();
  await expect(getField(page, 'Diagnosis')).toHaveValue('');
  await getField(page, 'Diagnosis').fill('Early stage.');
  await getButton(page, 'Use AI suggestion: Leaf blight').click();
  await expect(getField(page, 'Diagnosis')).toHaveValue('Leaf blight. Early stage.');
  await getButton(page, 'Send to farmer').click();

  await expect(getMessageRow(farmerPage, 'Leaf blight. Early stage.')).toBeVisible();
  await expect(getMessageRow(farmerPage, 'Second photo')).toBeVisible();
  await expect(farmerPage.getByText(/AI suggestion|Gray leaf spot|Not sure/)).toHaveCount(0);
});
