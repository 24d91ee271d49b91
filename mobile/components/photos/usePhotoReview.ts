import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useObservableState } from '@/hooks/useObservableState';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { removeDraftAttachments } from '@/store/media';
import {
  selectDraftPhotos,
  sendDraftPhotos,
  waitForCropChecks,
  type DraftPhoto,
} from '@/store/photos';
import { selectIsAdvisor } from '@/store/session';
import { clearImportErrors, NO_IMPORT, photoImports } from './photo-import';

const isNotCrop = ({ cropCheck }: DraftPhoto) => cropCheck === 'notCrop';
const countRefused = (photos: DraftPhoto[]) =>
  photos.filter(({ failureCode }) => failureCode).length;

/** The state and actions of a plot's draft photos. Advisors may photograph anything, such as a label. */
export function usePhotoReview(plotId: string) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const showToast = useToast();
  const isAdvisor = useAppSelector(selectIsAdvisor);
  const photos = useAppSelector((state) => selectDraftPhotos(state, plotId));
  const { pendingCount, errorMessages } = useObservableState(
    photoImports,
    (imports) => imports[plotId] ?? NO_IMPORT,
  );
  useEffect(() => () => clearImportErrors(plotId), [plotId]);

  const [selectedId, selectPhoto] = useState<string>();
  const flaggedPhotos = isAdvisor ? [] : photos.filter(isNotCrop);
  const flaggedPhoto = flaggedPhotos.find(({ id }) => id === selectedId) ?? flaggedPhotos[0];
  const selectedPhoto = photos.find(({ id }) => id === selectedId) ?? flaggedPhoto ?? photos.at(-1);

  const removal = useAsyncAction(async (photoId: string) => {
    await dispatch(removeDraftAttachments([photoId])).unwrap();
    clearImportErrors(plotId);
    if (photos.length + pendingCount === 1) goBack();
  }, showToast);

  const sending = useAsyncAction(async () => {
    if (!isAdvisor && !flaggedPhoto) {
      const checkedPhotos = await dispatch(waitForCropChecks(plotId)).unwrap();
      const hasNewProblem =
        checkedPhotos.some(isNotCrop) || countRefused(checkedPhotos) > countRefused(photos);
      // A farmer who has left the screen believes that the report is sent; its bubble prompts them.
      if (hasNewProblem && navigation.isFocused()) return selectPhoto(undefined);
    }
    await dispatch(sendDraftPhotos({ plotId })).unwrap();
    if (navigation.isFocused()) goBack();
  }, showToast);

  return {
    photos,
    pendingCount,
    errorMessages,
    selectedPhoto,
    /** The photo that Retake replaces. */
    flaggedPhoto,
    isSending: sending.isPending,
    selectPhoto,
    removePhoto: removal.run,
    sendPhotos: sending.run,
  };
}
