import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import type { ClientError } from '@/store/errors';
import { requestOtp } from '@/store/session';
import { ContactField } from './ContactField';
import { getContactChannel, useContactInput } from './useContactInput';

interface SignInFormProps {
  initialContact?: string;
  invite?: { code: string; maskedContact: string };
  onCodeSent: (contact: string) => void;
  /** Shown under the main button. */
  footer?: ReactNode;
  /** Shown under the fields. */
  link?: ReactNode;
  /** Shown above the fields. */
  children: ReactNode;
}

/** Takes the user's contact and sends a one-time code to it. */
export function SignInForm({
  initialContact,
  invite,
  onCodeSent,
  footer,
  link,
  children,
}: SignInFormProps) {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const input = useContactInput({
    initialContact,
    requiredChannel: invite && getContactChannel(invite.maskedContact),
  });
  const sendCode = useAsyncAction(async () => {
    const contact = input.validateContact();
    if (!contact) return;
    try {
      await dispatch(requestOtp({ contact, inviteCode: invite?.code })).unwrap();
      onCodeSent(contact);
    } catch (error) {
      if ((error as ClientError).code !== 'inviteInvalid') throw error;
      input.setError(t('signIn.otherContact', { contact: invite?.maskedContact }));
    }
  });

  return (
    <ScrollContent
      footer={
        <>
          <ErrorNotice message={sendCode.errorMessage} />
          <Button
            label={t(sendCode.errorMessage ? 'common:retry' : 'signIn.sendCode')}
            isDisabled={!input.isReady}
            isPending={sendCode.isPending}
            onPress={sendCode.run}
          />
          {footer}
        </>
      }
    >
      {children}
      <ContactField
        isOwnContact
        input={input}
        hint={
          invite
            ? t('signIn.inviteHint', { contact: invite.maskedContact })
            : t('signIn.signUpHint')
        }
        onSubmit={sendCode.run}
      />
      {link}
    </ScrollContent>
  );
}
