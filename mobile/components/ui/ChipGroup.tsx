import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A single choice among a few options. The chips fill the row and wrap when they do not fit. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-touch max-w-full grow justify-center rounded-control border px-2.5 ${isSelected ? 'border-primary bg-primary' : 'border-outline bg-white'}`}
          >
            <Text
              size="label"
              weight="semibold"
              color={isSelected ? 'white' : 'primary'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
