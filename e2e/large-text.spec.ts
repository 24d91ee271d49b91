import { openTab } from './support/account';
import { goBack, openFeed } from './support/feed';
import { expect, test } from './support/fixtures';
import { applyTextScale, findClippedText } from './support/layout';
import { getButton } from './support/locators';
import { getPlotCard } from './support/plots';
import { getCard, openTreatment, postRecommendation } from './support/treatments';

test("the farmer's main screens clip no text at 320 px and 200% text size", async ({
  server,
  openPhone,
}) => {
  const { farmer, technician, plot } = await server.createConversation();
  await postRecommendation(technician, plot.id, [{ waterVolumeLPerHa: 200 }]);
  const { page } = await openPhone({ account: farmer, viewport: { width: 320, height: 640 } });
  await applyTextScale(page, 2);
  async function expectNoClippedText(loadedContent) {
    await expect(loadedContent).toBeVisible();
    await expect.poll(() => findClippedText(page)).toEqual([]);
  }

  await expectNoClippedText(getPlotCard(page));
  await openFeed(page);
  await expectNoClippedText(getCard(page, 'Copper fungicide'));
  await openTreatment(page);
  await expectNoClippedText(getButton(page, 'Mark completed'));
  await goBack(page);
  await goBack(page);
  await openTab(page, 'Settings');
  await expectNoClippedText(getButton(page, 'Sign out'));
});
