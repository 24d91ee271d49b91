import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns to the previous screen or, after a deep link that left no history, to the first one. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    const firstRouteName = navigation.getState()?.routeNames[0];
    if (navigation.canGoBack()) navigation.goBack();
    else if (firstRouteName)
      navigation.dispatch(CommonActions.reset({ routes: [{ name: firstRouteName }] }));
  }, [navigation]);
}
