import { limits } from '@plotside/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useGoBack } from '@/hooks/useGoBack';
import { useAppSelector } from '@/hooks/useStore';
import { translateError } from '@/i18n/errors';
import { selectPlot } from '@/store/plots';
import { CaptionField } from './CaptionField';
import { DraftPhotoStrip } from './DraftPhotoStrip';
import { DraftPreview } from './DraftPreview';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { usePhotoPicker } from './usePhotoPicker';
import { usePhotoReview } from './usePhotoReview';

export function PhotoReviewScreen({ route }: ScreenProps<'PhotoReview'>) {
  const { plotId } = route.params;
  const { t } = useTranslation('photos');
  const goBack = useGoBack();
  const picker = usePhotoPicker(plotId);
  const review = usePhotoReview(plotId);
  const { photos, pendingCount, selectedPhoto, flaggedPhoto, isSending } = review;
  const isPreparing = pendingCount > 0;

  const hasPlot = useAppSelector((state) => selectPlot(state, plotId) !== undefined);
  useEffect(() => {
    if (!hasPlot) goBack();
  }, [hasPlot, goBack]);

  const buttons = (
    <>
      {flaggedPhoto && (
        <Button
          icon="camera-outline"
          label={t('retake')}
          isDisabled={isSending || isPreparing}
          onPress={() => picker.pickPhotos('camera', flaggedPhoto.id)}
        />
      )}
      <Button
        // A press that began on Send must not end on Send anyway.
        key={flaggedPhoto ? 'sendAnyway' : 'send'}
        variant={flaggedPhoto ? 'secondary' : 'primary'}
        icon={flaggedPhoto ? undefined : 'send'}
        label={t(flaggedPhoto ? 'sendAnyway' : 'send')}
        isPending={isSending}
        isDisabled={isPreparing || photos.every(({ failureCode }) => failureCode)}
        onPress={review.sendPhotos}
      />
    </>
  );

  return (
    <Screen>
      <Header
        title={t('title')}
        subtitle={t('counter', {
          number: Math.min(photos.length + pendingCount, limits.photosPerMessage),
          total: limits.photosPerMessage,
        })}
        action={
          selectedPhoto && (
            <IconButton
              icon="trash-can-outline"
              label={t('remove')}
              isDisabled={isSending}
              onPress={() => review.removePhoto(selectedPhoto.id)}
            />
          )
        }
      />
      <OfflineBanner isQueueing />
      <ScrollContent footer={buttons}>
        <DraftPreview photo={selectedPhoto} isPreparing={isPreparing} />
        <DraftPhotoStrip
          photos={photos}
          pendingCount={pendingCount}
          selectedId={selectedPhoto?.id}
          onSelect={review.selectPhoto}
          onAdd={isSending ? undefined : picker.openSheet}
        />
        <ErrorNotice message={review.errorMessages.join('\n')} />
        {photos.map(({ id, failureCode: code }, index) => (
          <ErrorNotice
            key={id}
            message={code && t('refused', { number: index + 1, reason: translateError({ code }) })}
          />
        ))}
        {flaggedPhoto && (
          <Notice
            tone="warning"
            icon="camera-retake-outline"
            title={t('notCrop.title')}
            description={t('notCrop.advice')}
          />
        )}
        <CaptionField plotId={plotId} />
      </ScrollContent>
      <PhotoSourceSheet picker={picker} />
    </Screen>
  );
}
