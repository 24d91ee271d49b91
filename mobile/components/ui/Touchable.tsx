import { TouchableOpacity, type TouchableOpacityProps } from 'react-native';

/** The base of everything that can be tapped: a button role and visible press feedback. */
export function Touchable(props: TouchableOpacityProps) {
  return <TouchableOpacity role="button" activeOpacity={0.7} {...props} />;
}
