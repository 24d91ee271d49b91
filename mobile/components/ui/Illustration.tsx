import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { colors } from './theme';

/** A furrowed field with a speech bubble that holds `icon`. */
export function Illustration({ icon }: { icon: IconName }) {
  return (
    <View
      aria-hidden
      className="size-40 items-center self-center overflow-hidden rounded-full bg-brand-surface"
    >
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 160 160">
          <Circle cx={128} cy={92} r={17} fill={colors['artwork-start']} opacity={0.35} />
          <Path
            d="M0 100Q45 86 100 106T160 102V160H0Z"
            fill={colors['artwork-end']}
            opacity={0.22}
          />
          <Path d="M0 122Q80 92 160 122V160H0Z" fill={colors['artwork-start']} />
          <Path
            d="M80 114V160M64 115Q52 134 46 160M96 115Q108 134 114 160M47 117Q28 130 16 150M113 117Q132 130 144 150"
            fill="none"
            stroke={colors['brand-surface']}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Gradient className="mt-7 size-16 items-center justify-center rounded-control rounded-bl">
        <Icon name={icon} size={36} color="white" />
      </Gradient>
    </View>
  );
}
