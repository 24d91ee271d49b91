import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { shadows } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';

const tabIcons = { Plots: 'sprout', Inbox: 'inbox-arrow-down', Settings: 'cog-outline' } as const;

export function isTabName(routeName: string | undefined): routeName is keyof typeof tabIcons {
  return routeName !== undefined && routeName in tabIcons;
}

/** Lists the tab routes only, and is hidden on detail screens. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const focusedName = state.routes[state.index]?.name;
  if (!isTabName(focusedName)) return null;
  return (
    <View
      role="tablist"
      className="flex-row rounded-t-control bg-white px-6"
      style={[shadows.raised, { paddingBottom: insets.bottom }]}
    >
      {state.routeNames.filter(isTabName).map((name) => {
        const isFocused = name === focusedName;
        const color = isFocused ? 'link' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isFocused}
            onPress={() => navigation.dispatch(CommonActions.navigate(name))}
            className="flex-1 items-center gap-0.5 pb-2.5 pt-3"
          >
            {isFocused && <Gradient className="absolute top-0 h-1 w-12 rounded-b-full" />}
            <Icon name={tabIcons[name]} size={24} color={color} />
            <Text size="label" weight={isFocused ? 'semibold' : 'regular'} color={color}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
