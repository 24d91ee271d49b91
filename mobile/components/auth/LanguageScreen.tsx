import { languages, type Language } from '@plotside/contract';
import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { FIXED_TEXT_MAXIMUM_SCALE } from '@/components/ui/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { languageNames } from '@/i18n';
import { selectLanguage, setLanguage } from '@/store/session';

function getDeviceLanguage(): Language {
  return languages.find((language) => language === getLocales()[0].languageCode) ?? 'en';
}

/** Speaks the device's language until one is chosen. */
export function LanguagePicker({ onChosen }: { onChosen?: () => void }) {
  const dispatch = useAppDispatch();
  const suggestedLanguage = useAppSelector(selectLanguage) ?? getDeviceLanguage();
  const { t } = useTranslation('auth', { lng: suggestedLanguage });
  const chooseLanguage = useAsyncAction(async (language: Language) => {
    await dispatch(setLanguage(language)).unwrap();
    onChosen?.();
  });
  return (
    <Screen>
      <ScrollContent
        footer={
          <>
            <ErrorNotice message={chooseLanguage.errorMessage} />
            <Text
              weight="semibold"
              maxFontSizeMultiplier={FIXED_TEXT_MAXIMUM_SCALE}
              className="text-center"
            >
              {t('language.choose')}
            </Text>
            {languages.map((language) => (
              <Button
                key={language}
                variant={language === suggestedLanguage ? 'primary' : 'secondary'}
                label={languageNames[language]}
                onPress={() => chooseLanguage.run(language)}
              />
            ))}
          </>
        }
      >
        <View className="grow justify-center gap-2 py-2">
          <Illustration icon="sprout" />
          <Text
            role="heading"
            size="display"
            weight="bold"
            allowFontScaling={false}
            className="mt-4 text-center"
          >
            Plotside
          </Text>
          {/* At a larger scale, it would push the buttons off a small screen. */}
          <Text
            color="secondary"
            maxFontSizeMultiplier={FIXED_TEXT_MAXIMUM_SCALE}
            className="px-4 text-center"
          >
            {t('language.tagline')}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}

export function LanguageScreen() {
  return <LanguagePicker onChosen={useGoBack()} />;
}
