import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';

export function FloatingButton({ label, onPress }: { label: string; onPress(): void }) {
  const insets = useSafeAreaInsets();

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => void onPress()}
      style={{ marginRight: insets.right, marginBottom: insets.bottom }}
      className="absolute bottom-6 right-5 h-14 w-14 items-center justify-center rounded-full bg-brand shadow-lg active:opacity-80"
    >
      <Icon name="add" size={30} color="white" />
    </Pressable>
  );
}
