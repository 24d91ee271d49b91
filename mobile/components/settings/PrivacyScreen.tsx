import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';

const SECTIONS = [
  { name: 'contact', icon: 'card-account-phone-outline' },
  { name: 'content', icon: 'message-image-outline' },
  { name: 'location', icon: 'map-marker-outline' },
  { name: 'services', icon: 'transit-connection-variant' },
  { name: 'deletion', icon: 'trash-can-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <Header title={t('privacy.title')} />
      <ScrollContent>
        <Text color="secondary" className="px-1">
          {t('privacy.summary')}
        </Text>
        {SECTIONS.map(({ name, icon }) => (
          <Card key={name} className="gap-2">
            <View className="flex-row items-center gap-2">
              <Icon name={icon} color="link" />
              <Text role="heading" weight="semibold" className="flex-1">
                {t(`privacy.${name}.title`)}
              </Text>
            </View>
            <Text>{t(`privacy.${name}.text`)}</Text>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
