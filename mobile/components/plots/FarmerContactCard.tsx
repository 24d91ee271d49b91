import type { Plot } from '@plotside/contract';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { getContactText } from '@/components/auth/contact-text';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { getFarmerName } from './plot-text';

type Farmer = NonNullable<Plot['farmer']>;

function buildContactUrl({ phone, email }: Farmer): string {
  return phone ? `tel:${phone}` : `mailto:${encodeURIComponent(email ?? '').replace('%40', '@')}`;
}

export function FarmerContactCard({ plot }: { plot: Plot }) {
  return (
    <Card className="flex-row items-center gap-3">
      <Avatar name={plot.farmer?.name ?? null} />
      <View className="flex-1">
        <Text weight="semibold">{getFarmerName(plot)}</Text>
        {plot.farmer && (
          <Text selectable size="label" color="secondary">
            {getContactText(plot.farmer)}
          </Text>
        )}
      </View>
    </Card>
  );
}

/** Opens the dialer, or the mail app for a farmer without a phone number. */
export function ContactFarmerButton({ farmer }: { farmer: Farmer }) {
  const { t } = useTranslation('plots');
  const showToast = useToast();
  return (
    <Button
      icon={farmer.phone ? 'phone' : 'email-outline'}
      label={t(farmer.phone ? 'details.call' : 'details.email')}
      onPress={() =>
        Linking.openURL(buildContactUrl(farmer)).catch(() => showToast(t('details.noApp')))
      }
    />
  );
}
