import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { FIXED_TEXT_MAXIMUM_SCALE, tones, type Tone } from './theme';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  /** The emphasized start of the line. */
  title?: string;
  text?: string;
  onPress?: () => void;
}

/** A full-width strip under the header. */
export function Banner({ tone, icon, title, text, onPress }: BannerProps) {
  const { surfaceClass, color } = tones[tone];
  const className = `flex-row items-center gap-2 px-4 py-2 ${surfaceClass}`;
  const content = (
    <>
      <Icon name={icon} size={18} color={color} />
      <Text
        size="label"
        color={color}
        maxFontSizeMultiplier={FIXED_TEXT_MAXIMUM_SCALE}
        className="flex-1"
      >
        {!!title && (
          <Text size="label" weight="semibold" color={color}>
            {title}{' '}
          </Text>
        )}
        {text}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} className={`min-h-touch ${className}`}>
      {content}
      <Icon name="chevron-right" size={18} color={color} />
    </Touchable>
  ) : (
    <View role="status" aria-live="polite" className={className}>
      {content}
    </View>
  );
}
