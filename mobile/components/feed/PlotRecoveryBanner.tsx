import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { translateError } from '@/i18n/errors';
import { selectUnsentMessages } from '@/store/feed';
import { discardPlotEntries, moveUnsentMessages, retryPlotEntries } from '@/store/outbox';
import { selectPlots, type PlotSummary } from '@/store/plots';
import { selectIsAdvisor } from '@/store/session';

/** One row for each other plot of the farmer. */
function MoveMessagesRows({ sourcePlotId }: { sourcePlotId: string }) {
  const { t } = useTranslation('feed');
  const dispatch = useAppDispatch();
  const navigation = useNavigation<ScreenProps<'Feed'>['navigation']>();
  const plots = useAppSelector(selectPlots);
  const move = useAsyncAction(async (targetPlotId: string) => {
    await dispatch(moveUnsentMessages({ sourcePlotId, targetPlotId })).unwrap();
    navigation.setParams({ plotId: targetPlotId });
  }, useToast());
  return plots
    .filter(
      ({ syncStatus, archived }) =>
        !archived && (syncStatus === 'synced' || syncStatus === 'queued'),
    )
    .map(({ id, name }) => (
      <ListRow
        key={id}
        icon="share-outline"
        label={t('recovery.moveMessages', { name })}
        onPress={() => move.run(id)}
      />
    ));
}

/** Offers the ways out for a plot that the server refused or removed while it had unsent entries. */
export function PlotRecoveryBanner({ plot, title }: { plot: PlotSummary; title: string }) {
  const { t } = useTranslation(['feed', 'common']);
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const showToast = useToast();
  // An advisor's other plots belong to other farmers, for whom the advice was not written.
  const canMoveMessages = useAppSelector(
    (state) => !selectIsAdvisor(state) && selectUnsentMessages(state, plot.id).length > 0,
  );
  const [overlay, setOverlay] = useState<'options' | 'discard' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const retry = useAsyncAction(() => {
    closeOverlay();
    return dispatch(retryPlotEntries(plot.id)).unwrap();
  }, showToast);
  const discard = useAsyncAction(() => {
    goBack();
    return dispatch(discardPlotEntries(plot.id)).unwrap();
  }, showToast);

  return (
    <>
      <Banner
        tone="error"
        icon="alert-circle-outline"
        title={title}
        text={t('recovery.prompt')}
        onPress={() => setOverlay('options')}
      />
      <Sheet title={t('recovery.title')} isOpen={overlay === 'options'} onClose={closeOverlay}>
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title={title}
          description={
            plot.failureCode ? translateError({ code: plot.failureCode }) : t('gone.description')
          }
        />
        <ListRow icon="refresh" label={t('common:retry')} onPress={retry.run} />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          label={t('recovery.discard')}
          onPress={() => setOverlay('discard')}
        />
        {canMoveMessages && <MoveMessagesRows sourcePlotId={plot.id} />}
      </Sheet>
      <Dialog
        icon="trash-can-outline"
        title={t('recovery.discardTitle')}
        description={t('recovery.discardDescription')}
        isOpen={overlay === 'discard'}
        onClose={closeOverlay}
        action={{ label: t('common:delete'), variant: 'destructive', onPress: discard.run }}
      />
    </>
  );
}
