import type { User } from '@plotside/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { getContactText } from '@/components/auth/contact-text';
import { PendingInviteBanner } from '@/components/invites/PendingInviteBanner';
import { getFarmerName, joinDetails } from '@/components/plots/plot-text';
import { PlotListPlaceholder } from '@/components/plots/PlotListPlaceholder';
import { usePlotRefresh } from '@/components/plots/usePlotRefresh';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useToday } from '@/hooks/useClock';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppSelector } from '@/hooks/useStore';
import { selectPlots } from '@/store/plots';
import { selectUser } from '@/store/session';
import { buildInboxRows, findNamesakeIds, type InboxRow } from './inbox-rows';
import { InboxPlotCard } from './InboxPlotCard';

function getMembership(user: User | null) {
  if (user?.isPanelExpert) return 'panel';
  return user?.cooperativeId ? 'cooperative' : 'none';
}

function InboxList() {
  const { t } = useTranslation('inbox');
  const today = useToday();
  const language = useLanguage();
  const refreshProps = usePlotRefresh();
  const plots = useAppSelector(selectPlots);
  const listRef = useRef<FlashListRef<InboxRow>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const rows = useMemo(
    () => buildInboxRows(plots, deferredQuery, language),
    [plots, deferredQuery, language],
  );
  const namesakeIds = useMemo(() => findNamesakeIds(plots), [plots]);

  const renderRow = ({ item: { type, plot } }: { item: InboxRow }) => {
    if (type === 'plot') return <InboxPlotCard plot={plot} today={today} />;
    const contact = plot.farmer && namesakeIds.has(plot.farmerId) && getContactText(plot.farmer);
    const title =
      plot.syncStatus === 'removed' ? t('removedPlots') : joinDetails(getFarmerName(plot), contact);
    return <SectionTitle title={title} className="mx-4 mb-2 mt-1" />;
  };
  return (
    <>
      <View className="px-4 py-2">
        <SearchField
          placeholder={t('search')}
          value={query}
          onChangeText={(text) => {
            setQuery(text);
            listRef.current?.scrollToOffset({ offset: 0, animated: false });
          }}
        />
      </View>
      {rows.length > 0 ? (
        <FlashList
          {...refreshProps}
          ref={listRef}
          data={rows}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={renderRow}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      ) : (
        <EmptyState icon="magnify" title={t('noMatch')} description={t('noMatchDescription')} />
      )}
    </>
  );
}

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation(['inbox', 'invites']);
  const user = useAppSelector(selectUser);
  const hasPlots = useAppSelector((state) => selectPlots(state).length > 0);
  const membership = getMembership(user);
  const canInvite = membership === 'cooperative';
  const inviteAction = {
    icon: 'account-plus-outline',
    label: t('inviteFarmer'),
    onPress: () => navigation.navigate('InviteForm'),
  } as const;

  return (
    <Screen isTab>
      <TabHeader
        title={t('title')}
        subtitle={membership === 'panel' ? t('panelSubtitle') : undefined}
        action={
          <>
            {user?.role === 'admin' && (
              <IconButton
                icon="account-group-outline"
                label={t('invites:members.title')}
                onPress={() => navigation.navigate('Members')}
              />
            )}
            {canInvite && (
              <IconButton
                icon="account-plus-outline"
                label={t('invites:list.title')}
                onPress={() => navigation.navigate('Invites')}
              />
            )}
          </>
        }
      />
      <OfflineBanner />
      <PendingInviteBanner />
      {hasPlots ? (
        <InboxList />
      ) : (
        <PlotListPlaceholder
          icon="inbox-arrow-down"
          title={t('empty')}
          description={t(`emptyDescription.${membership}`)}
          action={canInvite ? inviteAction : undefined}
        />
      )}
    </Screen>
  );
}
