import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from './theme';

/** A view on the brand gradient, dark enough for white text. */
export function Gradient({ className = '', children, ...props }: ViewProps) {
  return (
    <View className={`overflow-hidden ${className}`} {...props}>
      <LinearGradient
        colors={[colors['brand-start'], colors['brand-end']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
