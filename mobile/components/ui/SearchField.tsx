import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { colors, FIXED_TEXT_MAXIMUM_SCALE } from './theme';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 rounded-control bg-field pl-4">
      <Icon name="magnify" color="secondary" />
      <TextInput
        {...props}
        aria-label={props.placeholder}
        inputMode="search"
        maxFontSizeMultiplier={FIXED_TEXT_MAXIMUM_SCALE}
        autoCorrect={false}
        placeholderTextColor={colors.secondary}
        className="mr-3 min-h-control min-w-0 flex-1 font-inter text-input text-primary outline-none"
      />
      {props.value !== '' && (
        <IconButton
          variant="plain"
          icon="close"
          label={t('clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
