import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { LanguageChips } from '@/components/auth/LanguageChips';
import { TabHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { usePlatform } from '@/hooks/usePlatform';
import { useAppSelector } from '@/hooks/useStore';
import { selectUser } from '@/store/session';
import { DeleteAccountDialog, SignOutDialog } from './AccountDialogs';
import { NotificationToggles } from './NotificationToggles';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const platform = usePlatform();
  const user = useAppSelector(selectUser);
  const [dialog, setDialog] = useState<'signOut' | 'deletion' | null>(null);
  if (!user) return null;
  const chevron = <Icon name="chevron-right" color="secondary" />;

  return (
    <Screen isTab>
      <TabHeader title={t('common:tabs.Settings')} />
      <OfflineBanner />
      <ScrollContent>
        <ProfileCard user={user} />
        <View>
          <SectionTitle title={t('notifications.title')} />
          <NotificationToggles user={user} />
        </View>
        <View className="gap-2">
          <SectionTitle title={t('auth:language.label')} />
          <LanguageChips />
        </View>
        <View>
          <SectionTitle title={t('account')} className="mt-1" />
          {!user.cooperativeId && !user.isPanelExpert && (
            <ListRow
              icon="ticket-confirmation-outline"
              label={t('auth:signIn.haveInvite')}
              trailing={chevron}
              onPress={() => navigation.navigate('Invite')}
            />
          )}
          <ListRow
            icon="shield-account-outline"
            label={t('privacy.title')}
            trailing={chevron}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="cellphone-cog"
            label={t('permissions')}
            trailing={<Icon name="open-in-new" color="secondary" />}
            onPress={() => platform.openSettings()}
          />
          <ListRow icon="logout" label={t('signOut.action')} onPress={() => setDialog('signOut')} />
          <ListRow
            isDestructive
            icon="trash-can-outline"
            label={t('deletion.action')}
            onPress={() => setDialog('deletion')}
          />
        </View>
      </ScrollContent>
      {dialog === 'signOut' && <SignOutDialog onClose={() => setDialog(null)} />}
      {dialog === 'deletion' && <DeleteAccountDialog onClose={() => setDialog(null)} />}
    </Screen>
  );
}
