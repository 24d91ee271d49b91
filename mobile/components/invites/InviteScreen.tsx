import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { LanguagePicker } from '@/components/auth/LanguageScreen';
import { SignInForm } from '@/components/auth/SignInForm';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextField } from '@/components/ui/TextField';
import { useGoBack } from '@/hooks/useGoBack';
import { useAppSelector } from '@/hooks/useStore';
import { translateError } from '@/i18n/errors';
import { useInvitePreviewQuery } from '@/store/directory-api';
import { selectLanguage, selectUser } from '@/store/session';
import { extractInviteCode } from './invite-code-text';
import { describeInvite } from './invite-text';
import { InviteOffer } from './InviteOffer';

/** Checks a typed or linked invite code, then signs the user in or offers to accept it. */
export function InviteScreen({ navigation, route: { params } }: ScreenProps<'Invite'>) {
  const { t } = useTranslation(['invites', 'common', 'errors']);
  const goBack = useGoBack();
  const hasLanguage = useAppSelector(selectLanguage) !== null;
  const isSignedIn = useAppSelector(selectUser) !== null;
  const [text, setText] = useState(params?.code ?? '');
  const typedCode = extractInviteCode(text);
  const [code, setCode] = useState(typedCode);
  const {
    currentData: preview,
    error,
    isFetching,
    refetch,
  } = useInvitePreviewQuery(code || skipToken);
  if (!hasLanguage) return <LanguagePicker />;

  const failure = typedCode === code && !isFetching ? error : undefined;
  const isInvalid = failure?.code === 'inviteInvalid' || failure?.code === 'invalidRequest';
  const connectionError = failure && !isInvalid ? translateError(failure) : null;
  const checkCode = () => (typedCode && typedCode === code ? void refetch() : setCode(typedCode));

  return (
    <Screen>
      <Header title={t('code.title')} />
      {!preview && (
        <ScrollContent
          footer={
            <>
              <ErrorNotice message={connectionError} />
              <Button
                label={t(connectionError ? 'common:retry' : 'common:continue')}
                isDisabled={!typedCode}
                isPending={isFetching}
                onPress={checkCode}
              />
            </>
          }
        >
          <TextField
            label={t('code.label')}
            hint={t('code.hint')}
            error={isInvalid ? t('errors:inviteInvalid') : undefined}
            value={text}
            autoFocus={!params?.code}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            onChangeText={setText}
            onSubmitEditing={checkCode}
          />
        </ScrollContent>
      )}
      {preview && isSignedIn && (
        <InviteOffer
          invite={{ ...preview, code }}
          skipLabel={t('common:notNow')}
          onClose={goBack}
        />
      )}
      {preview && !isSignedIn && (
        <SignInForm
          invite={{ ...preview, code }}
          initialContact={params?.contact}
          onCodeSent={(contact) => {
            navigation.setParams({ code, contact });
            navigation.navigate('VerifyCode', { contact, inviteCode: code });
          }}
        >
          <Notice tone="success" icon="check-circle-outline" title={describeInvite(preview)} />
        </SignInForm>
      )}
    </Screen>
  );
}
