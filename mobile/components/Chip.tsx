import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  role: 'radio' | 'checkbox' | 'button';
  selected: boolean;
  onPress(): void;
  /** Follows the label: a cross on a removable pick, a chevron on a chip that opens a sheet. */
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({ label, role, selected, onPress, icon, accessibilityLabel = label }: Props) {
  const color = selected ? 'violet' : 'secondary';

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => void onPress()}
      className="min-h-touch max-w-full justify-center py-1 active:opacity-60"
    >
      <View
        className={clsx(
          'min-h-10 min-w-touch flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1',
          selected ? 'border-accent bg-violet-tint' : 'border-divider bg-card',
        )}
      >
        <Text variant="label" color={color} className="shrink">
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} color={color} />}
      </View>
    </Pressable>
  );
}
