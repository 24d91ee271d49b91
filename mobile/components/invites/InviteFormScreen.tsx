import { limits } from '@plotside/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { formatContact } from '@/components/auth/contact-text';
import { ContactField } from '@/components/auth/ContactField';
import { languageOptions } from '@/components/auth/LanguageChips';
import { useContactInput } from '@/components/auth/useContactInput';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { FormHeader } from '@/components/ui/FormHeader';
import { ErrorNotice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { OptionField } from '@/components/ui/OptionSheet';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLanguage } from '@/hooks/useLanguage';
import { useLeaveScreens } from '@/hooks/useLeaveScreens';
import { useAppSelector } from '@/hooks/useStore';
import { useCreateInviteMutation, useMembersQuery } from '@/store/directory-api';
import { selectUser } from '@/store/session';
import { listAdvisorOptions } from './member-text';

const ROLES = ['farmer', 'technician'] as const;

function TechnicianField(props: { value?: string; onChange: (technicianId: string) => void }) {
  const { t } = useTranslation('invites');
  const query = useMembersQuery();
  if (!query.data) return <QueryStatus query={query} />;
  return (
    <OptionField
      {...props}
      label={t('form.technician')}
      options={listAdvisorOptions(query.data.members)}
    />
  );
}

export function InviteFormScreen({ navigation }: ScreenProps<'InviteForm'>) {
  const { t } = useTranslation('invites');
  const showToast = useToast();
  const leaveScreens = useLeaveScreens();
  const user = useAppSelector(selectUser);
  const input = useContactInput();
  const [role, setRole] = useState<(typeof ROLES)[number]>('farmer');
  const [technicianId, setTechnicianId] = useState(user?.id);
  const [language, setLanguage] = useState(useLanguage());
  const [createInvite] = useCreateInviteMutation();
  const isAdmin = user?.role === 'admin';

  const sendInvite = useAsyncAction(async () => {
    const contact = input.validateContact();
    if (!contact) return;
    await createInvite({
      contact,
      role,
      language,
      technicianId: role === 'farmer' ? technicianId : null,
    }).unwrap();
    showToast(t('form.sent', { contact: formatContact(contact) }));
    if (!navigation.isFocused()) return;
    leaveScreens('InviteForm');
    navigation.navigate('Invites');
  });

  return (
    <Screen>
      <FormHeader
        title={t('form.title')}
        subtitle={user?.cooperativeName ?? undefined}
        isDirty={input.text !== ''}
      />
      <OfflineBanner />
      <ScrollContent
        footer={
          <>
            <ErrorNotice message={sendInvite.errorMessage} />
            <Button
              label={t('form.send')}
              isDisabled={!input.isReady}
              isPending={sendInvite.isPending}
              onPress={sendInvite.run}
            />
          </>
        }
      >
        {isAdmin && (
          <FieldFrame label={t('form.role')}>
            <ChipGroup
              label={t('form.role')}
              options={ROLES.map((value) => ({ value, label: t(`role.${value}`) }))}
              value={role}
              onChange={setRole}
            />
          </FieldFrame>
        )}
        <ContactField input={input} hint={t('form.hint', { days: limits.inviteLifetimeDays })} />
        {isAdmin && role === 'farmer' && input.isReady && (
          <TechnicianField value={technicianId} onChange={setTechnicianId} />
        )}
        <FieldFrame label={t('form.language')}>
          <ChipGroup
            label={t('form.language')}
            options={languageOptions}
            value={language}
            onChange={setLanguage}
          />
        </FieldFrame>
      </ScrollContent>
    </Screen>
  );
}
