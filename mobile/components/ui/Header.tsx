import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGoBack } from '@/hooks/useGoBack';
import { IconButton } from './IconButton';
import { Text, type TextProps } from './Text';
import { FIXED_TEXT_MAXIMUM_SCALE } from './theme';
import { Touchable } from './Touchable';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** One `IconButton` or `Avatar`. */
  action?: ReactNode;
}

interface DetailHeaderProps extends HeaderProps {
  /** The default returns to the previous screen; `null` hides the back button. */
  onBack?: (() => void) | null;
  onTitlePress?: () => void;
}

function HeaderText(props: TextProps) {
  return <Text maxFontSizeMultiplier={FIXED_TEXT_MAXIMUM_SCALE} {...props} />;
}

/** The header of a detail screen: a back button, a centered title and an optional action. */
export function Header({ title, subtitle, action, onBack, onTitlePress }: DetailHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const titleClass = 'min-h-touch flex-1 justify-center';
  const titles = (
    <>
      <HeaderText
        role="heading"
        size="title"
        weight="semibold"
        numberOfLines={2}
        className="text-center"
      >
        {title}
      </HeaderText>
      {!!subtitle && (
        <HeaderText size="label" color="secondary" numberOfLines={2} className="text-center">
          {subtitle}
        </HeaderText>
      )}
    </>
  );
  return (
    <View className="min-h-header flex-row items-center gap-2 bg-white px-3 py-2">
      <View className="w-touch">
        {onBack !== null && (
          <IconButton icon="chevron-left" label={t('back')} onPress={onBack ?? goBack} />
        )}
      </View>
      {onTitlePress ? (
        <Touchable className={titleClass} onPress={onTitlePress}>
          {titles}
        </Touchable>
      ) : (
        <View className={titleClass}>{titles}</View>
      )}
      <View className="w-touch">{action}</View>
    </View>
  );
}

/** The header of a tab: a large title and an optional action. */
export function TabHeader({ title, subtitle, action }: HeaderProps) {
  return (
    <View className="min-h-header flex-row items-center gap-3 bg-white px-5 py-3">
      <View className="flex-1">
        <HeaderText role="heading" size="heading" weight="bold">
          {title}
        </HeaderText>
        {!!subtitle && (
          <HeaderText size="label" color="secondary" numberOfLines={2}>
            {subtitle}
          </HeaderText>
        )}
      </View>
      {action}
    </View>
  );
}
