import { limits } from '@plotside/contract';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { extractOtp } from './otp-text';

const hiddenInputStyle = {
  // iOS sends no touches to a view under 0.01, which would disable the paste menu.
  opacity: 0.02,
  // A tap then always lands after the text, which keeps the caret at the end.
  fontSize: 1,
};

interface CodeFieldProps {
  value: string;
  onChange: (code: string) => void;
}

/** One cell per digit, under a single invisible input that takes typing, paste and autofill. */
export function CodeField({ value, onChange }: CodeFieldProps) {
  const { t } = useTranslation('auth');
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: limits.otpLength }, (_, index) => (
          <View
            key={index}
            className={`min-h-14 flex-1 items-center justify-center rounded-xl border-2 bg-brand-surface ${index === value.length ? 'border-brand-end' : 'border-brand-surface'}`}
          >
            <Text size="heading" weight="bold">
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('verify.code')}
        autoComplete="one-time-code"
        inputMode="numeric"
        value={value}
        onChangeText={(text) => onChange(extractOtp(text))}
        className="absolute inset-0 text-transparent outline-none"
        style={hiddenInputStyle}
      />
    </View>
  );
}
