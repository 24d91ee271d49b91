import { limits } from '@plotside/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import { formatDuration } from '@/i18n/dates';
import type { ClientError } from '@/store/errors';
import { requestOtp, verifyOtp } from '@/store/session';
import { CodeField } from './CodeField';
import { formatContact } from './contact-text';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SEC = 60;

export function VerifyCodeScreen({ navigation, route }: ScreenProps<'VerifyCode'>) {
  const { contact, inviteCode } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [isInviteRefused, setIsInviteRefused] = useState(false);
  const { remainingSec, restartCountdown } = useCountdown(RESEND_DELAY_SEC);
  const isComplete = code.length === limits.otpLength;

  const verifyCode = useAsyncAction(async (completeCode: string) => {
    try {
      await dispatch(verifyOtp({ contact, code: completeCode })).unwrap();
    } catch (error) {
      const errorCode = (error as ClientError).code;
      if (errorCode === 'invalidOtp') setCode('');
      setIsInviteRefused(errorCode === 'inviteInvalid' || errorCode === 'inviteConflict');
      throw error;
    }
  });
  const resendCode = useAsyncAction(async () => {
    await dispatch(requestOtp({ contact, inviteCode })).unwrap();
    restartCountdown();
    showToast(t('verify.resent'));
  }, showToast);

  const mainButton = isInviteRefused ? (
    <Button
      label={t('verify.signInWithoutInvite')}
      onPress={() => navigation.reset({ routes: [{ name: 'SignIn', params: { contact } }] })}
    />
  ) : (
    <Button
      label={t(verifyCode.errorMessage && isComplete ? 'common:retry' : 'common:continue')}
      isDisabled={!isComplete}
      isPending={verifyCode.isPending}
      onPress={() => verifyCode.run(code)}
    />
  );
  return (
    <Screen>
      <Header title={t('verify.title')} />
      <ScrollContent footer={mainButton}>
        <Text color="secondary" className="text-center">
          {t('verify.sentTo')}
          {'\n'}
          <Text weight="semibold">{formatContact(contact)}</Text>
        </Text>
        <CodeField
          value={code}
          onChange={(nextCode) => {
            setCode(nextCode);
            if (nextCode.length === limits.otpLength && nextCode !== code)
              void verifyCode.run(nextCode);
          }}
        />
        <ErrorNotice message={verifyCode.errorMessage} />
        {remainingSec > 0 ? (
          <Text color="secondary" className="py-3.5 text-center">
            {t('verify.resendIn', { time: formatDuration(remainingSec) })}
          </Text>
        ) : (
          <Button
            variant="link"
            label={t('verify.resend')}
            isPending={resendCode.isPending}
            onPress={resendCode.run}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
