import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { useGoBack } from '@/hooks/useGoBack';
import { Dialog } from './Dialog';
import { Header, type HeaderProps } from './Header';

/** The header of a form that keeps no draft. While `isDirty`, going back needs a confirmation. */
export function FormHeader({ isDirty, ...headerProps }: HeaderProps & { isDirty: boolean }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [isConfirming, setIsConfirming] = useState(false);

  // `usePreventRemove` does not apply, because a tab navigator never removes a route.
  useEffect(() => {
    if (!isDirty || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsConfirming(true);
      return true;
    });
    return () => subscription.remove();
  }, [isDirty]);

  return (
    <>
      <Header {...headerProps} onBack={isDirty ? () => setIsConfirming(true) : goBack} />
      <Dialog
        icon="pencil-off-outline"
        title={t('discard.title')}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        closeLabel={t('discard.cancel')}
        action={{ label: t('discard.confirm'), variant: 'destructive', onPress: goBack }}
      />
    </>
  );
}
