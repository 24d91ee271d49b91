import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

export function NewInviteButton() {
  const { t } = useTranslation('invites');
  const navigation = useNavigation();
  return (
    <Button
      icon="plus"
      label={t('form.title')}
      className="mx-4 mb-4 mt-2"
      onPress={() => navigation.navigate('InviteForm')}
    />
  );
}
