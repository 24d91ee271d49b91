import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePlatform } from '@/hooks/usePlatform';
import type { PhotoPicker } from './usePhotoPicker';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'gallery', icon: 'image-multiple-outline' },
] as const;

export function PhotoSourceSheet({ picker }: { picker: PhotoPicker }) {
  const { t } = useTranslation(['photos', 'common']);
  const platform = usePlatform();
  const { sheet, closeSheet, pickPhotos } = picker;
  if (!sheet) return null;
  return (
    <Sheet isOpen title={t('source.title')} onClose={closeSheet}>
      {sheet.isCameraDenied && (
        <Notice
          tone="warning"
          icon="camera-off-outline"
          title={t('denied.title')}
          description={t('denied.description')}
        >
          <Button
            isCompact
            variant="secondary"
            label={t('common:openSettings')}
            onPress={() => platform.openSettings()}
            className="mt-1 self-start"
          />
        </Notice>
      )}
      <View className="flex-row gap-3">
        {SOURCES.map(({ source, icon }) => (
          <Touchable
            key={source}
            onPress={() => void pickPhotos(source, sheet.replacedPhotoId)}
            className="flex-1 items-center gap-2 rounded-card border border-divider py-4"
          >
            <View className="size-14 items-center justify-center rounded-full bg-brand-surface">
              <Icon name={icon} size={28} color="link" />
            </View>
            <Text weight="semibold" className="text-center">
              {t(`source.${source}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
