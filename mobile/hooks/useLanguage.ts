import type { Language } from '@plotside/contract';
import { useTranslation } from 'react-i18next';
import { getLanguage } from '@/i18n';

/** The current language. The component renders again when it changes. */
export function useLanguage(): Language {
  useTranslation();
  return getLanguage();
}
