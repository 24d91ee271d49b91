import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export function Avatar({ name }: { name: string | null }) {
  return (
    <View
      aria-hidden
      className="size-touch items-center justify-center rounded-full bg-brand-surface"
    >
      {name ? (
        <Text weight="bold" color="link" maxFontSizeMultiplier={1.2}>
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="account-outline" color="link" />
      )}
    </View>
  );
}
