import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';
import { useMessageActions } from './MessageActions';

/** Props that offer a message's options as a screen reader action. */
export function useOptionsAccessibility(messageId: string): AccessibilityProps {
  const { t } = useTranslation('feed');
  const { openOptions } = useMessageActions();
  return {
    accessible: true,
    accessibilityActions: [{ name: 'longpress', label: t('actions.title') }],
    onAccessibilityAction: () => openOptions(messageId),
  };
}
