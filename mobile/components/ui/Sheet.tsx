import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';
import { FIXED_TEXT_MAXIMUM_SCALE } from './theme';

interface SheetProps extends OverlayProps {
  /** Takes the full height and leaves scrolling to a list among the children. */
  hasList?: boolean;
}

export function Sheet({ hasList, children, ...overlayProps }: SheetProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay {...overlayProps} className="justify-end">
      <View
        className={`rounded-t-control bg-white ${hasList ? 'flex-1' : 'shrink'}`}
        style={{ paddingBottom: bottom }}
      >
        <View className="flex-row items-center gap-2 py-2 pl-5 pr-2">
          <Text
            role="heading"
            size="title"
            weight="semibold"
            numberOfLines={3}
            maxFontSizeMultiplier={FIXED_TEXT_MAXIMUM_SCALE}
            className="flex-1 py-2"
          >
            {overlayProps.title}
          </Text>
          <IconButton
            variant="plain"
            icon="close"
            label={t('close')}
            onPress={overlayProps.onClose}
          />
        </View>
        {hasList ? (
          <View className="flex-1 gap-2 px-4">{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-2 px-4 pb-4">{children}</View>
          </ScrollView>
        )}
      </View>
    </Overlay>
  );
}
