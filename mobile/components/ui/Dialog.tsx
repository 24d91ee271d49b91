import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';
import { tones } from './theme';

interface DialogProps extends OverlayProps {
  icon: IconName;
  description?: string;
  action: ButtonProps;
  /** The default is "Cancel". */
  closeLabel?: string;
}

/** Asks the user to confirm `action`. */
export function Dialog({
  icon,
  description,
  action,
  closeLabel,
  children,
  ...overlayProps
}: DialogProps) {
  const { t } = useTranslation();
  const { surfaceClass, color } = tones[action.variant === 'destructive' ? 'error' : 'brand'];
  return (
    <Overlay {...overlayProps} className="justify-center px-5 pb-10">
      <View className="shrink overflow-hidden rounded-control bg-white">
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 p-5">
            <View
              className={`size-14 items-center justify-center self-center rounded-full ${surfaceClass}`}
            >
              <Icon name={icon} size={28} color={color} />
            </View>
            <Text role="heading" size="title" weight="semibold" className="text-center">
              {overlayProps.title}
            </Text>
            {!!description && (
              <Text color="secondary" className="text-center">
                {description}
              </Text>
            )}
            {children}
            <Button {...action} className="mt-2" />
            <Button
              variant="secondary"
              label={closeLabel ?? t('cancel')}
              onPress={overlayProps.onClose}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
