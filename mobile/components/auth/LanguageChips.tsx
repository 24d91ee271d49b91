import { languages, type Language } from '@plotside/contract';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppDispatch } from '@/hooks/useStore';
import { languageNames } from '@/i18n';
import { setLanguage } from '@/store/session';

export const languageOptions = languages.map((value) => ({ value, label: languageNames[value] }));

/** Switches the app's language at once, offline too. */
export function LanguageChips() {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const changeLanguage = useAsyncAction(
    (language: Language) => dispatch(setLanguage(language)).unwrap(),
    useToast(),
  );
  return (
    <ChipGroup
      label={t('language.label')}
      options={languageOptions}
      value={useLanguage()}
      onChange={(language) => void changeLanguage.run(language)}
    />
  );
}
