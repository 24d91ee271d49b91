import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Shown at the end of the row: a chevron, a check mark or a switch. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

/** A row of a menu, a settings page or a list of options. */
export function ListRow({
  label,
  description,
  icon,
  isDestructive,
  trailing,
  onPress,
}: ListRowProps) {
  const className = 'min-h-control flex-row items-center gap-3 px-1 py-1.5';
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'secondary'} />}
      <View className="flex-1">
        <Text color={isDestructive ? 'error' : 'primary'}>{label}</Text>
        {!!description && (
          <Text size="label" color="secondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable className={className} onPress={() => void onPress()}>
      {content}
    </Touchable>
  ) : (
    <View className={className}>{content}</View>
  );
}
