import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteOffer } from '@/components/invites/InviteOffer';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { FormTextField } from '@/components/ui/FormTextField';
import { TabHeader } from '@/components/ui/Header';
import { ErrorNotice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectUser, signOut } from '@/store/session';
import { getContactText } from './contact-text';
import { LanguageChips } from './LanguageChips';
import { useNameForm } from './useNameForm';

export function ProfileSetupScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const [skippedInviteCode, setSkippedInviteCode] = useState<string>();
  const { control, saveName } = useNameForm('');
  if (!user) return null;

  // The offer comes first: once the account has a name, an invite can no longer set its role.
  const invite = user.pendingInvite;
  if (invite && invite.code !== skippedInviteCode) {
    return (
      <Screen>
        <InviteOffer
          invite={invite}
          skipLabel={t('profile.skipInvite')}
          onClose={() => setSkippedInviteCode(invite.code)}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <TabHeader title={t('profile.title')} subtitle={getContactText(user)} />
      <OfflineBanner />
      <ScrollContent
        footer={
          <>
            <ErrorNotice message={saveName.errorMessage} />
            <Button
              label={t(saveName.errorMessage ? 'common:retry' : 'common:continue')}
              isPending={saveName.isPending}
              onPress={saveName.run}
            />
            <Button
              isCompact
              variant="link"
              label={t('profile.otherAccount')}
              onPress={() => dispatch(signOut())}
            />
          </>
        }
      >
        <FormTextField
          control={control}
          name="name"
          label={t('profile.name')}
          hint={t(`profile.nameHint.${user.advisor?.kind ?? 'farmers'}`)}
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={() => void saveName.run()}
        />
        <FieldFrame label={t('language.label')}>
          <LanguageChips />
        </FieldFrame>
      </ScrollContent>
    </Screen>
  );
}
