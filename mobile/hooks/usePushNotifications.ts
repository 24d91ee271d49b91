import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '@/components/ui/DiscardGuard';
import { selectIsOffline } from '@/store/connection';
import { registerPushDevice } from '@/store/session';
import { usePlatform } from './usePlatform';
import { useAppDispatch, useAppSelector } from './useStore';

/** Registers this device for pushes, and opens the plot of each tapped notification. */
export function usePushNotifications(): void {
  const { t } = useTranslation();
  const { push } = usePlatform();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);

  useEffect(() => {
    if (isOffline) return;
    // The system needs a network to issue a token, so a failure is retried at the next connection.
    push
      .getDevice(t('notificationChannel'))
      .then((device) => device && dispatch(registerPushDevice(device)), console.warn);
  }, [dispatch, isOffline, push, t]);

  useEffect(
    () =>
      push.subscribeToTaps((plotId) =>
        confirmDiscard((isInputDiscarded) => {
          // Going back from the feed must not reopen the emptied form.
          if (isInputDiscarded) navigation.goBack();
          navigation.navigate('Feed', { plotId });
        }),
      ),
    [navigation, push],
  );
}
