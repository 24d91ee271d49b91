import { limits } from '@plotside/contract';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectDraft, updateDraft } from '@/store/drafts';

export function CaptionField({ plotId }: { plotId: string }) {
  const { t } = useTranslation('photos');
  const dispatch = useAppDispatch();
  const caption = useAppSelector((state) => selectDraft(state, plotId).photoCaption);
  const isTooLong = caption.trim().length > limits.textLength;
  return (
    <TextField
      label={t('caption.label')}
      placeholder={t('caption.placeholder')}
      error={isTooLong ? t('caption.tooLong', { limit: limits.textLength }) : undefined}
      value={caption}
      onChangeText={(photoCaption) => void dispatch(updateDraft({ plotId, photoCaption }))}
    />
  );
}
