import type { Member } from '@plotside/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useAssignFarmerMutation, useRemoveTechnicianMutation } from '@/store/directory-api';
import { getMemberName, listAdvisorOptions } from './member-text';

interface MemberTransferProps {
  /** A farmer to reassign, or a technician to remove. */
  member: Member;
  members: Member[];
  onClose: () => void;
}

/** Asks which advisor takes the farmer, or all of the technician's farmers, and then confirms. */
export function MemberTransfer({ member, members, onClose }: MemberTransferProps) {
  const { t } = useTranslation('invites');
  const [assignFarmer] = useAssignFarmerMutation();
  const [removeTechnician] = useRemoveTechnicianMutation();
  const [advisorId, setAdvisorId] = useState<string | null>(null);
  const options = listAdvisorOptions(members).filter(({ value }) => value !== member.id);
  const advisor = options.find(({ value }) => value === advisorId);
  const isRemoval = member.role !== 'farmer';
  const action = isRemoval ? 'remove' : 'assign';
  const name = getMemberName(member);

  if (!advisor) {
    return (
      <OptionSheet
        isOpen
        title={t(`${action}.choose`, { name })}
        options={options}
        value={member.advisorId}
        onChange={(value) => (value === member.advisorId ? onClose() : setAdvisorId(value))}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      icon={isRemoval ? 'account-remove-outline' : 'account-switch-outline'}
      title={t(`${action}.question`, { name })}
      description={t(`${action}.description`, { name, advisor: advisor.label })}
      confirmLabel={t(`${action}.confirm`)}
      isDestructive={isRemoval}
      onConfirm={() =>
        isRemoval
          ? removeTechnician({ technicianId: member.id, successorId: advisor.value }).unwrap()
          : assignFarmer({ farmerId: member.id, advisorId: advisor.value }).unwrap()
      }
      onClose={onClose}
    />
  );
}
