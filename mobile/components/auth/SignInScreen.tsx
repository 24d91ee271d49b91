import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { selectWasTokenRefused } from '@/store/session';
import { SignInForm } from './SignInForm';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation(['auth', 'settings']);
  const wasTokenRefused = useAppSelector(selectWasTokenRefused);
  return (
    <Screen>
      <TabHeader
        title={t('signIn.title')}
        action={
          <IconButton
            icon="translate"
            label={t('language.label')}
            onPress={() => navigation.navigate('Language')}
          />
        }
      />
      <SignInForm
        initialContact={route.params?.contact}
        onCodeSent={(contact) => {
          // Going back from the code then shows the contact again, ready to be corrected.
          navigation.setParams({ contact });
          navigation.navigate('VerifyCode', { contact });
        }}
        footer={
          <Button
            variant="secondary"
            icon="ticket-confirmation-outline"
            label={t('signIn.haveInvite')}
            onPress={() => navigation.navigate('Invite')}
          />
        }
        link={
          <Button
            isCompact
            variant="link"
            label={t('settings:privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        }
      >
        {wasTokenRefused ? (
          <Notice
            tone="warning"
            icon="account-lock-outline"
            title={t('signIn.signedOut')}
            description={t('signIn.signedOutDescription')}
          />
        ) : (
          <Text color="secondary" className="px-1">
            {t('signIn.description')}
          </Text>
        )}
      </SignInForm>
    </Screen>
  );
}
