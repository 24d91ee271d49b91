import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '@/hooks/usePlatform';
import { Dialog } from './Dialog';

/** Explains a denied permission and leads to the system settings. */
export function PermissionDialog(props: Omit<ComponentProps<typeof Dialog>, 'action'>) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const openSettings = () => {
    props.onClose();
    return platform.openSettings();
  };
  return (
    <Dialog
      closeLabel={t('notNow')}
      {...props}
      action={{ label: t('openSettings'), onPress: openSettings }}
    />
  );
}
