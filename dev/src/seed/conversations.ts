import type { PlotInput } from '@plotside/contract';
import type { SeedConversation } from './seed-conversation';

type CreateConversation = (plot: PlotInput) => Promise<SeedConversation>;

export async function seedCooperativeFarmer(createConversation: CreateConversation): Promise<void> {
  const maize = await createConversation({
    name: 'North field',
    crop: 'Maize',
    variety: 'H614',
    areaHa: 1.5,
    lat: -0.4201,
    lng: 36.9476,
  });
  maize.setAge(380);
  await maize.sendText('farmer', 'Small caterpillars are eating the young leaves.');
  await maize.postRecommendation('Fall armyworm. Treat while the caterpillars are small.', {
    product: 'Bacillus thuringiensis',
    dose: 1,
    unit: 'kg/ha',
    waterVolumeLPerHa: 300,
  });
  maize.setAge(378);
  await maize.completeTreatment();
  maize.setAge(0.06);
  await maize.sendPhotos('blight', 2, 'Long brown spots on the lower leaves');
  await maize.postRecommendation('Leaf blight, early stage. Spray in the morning.', {
    product: 'Copper fungicide',
    dose: 2,
    unit: 'L/ha',
    waterVolumeLPerHa: 200,
    harvestIntervalDays: 14,
    reentryIntervalHours: 24,
    notes: 'Wear gloves and a mask',
  });
  await maize.sendText('advisor', 'Send me a new photo in one week.');

  const beans = await createConversation({ name: 'River terrace', crop: 'Beans', areaHa: 0.4 });
  beans.setAge(0.15);
  await beans.sendPhotos('rust', 1, 'Orange dots appeared after the rain. Is it serious?');

  const coffee = await createConversation({ name: 'Hill plot', crop: 'Coffee', areaHa: 2 });
  await seedResolvedCase(coffee);
}

export async function seedSecondFarmer(createConversation: CreateConversation): Promise<void> {
  const rice = await createConversation({ name: 'Lower paddy', crop: 'Rice', areaHa: 0.8 });
  rice.setAge(3);
  await rice.sendText('farmer', 'The leaf tips are turning yellow near the inlet.');
  await rice.sendText('advisor', 'Lower the water for three days, then send me a photo.');
}

export async function seedIndependentFarmer(createConversation: CreateConversation): Promise<void> {
  await seedResolvedCase(
    await createConversation({ name: 'Shade grove', crop: 'Coffee', areaHa: 0.6 }),
  );

  const tomatoes = await createConversation({ name: 'Home garden', crop: 'Tomato', areaHa: 0.1 });
  tomatoes.setAge(1);
  await tomatoes.sendText('farmer', 'The lowest leaves curl at midday. Should I water more?');
}

/** A report that was treated, followed up and closed. */
async function seedResolvedCase(coffee: SeedConversation): Promise<void> {
  coffee.setAge(30);
  await coffee.sendPhotos('rust', 3, 'Yellow powder under the leaves');
  await coffee.postRecommendation('Coffee leaf rust. Cover the underside of the leaves.', {
    product: 'Copper oxychloride',
    dose: 3,
    unit: 'g/L',
    waterVolumeLPerHa: 400,
  });
  coffee.setAge(28);
  await coffee.completeTreatment();
  coffee.setAge(9);
  await coffee.sendPhotos('healthy', 1, 'This is the new growth.');
  await coffee.sendText('advisor', 'The new leaves are clean. Well done.');
  await coffee.sendText('farmer', 'Thank you');
  await coffee.closePlot();
}
