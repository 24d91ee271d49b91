import '@/i18n';
import { startDevice } from '@plotside/dev/testing/device';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { FeedScreen } from '@/components/feed/FeedScreen';
import { ToastProvider } from '@/components/ui/Toast';
import { PlatformContext } from '@/hooks/usePlatform';
import { saveMessage, saveMessages } from '@/sync/cache/messages';
import { storePlots } from '@/sync/cache/plots';
import { createMessage, farmer, FROM_FARMER, PLOT_ID } from './fixtures';

const mockRenderedTexts = new Set();

// A Profiler reports a render of any component inside the row.
jest.mock('@/components/feed/MessageRow', () => {
  const { Profiler } = jest.requireActual('react');
  const { MessageRow } = jest.requireActual('@/components/feed/MessageRow');
  return {
    MessageRow: ({ row }) => (
      <Profiler id={row.key} onRender={() => mockRenderedTexts.add(row.message.text)}>
        <MessageRow row={row} />
      </Profiler>
    ),
  };
});

const Tab = createBottomTabNavigator();
const plot = {
  id: PLOT_ID,
  version: 1,
  farmer,
  name: 'North field',
  crop: 'Maize',
  areaHa: null,
  status: 'open',
};
let device;

/** Runs `operation` with the session's context, then waits for the database and for React. */
function runInSession(operation?) {
  return act(() =>
    device.dispatch((_dispatch, _getState, { sessions }) =>
      sessions.runWithEngine(async ({ context }) => {
        await operation?.(context);
        await context.database.read(async () => undefined);
      }),
    ),
  );
}

const getInput = () => screen.getByLabelText('Message');

beforeEach(async () => {
  device = await startDevice('http://plotside.invalid');
  device.setOnline(false);
  await device.signIn({ token: 'token', callRoute: async () => farmer });
  const messages = [
    createMessage(1),
    createMessage(2, { ...FROM_FARMER, replyToMessageId: 'message-1' }),
    createMessage(3),
  ];
  await runInSession(async (context) => {
    await context.database.write((sql) => storePlots(context, sql, [plot]));
    await saveMessages(context, PLOT_ID, {
      source: 'sincePage',
      messages,
      revision: 3,
      hasMore: false,
    });
  });
  render(
    <GestureHandlerRootView>
      <PlatformContext value={{}}>
        <Provider store={device.client.store}>
          <ToastProvider>
            <NavigationContainer>
              <Tab.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
                <Tab.Screen
                  name="Feed"
                  component={FeedScreen}
                  initialParams={{ plotId: PLOT_ID }}
                />
              </Tab.Navigator>
            </NavigationContainer>
          </ToastProvider>
        </Provider>
      </PlatformContext>
    </GestureHandlerRootView>,
  );
  await screen.findByText('Note 3', {}, { timeout: 60_000 });
  await runInSession();
});

afterEach(async () => {
  await runInSession();
  device.stop();
});

test('typing, receiving and sending render no other row', async () => {
  expect([...mockRenderedTexts].sort()).toEqual(['Note 1', 'Note 2', 'Note 3']);
  mockRenderedTexts.clear();

  for (const text of ['T', 'Th', 'Thanks'])
    await runInSession(() => fireEvent.changeText(getInput(), text));
  expect(getInput()).toHaveDisplayValue('Thanks');
  expect([...mockRenderedTexts]).toEqual([]);

  await runInSession((context) => saveMessage(context, createMessage(4)));
  await screen.findByText('Note 4');
  expect([...mockRenderedTexts]).toEqual(['Note 4']);

  await runInSession(() => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
  await screen.findByText('Thanks');
  expect([...mockRenderedTexts]).toEqual(['Note 4', 'Thanks']);
});

test("a screen reader action opens a message's options", async () => {
  fireEvent(screen.getByText('Note 3'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
  await runInSession(() => fireEvent.press(screen.getByRole('button', { name: /Reply/ })));
  expect(device.state.drafts[PLOT_ID].replyToMessageId).toBe('message-3');
  expect(screen.getByRole('button', { name: 'Cancel reply' })).toBeOnTheScreen();
});

test('a text that a full phone cannot store returns to the composer', async () => {
  device.database.exec(
    "create trigger refuse_entry before insert on outbox begin select raise(abort, 'database or disk is full'); end",
  );
  await runInSession(() => fireEvent.changeText(getInput(), 'Worms in the whorl'));
  await runInSession(() => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
  expect(await screen.findAllByText(/Your phone is full/)).not.toHaveLength(0);
  expect(getInput()).toHaveDisplayValue('Worms in the whorl');
});
