import { ActivityIndicator } from 'react-native';
import { useColors } from '@/hooks/useColors';

export function Spinner({ label, large }: { label: string; large?: boolean }) {
  const { accent } = useColors();

  return (
    <ActivityIndicator
      accessible
      aria-label={label}
      color={accent}
      size={large ? 'large' : 'small'}
    />
  );
}
