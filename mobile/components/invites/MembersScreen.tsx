import type { Member } from '@plotside/contract';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ListQueryStatus } from '@/components/ui/QueryStatus';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useAppSelector } from '@/hooks/useStore';
import { useMembersQuery } from '@/store/directory-api';
import { selectUser } from '@/store/session';
import { buildMemberRows } from './member-rows';
import { MemberCard } from './MemberCard';
import { MemberTransfer } from './MemberTransfer';
import { NewInviteButton } from './NewInviteButton';

function MemberList() {
  const { t } = useTranslation(['invites', 'inbox']);
  const query = useMembersQuery();
  const refreshProps = usePullToRefresh(query.refetch);
  const [searchText, setSearchText] = useState('');
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  if (!query.data) return <ListQueryStatus query={query} />;
  const { members } = query.data;
  return (
    <>
      <View className="px-4 py-2">
        <SearchField
          placeholder={t('members.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlashList
        {...refreshProps}
        data={buildMemberRows(members, searchText)}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionTitle title={t(`members.section.${item}`)} className="mx-4 mb-2 mt-1" />
          ) : (
            <MemberCard
              member={item}
              members={members}
              onTransfer={() => setSelectedMember(item)}
            />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('inbox:noMatch')}
            description={t('inbox:noMatchDescription')}
          />
        }
      />
      {selectedMember && (
        <MemberTransfer
          member={selectedMember}
          members={members}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}

export function MembersScreen() {
  const { t } = useTranslation('invites');
  const cooperativeName = useAppSelector(selectUser)?.cooperativeName ?? undefined;
  return (
    <Screen>
      <Header title={t('members.title')} subtitle={cooperativeName} />
      <OfflineBanner />
      <MemberList />
      <NewInviteButton />
    </Screen>
  );
}
