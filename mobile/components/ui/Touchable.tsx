import { useId } from 'react';
import { TouchableOpacity, type TouchableOpacityProps } from 'react-native';
import { acceptPress } from './double-tap';

const CONTROL_ROLES = ['button', 'radio', 'switch', 'tab'] as const;

/** The base of everything that can be tapped: a button role and visible press feedback. */
export function Touchable({ role = 'button', onPress, ...props }: TouchableOpacityProps) {
  const controlId = useId();
  // On a phone, `TouchableOpacity` drops `role` and forwards `accessibilityRole` only.
  const accessibilityRole = CONTROL_ROLES.find((controlRole) => controlRole === role);
  return (
    <TouchableOpacity
      role={role}
      accessibilityRole={accessibilityRole}
      activeOpacity={0.7}
      onPress={onPress && ((event) => acceptPress(controlId) && onPress(event))}
      {...props}
    />
  );
}
