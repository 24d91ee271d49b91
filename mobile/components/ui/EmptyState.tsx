import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  description: string;
  action?: ButtonProps;
}

/** Fills the space of a list that has nothing to show. */
export function EmptyState({ icon, title, description, action }: EmptyStateProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
      <View className="grow justify-center gap-2 p-6">
        <Illustration icon={icon} />
        <Text role="heading" size="title" weight="semibold" className="mt-3 text-center">
          {title}
        </Text>
        <Text color="secondary" className="text-center">
          {description}
        </Text>
        {action && <Button {...action} className="mt-4" />}
      </View>
    </ScrollView>
  );
}

/** Fills the space of content that could not be loaded. */
export function ErrorState({ message, onRetry }: { message: string; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert"
      title={t('loadFailed')}
      description={message}
      action={{ label: t('retry'), icon: 'refresh', variant: 'secondary', onPress: onRetry }}
    />
  );
}
