import type { NotificationSettings, User } from '@plotside/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { useToast } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import { updateProfile } from '@/store/session';

const switchColors = {
  trackColor: { true: colors['brand-start'], false: colors.outline },
  thumbColor: colors.white,
  // react-native-web ignores `thumbColor` while the switch is on.
  activeThumbColor: colors.white,
};

interface ToggleProps {
  name: keyof NotificationSettings;
  label: string;
  user: User;
}

/** Shows the new value at once, and the server's again if saving fails. */
function NotificationToggle({ name, label, user }: ToggleProps) {
  const dispatch = useAppDispatch();
  const savedValue = user.notificationSettings[name];
  const [requestedValue, setRequestedValue] = useState(savedValue);
  const { run, isPending } = useAsyncAction(() => {
    setRequestedValue(!savedValue);
    return dispatch(updateProfile({ notificationSettings: { [name]: !savedValue } })).unwrap();
  }, useToast());
  const value = isPending ? requestedValue : savedValue;
  return (
    // The whole row is the control, since the platform's switch is smaller than a touch target.
    <Touchable role="switch" aria-label={label} aria-checked={value} onPress={() => void run()}>
      <View
        aria-hidden
        className="pointer-events-none flex-row flex-wrap items-center justify-between gap-x-3 px-1 py-3.5"
      >
        <Text className="max-w-full">{label}</Text>
        <Switch value={value} {...switchColors} />
      </View>
    </Touchable>
  );
}

export function NotificationToggles({ user }: { user: User }) {
  const { t } = useTranslation('settings');
  const reader = user.role === 'farmer' ? 'farmer' : 'advisor';
  return (
    <>
      <NotificationToggle
        user={user}
        name="messages"
        label={t(`notifications.${reader}.messages`)}
      />
      <NotificationToggle
        user={user}
        name="treatments"
        label={t(`notifications.${reader}.treatments`)}
      />
      {reader === 'farmer' && (
        <>
          <NotificationToggle
            user={user}
            name="plotClosed"
            label={t('notifications.farmer.plotClosed')}
          />
          <Text size="label" color="secondary" className="px-1">
            {t('notifications.farmer.withdrawals')}
          </Text>
        </>
      )}
    </>
  );
}
