import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useGoBack } from '@/hooks/useGoBack';
import { confirmDiscard, DiscardGuard } from './DiscardGuard';
import { Header, type HeaderProps } from './Header';

/** The header of a form that keeps no draft. While `isDirty`, leaving needs a confirmation. */
export function FormHeader({ isDirty, ...headerProps }: HeaderProps & { isDirty: boolean }) {
  const goBack = useGoBack();

  // `usePreventRemove` does not apply, because a tab navigator never removes a route.
  useEffect(() => {
    if (!isDirty || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      confirmDiscard(goBack);
      return true;
    });
    return () => subscription.remove();
  }, [goBack, isDirty]);

  return (
    <>
      <Header {...headerProps} onBack={() => confirmDiscard(goBack)} />
      {isDirty && <DiscardGuard />}
    </>
  );
}
