import { buildInviteLink, type Invite } from '@plotside/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatContact } from '@/components/auth/contact-text';
import { joinDetails } from '@/components/plots/plot-text';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { usePlatform } from '@/hooks/usePlatform';
import { formatCalendarDate, toLocalDate } from '@/i18n/dates';
import { useCreateInviteMutation, useRevokeInviteMutation } from '@/store/directory-api';
import { formatInviteCode } from './invite-code-text';

const statusTones = { pending: 'warning', accepted: 'success', expired: 'neutral' } as const;

function PendingInviteActions({ invite: { code, contact } }: { invite: Invite }) {
  const { t } = useTranslation('invites');
  const platform = usePlatform();
  const [revokeInvite] = useRevokeInviteMutation();
  const [isRevoking, setIsRevoking] = useState(false);
  const shareInvite = useAsyncAction(
    () => platform.shareText(t('list.shareText', { code, link: buildInviteLink(code) })),
    useToast(),
  );
  const buttonProps = {
    isCompact: true,
    variant: 'secondary',
    className: 'max-w-full grow',
  } as const;
  return (
    <>
      <Text
        selectable
        size="heading"
        weight="bold"
        className="rounded-xl bg-feed p-2 text-center tracking-widest"
      >
        {formatInviteCode(code)}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...buttonProps}
          icon="share-variant-outline"
          label={t('list.share')}
          onPress={shareInvite.run}
        />
        <Button
          {...buttonProps}
          icon="close"
          label={t('list.revoke')}
          onPress={() => setIsRevoking(true)}
        />
      </View>
      {isRevoking && (
        <ConfirmDialog
          isDestructive
          icon="email-remove-outline"
          title={t('list.revokeQuestion')}
          description={t('list.revokeDescription', { contact: formatContact(contact) })}
          confirmLabel={t('list.revoke')}
          onConfirm={() => revokeInvite(code).unwrap()}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}

function InviteAgainButton({
  invite: { contact, role, technicianId, language },
}: {
  invite: Invite;
}) {
  const { t } = useTranslation('invites');
  const showToast = useToast();
  const [createInvite] = useCreateInviteMutation();
  const { run, isPending } = useAsyncAction(async () => {
    await createInvite({ contact, role, technicianId, language }).unwrap();
    showToast(t('form.sent', { contact: formatContact(contact) }));
  }, showToast);
  return (
    <Button
      isCompact
      variant="secondary"
      icon="refresh"
      label={t('list.inviteAgain')}
      isPending={isPending}
      onPress={run}
    />
  );
}

export function InviteCard({ invite, canRepeat }: { invite: Invite; canRepeat: boolean }) {
  const { t } = useTranslation('invites');
  const date = formatCalendarDate(toLocalDate(invite.expiresAt), useToday());
  const { code, status } = invite;
  return (
    <Card className="mx-4 mb-3 gap-3">
      <View className="gap-1">
        <Text weight="semibold">{formatContact(invite.contact)}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Badge tone={statusTones[status]} label={t(`status.${status}`)} />
          <Text size="label" color="secondary" className="max-w-full">
            {joinDetails(
              t(`role.${invite.role}`),
              status === 'pending' && t('list.validUntil', { date }),
            )}
          </Text>
        </View>
      </View>
      {/* The keys keep an open dialog from passing to another invite in a recycled row. */}
      {status === 'pending' && <PendingInviteActions key={code} invite={invite} />}
      {canRepeat && <InviteAgainButton key={code} invite={invite} />}
    </Card>
  );
}
