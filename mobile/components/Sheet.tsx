import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
  /** Takes nearly the whole screen, for a list. */
  tall?: boolean;
  children: ReactNode;
}

/** Shown for as long as it is mounted. */
export function Sheet({ title, onClose, tall, children }: Props) {
  const { top, right, bottom, left } = useSafeAreaInsets();

  return (
    <Overlay onBack={onClose}>
      <Pressable aria-hidden onPress={onClose} className="absolute inset-0 bg-black/50" />
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          justifyContent: 'flex-end',
          paddingTop: top + 24,
          paddingRight: right,
          paddingLeft: left,
          pointerEvents: 'box-none',
        }}
      >
        <View
          style={{ paddingBottom: bottom + 16 }}
          className={clsx(
            'w-full max-w-2xl shrink gap-3 self-center rounded-t-sheet bg-sheet px-4',
            tall && 'flex-1',
          )}
        >
          <View>
            <View className="mt-2 h-1 w-10 self-center rounded-full bg-divider" />
            <View className="flex-row items-center pl-touch">
              <Text role="heading" variant="title" numberOfLines={2} className="flex-1 text-center">
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
