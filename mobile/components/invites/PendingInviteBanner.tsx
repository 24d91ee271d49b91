import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/ui/Banner';
import { useAppSelector } from '@/hooks/useStore';
import { selectUser } from '@/store/session';
import { describeInvite } from './invite-text';

/** Leads to an invite that waits for the signed-in user. */
export function PendingInviteBanner() {
  const navigation = useNavigation();
  const invite = useAppSelector(selectUser)?.pendingInvite;
  if (!invite) return null;
  return (
    <Banner
      tone="brand"
      icon="email-open-outline"
      title={describeInvite(invite)}
      onPress={() => navigation.navigate('Invite', { code: invite.code })}
    />
  );
}
