import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FieldFrame, getControlClass, type FieldFrameProps } from './FieldFrame';
import { colors } from './theme';

export interface TextFieldProps extends FieldFrameProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  // `text-input` has no line height, with which iOS would draw a single line off center.
  const shapeClass = inputProps.multiline ? 'rounded-card text-body' : 'rounded-control text-input';
  return (
    <FieldFrame label={label} hint={hint} error={error} className={className}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={`font-inter text-primary outline-none ${shapeClass} ${getControlClass(!!error, isFocused)}`}
        style={inputProps.multiline && { minHeight: 92 }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
    </FieldFrame>
  );
}
