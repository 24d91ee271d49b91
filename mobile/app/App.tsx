import '../global.css';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { recordTouchStart } from '@/components/ui/double-tap';
import { ErrorState } from '@/components/ui/EmptyState';
import { fonts } from '@/components/ui/fonts';
import { ToastProvider } from '@/components/ui/Toast';
import { PlatformContext } from '@/hooks/usePlatform';
import type { Client } from '@/store/create-client';
import { getClient, type AppEnvironment } from './client';
import { Navigator } from './Navigator';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the local cache are loaded. */
function useStartup({ apiUrl, platform }: AppEnvironment) {
  const [client, setClient] = useState<Client>();
  const [hasFailed, setHasFailed] = useState(false);
  const startApp = useCallback(() => {
    Promise.all([getClient({ apiUrl, platform }), loadAsync(fonts)])
      .then(([startedClient]) => setClient(startedClient))
      .catch((error: unknown) => {
        console.error(error);
        setHasFailed(true);
      })
      .finally(SplashScreen.hide);
  }, [apiUrl, platform]);
  useEffect(startApp, [startApp]);
  return { client, hasFailed, startApp };
}

export function App(environment: AppEnvironment) {
  const { t } = useTranslation();
  const { client, hasFailed, startApp } = useStartup(environment);
  if (!client)
    return hasFailed ? <ErrorState message={t('startFailed')} onRetry={startApp} /> : null;
  return (
    <GestureHandlerRootView onTouchStart={recordTouchStart}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformContext value={environment.platform}>
            <Provider store={client.store}>
              <ToastProvider>
                <StatusBar style="dark" />
                <ErrorBoundary
                  fallbackRender={({ resetErrorBoundary }) => (
                    <ErrorState message={t('screenFailed')} onRetry={resetErrorBoundary} />
                  )}
                >
                  <Navigator />
                </ErrorBoundary>
              </ToastProvider>
            </Provider>
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
