import '@shopify/flash-list/jestSetup';
import { act, configure, fireEventAsync, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Linking, View } from 'react-native';
import { closeApp, platform, renderApp } from './render-app';
import { screenGroups } from '@/app/screens';
import { sendText } from '@/store/messages';
import { addDraftPhoto } from '@/store/photos';
import { invite, photoMessage, plotId, recommendation, users } from './fixtures';
import { listUnsupportedClasses, registerNativeStyles } from './native-styles';
import { findLayoutDifferences } from './yoga-layout';

const INVITE_TEXT = 'Demo Technician invites you to Demo Cooperative';
const FEED_TEXTS = [
  'Spots on the lower leaves',
  'Withdrawn. Do not follow it.',
  'Leaf blight',
  'Do not apply: Sulfur',
  '0:24',
  'Treatment completed',
  'This message was deleted',
  /^Closed by/,
  /^Reopened by/,
  'https://example.org/blight',
];

async function addPhoto(store) {
  const file = new File(Paths.cache, 'leaf.webp');
  file.write('pixels');
  const photo = {
    uri: file.uri,
    width: 1600,
    height: 1200,
    fileName: file.name,
    mimeType: 'image/webp',
  };
  await store.dispatch(addDraftPhoto({ ...photo, plotId })).unwrap();
}

/** Each `overlay` is the label of a button and a text of the sheet or dialog that it opens. */
const rows = [
  { name: 'Language', group: 'signedOut', texts: ['Choose your language', 'Português'] },
  {
    name: 'SignIn',
    group: 'signedOut',
    texts: ['Kenya (+254)'],
    overlay: [/^Country/, 'Albania (+355)'],
  },
  {
    name: 'VerifyCode',
    group: 'signedOut',
    params: { contact: '+254712345678' },
    texts: ['Enter the code', '+254 712 345678'],
  },
  { name: 'Invite', group: 'signedOut', params: { code: invite.code }, texts: [INVITE_TEXT] },
  { name: 'Privacy', group: 'signedOut', texts: ['Deleting your data'] },
  { name: 'ProfileSetup', group: 'profileSetup', texts: ['Your profile'] },
  { name: 'Plots', group: 'farmer', texts: ['My plots', 'North field', 'Maize · 0.5 ha'] },
  { name: 'ArchivedPlots', group: 'farmer', texts: ['River strip'] },
  {
    name: 'PlotForm',
    group: 'farmer',
    params: { plotId },
    texts: ['Latitude'],
    overlay: [/map/, /^Use this/],
  },
  {
    name: 'PlotDetails',
    group: 'farmer',
    params: { plotId },
    texts: ['H614', '-1.286, 36.821'],
    overlay: [/^Archive/, /^Archive North field/],
  },
  {
    name: 'Feed',
    group: 'farmer',
    params: { plotId },
    texts: [...FEED_TEXTS, "This doesn't look like your crop, please retake"],
    overlay: [/^Add .*photo/, 'Gallery'],
  },
  {
    name: 'Feed',
    group: 'technician',
    params: { plotId },
    texts: [...FEED_TEXTS, 'Anthracnose'],
    overlay: ['Close plot', 'Close this plot?'],
  },
  {
    name: 'History',
    group: 'farmer',
    params: { plotId },
    texts: ['Voice note · 0:24'],
    overlay: [/^Season/, '2026'],
  },
  {
    name: 'History',
    group: 'farmer',
    params: { plotId, tab: 'treatments' },
    texts: ['Neem oil', 'Completed'],
  },
  {
    name: 'PhotoReview',
    group: 'farmer',
    params: { plotId },
    prepareStore: addPhoto,
    texts: ['1 of 5'],
  },
  {
    name: 'PhotoViewer',
    group: 'farmer',
    params: { plotId, messageId: photoMessage.id, index: 1 },
    texts: ['Photo 2 of 2'],
  },
  {
    name: 'Treatment',
    group: 'farmer',
    params: { plotId, treatmentId: recommendation.items[0].id },
    texts: ['Copper fungicide', '1 L', 'Mark completed'],
    overlay: ['Mark completed', 'Application date'],
  },
  {
    name: 'Settings',
    group: 'farmer',
    texts: ['Farmer · Demo Cooperative'],
    overlay: [/Sign out/, 'Cancel'],
  },
  { name: 'Inbox', group: 'technician', texts: ['Demo Farmer', 'North field'] },
  {
    name: 'Invites',
    group: 'technician',
    texts: ['4KQ7 MPXC'],
    overlay: ['Revoke', 'Revoke this invite?'],
  },
  { name: 'InviteForm', group: 'admin', texts: ['Their technician', 'Demo Admin'] },
  {
    name: 'WriteRecommendation',
    group: 'technician',
    params: { plotId, replacedRecommendationId: recommendation.id },
    texts: ['Treatment 2', 'Already applied: Neem oil'],
  },
  {
    name: 'WithdrawRecommendation',
    group: 'technician',
    params: { plotId, recommendationId: recommendation.id },
    texts: ['Leaf blight', 'Withdraw recommendation'],
  },
  {
    name: 'Members',
    group: 'admin',
    texts: ['Technician: Demo Technician'],
    overlay: ['Assign Demo Farmer', 'Technician for Demo Farmer'],
  },
];

