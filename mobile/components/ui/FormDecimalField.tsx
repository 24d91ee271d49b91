import { formatDecimal, formatDecimalInput, parseDecimal } from '@plotside/contract';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useLanguage } from '@/hooks/useLanguage';
import { Button } from './Button';
import type { FormTextFieldProps } from './FormTextField';
import { TextField } from './TextField';

/**
 * A number field for a value that `decimalTextSchema` validates. When the text is ambiguous, as
 * "1.500" is, it offers both readings under the error.
 */
export function FormDecimalField<Values extends FieldValues, Output>({
  control,
  name,
  className = '',
  ...props
}: FormTextFieldProps<Values, Output>) {
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name });
  const text = field.value ?? '';
  const parsed = parseDecimal(text);
  return (
    <View className={`gap-2 ${className}`}>
      <TextField
        inputMode="decimal"
        {...props}
        ref={field.ref}
        value={text}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
      {fieldState.error && parsed.status === 'ambiguous' && (
        <View className="flex-row flex-wrap gap-2">
          {parsed.candidates.map((candidate) => (
            <Button
              key={candidate}
              variant="secondary"
              className="grow"
              label={formatDecimal(candidate, language)}
              onPress={() => field.onChange(formatDecimalInput(candidate, language))}
            />
          ))}
        </View>
      )}
    </View>
  );
}
