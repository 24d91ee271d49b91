import { useNavigation } from '@react-navigation/native';
import type { ScreenName, ScreenProps } from '@/app/routes';

/** Returns a function that goes back until the focused screen is none of `names`. */
export function useLeaveScreens() {
  const navigation = useNavigation<ScreenProps<ScreenName>['navigation']>();
  return (...names: ScreenName[]): void => {
    const { routes, history } = navigation.getState();
    const routeKeys = routes.filter(({ name }) => names.includes(name)).map(({ key }) => key);
    for (const { key } of history.slice(1).reverse()) {
      if (!routeKeys.includes(key)) return;
      navigation.goBack();
    }
  };
}
