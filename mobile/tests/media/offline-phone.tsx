import { once } from 'node:events';
import http from 'node:http';
import { startDevice } from '@plotside/dev/testing/device';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { cleanupAsync, renderAsync } from '@testing-library/react-native';
import { useState } from 'react';
import { Provider } from 'react-redux';
import { ScreenLifetime } from '@/app/ScreenLifetime';
import { SignedInEffects } from '@/app/SignedInEffects';
import { Composer } from '@/components/composer/Composer';
import { PhotoReviewScreen } from '@/components/photos/PhotoReviewScreen';
import { ToastProvider } from '@/components/ui/Toast';
import { PlatformContext } from '@/hooks/usePlatform';
import '@/i18n';
import { createPlot } from '@/store/plots';

const Tab = createBottomTabNavigator();
const FARMER = {
  id: '6f1c2f0e-3b1a-4c55-9d0e-0a1b2c3d4e5f',
  role: 'farmer',
  name: 'Demo Farmer',
  language: 'en',
  timeZone: 'UTC',
  advisor: { kind: 'panel' },
};

const EmptyScreen = () => null;
const ComposerScreen = ({ route }) => <Composer plotId={route.params.plotId} />;

function MediaApp({ store, platform, navigation }) {
  const [isReady, setIsReady] = useState(false);
  return (
    <PlatformContext value={platform}>
      <Provider store={store}>
        <ToastProvider>
          <NavigationContainer ref={navigation} onReady={() => setIsReady(true)}>
            <Tab.Navigator
              backBehavior="fullHistory"
              tabBar={EmptyScreen}
              screenOptions={{ headerShown: false }}
              screenLayout={(props) => <ScreenLifetime {...props} />}
            >
              <Tab.Screen name="Plots" component={EmptyScreen} />
              <Tab.Screen name="Feed" component={ComposerScreen} />
              <Tab.Screen name="PhotoReview" component={PhotoReviewScreen} />
            </Tab.Navigator>
            {isReady && <SignedInEffects />}
          </NavigationContainer>
        </ToastProvider>
      </Provider>
    </PlatformContext>
  );
}

/** Renders the composer and the photo review on the real store, for a farmer in airplane mode. */
export async function startOfflinePhone() {
  const server = http.createServer((_, response) => response.writeHead(503).end());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const device = await startDevice(`http://127.0.0.1:${server.address().port}`);
  device.setOnline(false);
  await device.signIn({ token: 'token', callRoute: async () => FARMER });
  const plotId = await device.dispatch(createPlot({ name: 'North field', crop: 'Maize' })).unwrap();

  const navigation = createNavigationContainerRef();
  const platform = {
    push: { getDevice: async () => null, subscribeToTaps: () => () => undefined },
    openSettings: jest.fn(async () => undefined),
    deleteTemporaryFile: (uri) => void device.files.cacheDirectory.delete(uri),
  };
  const renderApp = () =>
    renderAsync(
      <MediaApp store={device.client.store} platform={platform} navigation={navigation} />,
    );
  await renderApp();

  return {
    device,
    navigation,
    platform,
    plotId,
    async restartApp() {
      await cleanupAsync();
      await device.restartApp();
      await renderApp();
    },
    async stop() {
      await cleanupAsync();
      device.stop();
      server.close();
    },
  };
}
