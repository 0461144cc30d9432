import { Pressable } from 'react-native';
import type { Color } from '@/hooks/useColors';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  color?: Color;
  onPress(): void;
}

export function IconButton({ icon, label, color, onPress }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => void onPress()}
      className="h-touch w-touch items-center justify-center rounded-full active:opacity-50"
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}
