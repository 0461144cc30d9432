import { darkColors, fixedColors, lightColors } from '@triplicate/domain/look/tokens';
import { useColorScheme } from 'react-native';

const light = { ...fixedColors, ...lightColors };
const dark = { ...fixedColors, ...darkColors };

export type Color = keyof typeof light;

/** For props that take a colour and not a class. */
export function useColors() {
  return useColorScheme() === 'dark' ? dark : light;
}
