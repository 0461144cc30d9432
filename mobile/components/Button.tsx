import { clsx } from 'clsx';
import { ActivityIndicator, Pressable } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { box: 'bg-brand', color: 'white' },
  outline: { box: 'border border-outline', color: 'ink' },
  grey: { box: 'bg-card', color: 'ink' },
  danger: { box: 'bg-destructive', color: 'white' },
  dangerTint: { box: 'bg-red-tint', color: 'red' },
  link: { box: '', color: 'accent' },
} as const;

interface Props {
  label: string;
  /** For a screen with several buttons that read the same. */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  grow,
}: Props) {
  const { box, color } = VARIANTS[variant];
  const colors = useColors();

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      className={clsx(
        'min-h-control flex-row items-center justify-center gap-2 overflow-hidden rounded-button px-4 py-2 active:opacity-70',
        box,
        grow && 'flex-1',
        disabled && 'opacity-40',
      )}
    >
      {variant === 'primary' && <Gradient />}
      {busy && <ActivityIndicator color={colors[color]} />}
      {icon && !busy && <Icon name={icon} color={color} />}
      <Text variant="button" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
