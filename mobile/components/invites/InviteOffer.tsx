import type { InvitePreview } from '@plotside/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { ErrorNotice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import type { ClientError } from '@/store/errors';
import { acceptInvite } from '@/store/session';
import { describeInvite } from './invite-text';

interface InviteOfferProps {
  invite: InvitePreview & { code: string };
  skipLabel: string;
  /** Called after the invite is accepted or skipped. */
  onClose: () => void;
}

/** Offers a signed-in user to accept `invite`. */
export function InviteOffer({ invite, skipLabel, onClose }: InviteOfferProps) {
  const { t } = useTranslation('invites');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [refusal, setRefusal] = useState<string | null>(null);
  const accept = useAsyncAction(async () => {
    try {
      await dispatch(acceptInvite(invite.code)).unwrap();
      showToast(t('offer.accepted'));
      onClose();
    } catch (error) {
      if ((error as ClientError).code !== 'inviteInvalid') throw error;
      setRefusal(t('offer.otherAccount', { contact: invite.maskedContact }));
    }
  });
  return (
    <ScrollContent
      footer={
        <>
          <ErrorNotice message={accept.errorMessage ?? refusal} />
          <Button label={t('offer.accept')} isPending={accept.isPending} onPress={accept.run} />
          <Button
            variant="secondary"
            label={skipLabel}
            isDisabled={accept.isPending}
            onPress={onClose}
          />
        </>
      }
    >
      <View className="grow justify-center gap-2 px-2">
        <Illustration icon="email-open-outline" />
        <Text role="heading" size="title" weight="semibold" className="mt-3 text-center">
          {describeInvite(invite)}
        </Text>
        <Text color="secondary" className="text-center">
          {t(`offer.effect.${invite.role}`)}
        </Text>
      </View>
    </ScrollContent>
  );
}