configure({ asyncUtilTimeout: 60_000 });

let consoleMessages;

beforeEach(async () => {
  consoleMessages = [];
  for (const level of ['error', 'warn'])
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(args.join(' ')));
  await registerNativeStyles();
});

afterEach(async () => {
  await closeApp();
  // Synchronization updates the store on its own timers, which only a test environment warns about.
  expect(consoleMessages.filter((text) => !text.includes('not wrapped in act'))).toEqual([]);
});

test('every screen has a row', () => {
  const screenNames = Object.values(screenGroups).flatMap(Object.keys);
  expect(new Set(rows.map(({ name }) => name))).toEqual(new Set(screenNames));
});

test('the layout check reports a growing child of a content-sized row', async () => {
  render(
    <View className="flex-row self-start p-4">
      <View className="size-10 grow" />
    </View>,
  );
  expect(await findLayoutDifferences(screen.toJSON())).toEqual(['"" has width 328, not 40']);
});

test.each(rows)(
  '$name renders for $group, with the layout that a browser gives it',
  async (row) => {
    const { store, openScreen } = await renderApp(users[row.group]);
    await act(async () => row.prepareStore?.(store));
    await openScreen(row.name, row.params);
    for (const text of row.texts) await screen.findAllByText(text);

    if (row.overlay) {
      const [name, text] = row.overlay;
      await fireEventAsync.press(screen.getByRole('button', { name }));
      await screen.findByText(text);
    }
    expect(await act(() => findLayoutDifferences(screen.toJSON()))).toEqual([]);
    expect(listUnsupportedClasses()).toEqual([]);
  },
);

test('an invite link opens from a cold start, however late the system reports it', async () => {
  // React Navigation's default gives up after 150 ms.
  Linking.getInitialURL.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 400, `plotside://invite/${invite.code}`)),
  );
  await renderApp(null);
  expect(await screen.findByText(INVITE_TEXT)).toBeOnTheScreen();
});

test('a notification that launched the app opens its plot, with the list behind it', async () => {
  platform.push.subscribeToTaps.mockImplementationOnce((listener) => void listener(plotId));
  await renderApp(users.farmer);
  await screen.findByText('Leaf blight');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText('My plots')).toBeOnTheScreen();
});

test('an unsent message shows under a time zone that the phone does not know', async () => {
  const { store } = await renderApp({ ...users.farmer, timeZone: 'America/Unknown' });
  await act(() => store.dispatch(sendText({ plotId, text: 'Worms in the whorl' })).unwrap());
  expect(await screen.findByText('Worms in the whorl')).toBeOnTheScreen();
});
