import { APP_SCHEME } from '@plotside/contract';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { useLayoutEffect, useState, type ComponentType } from 'react';
import { Linking } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { applyLanguage } from '@/i18n';
import type { RootState } from '@/store/root-reducer';
import { selectLanguage, selectUser } from '@/store/session';
import type { RouteParams, ScreenName } from './routes';
import { ScreenLifetime } from './ScreenLifetime';
import { screenGroups, type ScreenGroupName } from './screens';
import { SignedInEffects } from './SignedInEffects';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<RouteParams>();

const linking: LinkingOptions<RouteParams> = {
  prefixes: [`${APP_SCHEME}://`],
  // The default drops the link after 150 ms, which a slow phone exceeds while it starts.
  getInitialURL: () => Linking.getInitialURL(),
  // Only invites are links. The default would open any screen by its name, with unchecked params.
  getStateFromPath(path) {
    const code = /^\/?invite\/([\w-]+)/i.exec(path)?.[1];
    return code ? { routes: [{ name: 'Invite', params: { code } }] } : undefined;
  },
  getPathFromState: () => '/',
};

function selectScreenGroupName(state: RootState): ScreenGroupName {
  const user = selectUser(state);
  if (!user) return 'signedOut';
  return user.name ? user.role : 'profileSetup';
}

export function Navigator() {
  const groupName = useAppSelector(selectScreenGroupName);
  const language = useAppSelector(selectLanguage);
  const [isReady, setIsReady] = useState(false);
  useLayoutEffect(() => {
    if (language) applyLanguage(language);
  }, [language]);

  const screens = Object.entries(screenGroups[groupName]) as [ScreenName, ComponentType][];
  const isSignedIn = groupName !== 'signedOut' && groupName !== 'profileSetup';
  return (
    <NavigationContainer
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Tab.Navigator
        initialRouteName={groupName === 'signedOut' && !language ? 'Language' : undefined}
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ route, children }) => (
          <ScreenLifetime route={route}>{children}</ScreenLifetime>
        )}
      >
        {screens.map(([name, component]) => (
          <Tab.Screen key={name} name={name} component={component} navigationKey={groupName} />
        ))}
      </Tab.Navigator>
      {isReady && isSignedIn && <SignedInEffects />}
    </NavigationContainer>
  );
}
