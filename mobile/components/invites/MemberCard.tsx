import type { Member } from '@plotside/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getContactText } from '@/components/auth/contact-text';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { describeMember, getMemberName } from './member-text';

interface MemberCardProps {
  member: Member;
  members: Member[];
  onTransfer: () => void;
}

export function MemberCard({ member, members, onTransfer }: MemberCardProps) {
  const { t } = useTranslation('invites');
  const name = getMemberName(member);
  const isUnassigned = member.role === 'farmer' && member.advisorId === null;
  return (
    <Card className="mx-4 mb-3 flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{name}</Text>
        <Text size="label" color={isUnassigned ? 'error' : 'primary'}>
          {describeMember(member, members)}
        </Text>
        {!!member.name && (
          <Text size="label" color="secondary">
            {getContactText(member)}
          </Text>
        )}
      </View>
      {member.role === 'farmer' && (
        <IconButton
          icon="account-switch-outline"
          label={t('assign.action', { name })}
          onPress={onTransfer}
        />
      )}
      {member.role === 'technician' && (
        <IconButton
          icon="account-remove-outline"
          color="error"
          label={t('remove.action', { name })}
          onPress={onTransfer}
        />
      )}
    </Card>
  );
}
