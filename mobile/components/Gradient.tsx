import { brandGradient } from '@triplicate/domain/look/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

/** Fills its parent with the violet gradient. */
export function Gradient() {
  return (
    <LinearGradient
      colors={brandGradient}
      start={[0, 0.5]}
      end={[1, 0.5]}
      style={StyleSheet.absoluteFill}
    />
  );
}
