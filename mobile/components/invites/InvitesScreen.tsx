import type { Invite } from '@plotside/contract';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ListQueryStatus } from '@/components/ui/QueryStatus';
import { Screen } from '@/components/ui/Screen';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useInvitesQuery } from '@/store/directory-api';
import { InviteCard } from './InviteCard';
import { NewInviteButton } from './NewInviteButton';

/** Whether every invite to the same contact has expired. Only the operator invites admins. */
function canRepeatInvite({ contact, role }: Invite, invites: Invite[]): boolean {
  return (
    role !== 'admin' &&
    invites.every((other) => other.contact !== contact || other.status === 'expired')
  );
}

function InviteList() {
  const { t } = useTranslation('invites');
  const query = useInvitesQuery();
  const refreshProps = usePullToRefresh(query.refetch);
  if (!query.data) return <ListQueryStatus query={query} />;
  const { invites } = query.data;
  if (invites.length === 0)
    return (
      <EmptyState
        icon="account-plus"
        title={t('list.empty')}
        description={t('list.emptyDescription')}
      />
    );
  return (
    <FlashList
      {...refreshProps}
      data={invites}
      keyExtractor={({ code }) => code}
      renderItem={({ item }) => (
        <InviteCard invite={item} canRepeat={canRepeatInvite(item, invites)} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingTop: 8 }}
    />
  );
}

export function InvitesScreen() {
  const { t } = useTranslation('invites');
  return (
    <Screen>
      <Header title={t('list.title')} />
      <OfflineBanner />
      <InviteList />
      <NewInviteButton />
    </Screen>
  );
}
