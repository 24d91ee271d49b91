import { FieldFrame, getControlClass, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldFrameProps {
  value: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function SelectField({
  value,
  placeholder = '',
  icon = 'chevron-down',
  onPress,
  ...frameProps
}: SelectFieldProps) {
  const text = value ?? placeholder;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text}`}
        onPress={onPress}
        className={`flex-row items-center gap-1 rounded-control ${getControlClass(!!frameProps.error)}`}
      >
        {/* With `flex-1`, a phone would size the field as if it had no text. */}
        <Text color={value ? 'primary' : 'secondary'} className="mr-auto shrink">
          {text}
        </Text>
        <Icon name={icon} size={20} />
      </Touchable>
    </FieldFrame>
  );
}
