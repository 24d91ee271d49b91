import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './theme';
import { Touchable } from './Touchable';

/** Banners do not scroll, so at larger scales several of them would cover a small screen. */
const MAXIMUM_FONT_SCALE = 1.3;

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
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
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
