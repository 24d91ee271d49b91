import type { User } from '@plotside/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getContactText } from '@/components/auth/contact-text';
import { useNameForm } from '@/components/auth/useNameForm';
import { joinDetails } from '@/components/plots/plot-text';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

function NameDialog({ name, onClose }: { name: string; onClose: () => void }) {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const { control, saveName } = useNameForm(name, onClose);
  return (
    <Dialog
      isOpen
      icon="account-edit-outline"
      title={t('changeName')}
      onClose={onClose}
      action={{ label: t('common:save'), isPending: saveName.isPending, onPress: saveName.run }}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('auth:profile.name')}
        autoCapitalize="words"
        onSubmitEditing={() => void saveName.run()}
      />
      <ErrorNotice message={saveName.errorMessage} />
    </Dialog>
  );
}

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation(['settings', 'invites']);
  const [isEditing, setIsEditing] = useState(false);
  const roleName = t(`invites:role.${user.isPanelExpert ? 'expert' : user.role}`);
  return (
    <>
      <Card className="flex-row items-center gap-3" onPress={() => setIsEditing(true)}>
        <Avatar name={user.name} />
        <View className="flex-1">
          <View className="flex-row gap-2">
            <Text weight="semibold" className="flex-1">
              {user.name}
            </Text>
            <Icon name="pencil-outline" color="secondary" label={t('changeName')} />
          </View>
          <Text size="label" color="secondary">
            {getContactText(user)}
          </Text>
          <Text size="label" color="secondary">
            {joinDetails(roleName, user.cooperativeName)}
          </Text>
        </View>
      </Card>
      {isEditing && <NameDialog name={user.name} onClose={() => setIsEditing(false)} />}
    </>
  );
}
