import { getCalendarDate } from '@plotside/contract';
import { getMessageRow, openFeed } from './support/feed';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { getCard, openTreatment } from './support/treatments';

const UTC_MINUS_11 = 'Pacific/Pago_Pago';
const UTC_PLUS_14 = 'Pacific/Kiritimati';
/** The app's clock offset comes from the HTTP Date header, which omits fractions of a second. */
const CLOCK_TOLERANCE_MS = 5000;

/** Each text in English, Spanish and Portuguese. */
const TEXTS = {
  write: ['Write recommendation', 'Escribir recomendación', 'Escrever recomendação'],
  diagnosis: ['Diagnosis', 'Diagnóstico', 'Diagnóstico'],
  add: ['Add treatment', 'Agregar tratamiento', 'Adicionar tratamento'],
  product: ['Product', 'Producto', 'Produto'],
  dose: ['Dose', 'Dosis', 'Dose'],
  from: [/^From:/, /^Desde:/, /^De:/],
  to: [/^To:/, /^Hasta:/, /^Até:/],
  nextMonth: ['Next month', 'Mes siguiente', 'Próximo mês'],
  send: ['Send to farmer', 'Enviar al agricultor', 'Enviar ao agricultor'],
  zeroDose: [
    'Dose must be above 0',
    'La dosis debe ser mayor que 0',
    'A dose deve ser maior que 0',
  ],
  june: ['June', 'de junio', 'de junho'],
  planned: ['Planned', 'Planificado', 'Planejado'],
  total: [
    'For this plot, 3 L, 2 L/ha × 1.5 ha',
    'Para esta parcela, 3 L, 2 L/ha × 1,5 ha',
    'Para este talhão, 3 L, 2 L/ha × 1,5 ha',
  ],
  early: ['Earlier than planned', 'Antes de lo planificado', 'Antes do planejado'],
  complete: ['Mark completed', 'Marcar como completado', 'Marcar como concluído'],
  completed: ['Completed', 'Completado', 'Concluído'],
  event: ['Treatment completed', 'Tratamiento completado', 'Tratamento concluído'],
};

/** Chooses 10–15 of the first June after the current month, and returns its year. */
async function chooseJuneWindow(page, texts) {
  const monthHeading = page.getByRole('dialog').getByRole('heading', { name: /\d{4}/ });
  const chooseDay = (day) =>
    page
      .getByRole('dialog')
      .getByRole('button', { name: `${day} ${texts.june}` })
      .click();
  await page.getByRole('button', { name: texts.from }).click();
  let month = await monthHeading.innerText();
  do {
    await getButton(page, texts.nextMonth).click();
    await expect(monthHeading).not.toHaveText(month);
    month = await monthHeading.innerText();
  } while (!/^jun/i.test(month));
  await chooseDay(10);
  await page.getByRole('button', { name: texts.to }).click();
  await chooseDay(15);
  return month.slice(-4);
}

for (const [languageIndex, language] of ['en', 'es', 'pt'].entries()) {
  const texts = Object.fromEntries(
    Object.entries(TEXTS).map(([key, values]) => [key, values[languageIndex]]),
  );

  for (const [technicianZone, farmerZone] of [
    [UTC_MINUS_11, UTC_PLUS_14],
    [UTC_PLUS_14, UTC_MINUS_11],
  ]) {
    test(`a plan written in ${technicianZone} is read and completed in ${farmerZone} (${language})`, async ({
      server,
      openPhone,
    }) => {
      const { farmer, technician, plot } = await server.createConversation(
        { language },
        { language },
      );
      const [{ page: technicianPage }, { page: farmerPage }] = await Promise.all([
        openPhone({ account: technician, language, timezoneId: technicianZone }),
        openPhone({ account: farmer, language, timezoneId: farmerZone }),
      ]);
      const listMessages = async () =>
        (await farmer.callRoute('listMessages', { params: { id: plot.id } })).messages;
      await Promise.all([openFeed(technicianPage), openFeed(farmerPage)]);

      await getButton(technicianPage, texts.write).click();
      await getField(technicianPage, texts.diagnosis).fill('Leaf blight');
      await getButton(technicianPage, texts.add).click();
      await getField(technicianPage, texts.product).fill('Copper fungicide');
      await technicianPage.getByRole('radio', { name: 'L/ha' }).click();
      const year = await chooseJuneWindow(technicianPage, texts);

      await test.step('a dose of 0 is refused and nothing posts', async () => {
        await getField(technicianPage, texts.dose).fill('0');
        await getButton(technicianPage, texts.send).click();
        await expect(technicianPage.getByText(texts.zeroDose, { exact: true })).toBeVisible();
        expect(await listMessages()).toEqual([]);
      });

      await test.step("the farmer's card shows the product, the dose and the window", async () => {
        await getField(technicianPage, texts.dose).fill('2');
        await getButton(technicianPage, texts.send).click();
        for (const text of ['Copper fungicide', '2 L/ha', `10–15 ${texts.june}`, texts.planned])
          await expect(getCard(farmerPage, 'Leaf blight')).toContainText(text);
      });

      await test.step('a double tap on the completion button posts one card to both sides', async () => {
        const dateBefore = getCalendarDate(new Date(Date.now() - CLOCK_TOLERANCE_MS), farmerZone);
        await openTreatment(farmerPage);
        await expect(farmerPage.getByRole('group', { name: texts.total })).toBeVisible();
        await getButton(farmerPage, texts.complete).click();
        await expect(farmerPage.getByText(texts.early)).toBeInViewport({ ratio: 1 });
        await getButton(farmerPage.getByRole('dialog'), texts.complete).evaluate((button) => {
          button.click();
          button.click();
        });
        for (const page of [farmerPage, technicianPage]) {
          await expect(getMessageRow(page, texts.event)).toContainText('Copper fungicide · 2 L/ha');
          await expect(getCard(page, 'Leaf blight')).toContainText(texts.completed);
        }

        const messages = await listMessages();
        const [item] = messages[0].recommendation.items;
        expect(messages.map(({ kind }) => kind)).toEqual(['recommendation', 'treatmentUpdate']);
        expect(item).toMatchObject({
          status: 'completed',
          timingStart: `${year}-06-10`,
          timingEnd: `${year}-06-15`,
        });
        expect([dateBefore, getCalendarDate(new Date(), farmerZone)]).toContain(item.completedAt);
        const dateText = new Date(item.completedAt).toLocaleDateString(
          language === 'en' ? 'en-GB' : language,
          {
            day: 'numeric',
            month: 'long',
            timeZone: 'UTC',
          },
        );
        await expect(getMessageRow(technicianPage, texts.event)).toContainText(dateText);
      });
    });
  }
}
