import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors, type Color } from '@/hooks/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 20, color = 'ink' }: Props) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
