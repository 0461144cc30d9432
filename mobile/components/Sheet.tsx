import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { Keyboard, Pressable, View, type ViewProps } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowShape } from '@/hooks/useWindowShape';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const PULL_TO_CLOSE = 80;

/** How far the sheet has been pulled down, and the props for what it is pulled by. */
function usePull(onClose: () => void) {
  const [start, setStart] = useState(0);
  const [pulled, setPulled] = useState(0);

  const handle: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => setStart(nativeEvent.pageY),
    onResponderMove: ({ nativeEvent }) => setPulled(Math.max(0, nativeEvent.pageY - start)),
    onResponderTerminate: () => setPulled(0),
    onResponderRelease() {
      setPulled(0);
      if (pulled > PULL_TO_CLOSE) onClose();
    },
  };

  return { pulled, handle };
}

interface Props {
  title: string;
  onClose(): void;
  /** Takes nearly the whole height of a phone, for a list. */
  tall?: boolean;
  /** Closing would lose something, so a stray touch beside the sheet leaves it open. */
  holdsWork?: boolean;
  children: ReactNode;
}

/** Shown for as long as it is mounted: at the foot of a phone, or in the middle of a tablet. */
export function Sheet({ title, onClose, tall, holdsWork, children }: Props) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const shape = useWindowShape();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const { pulled, handle } = usePull(onClose);

  const floats = shape === 'tablet';
  // On a phone's side, the keyboard leaves room for the title or for the field, and not for both.
  const cramped = typing && shape === 'sideways';
  const foot = floats ? { marginBottom: bottom + 24 } : { paddingBottom: bottom + 16 };

  return (
    <Overlay onBack={onClose}>
      <Pressable
        aria-hidden
        testID="scrim"
        onPress={holdsWork ? Keyboard.dismiss : onClose}
        className="absolute inset-0 bg-black/50"
      />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the room left for that goes under it too.
        keyboardVerticalOffset={-bottom}
        style={{
          flex: 1,
          justifyContent: floats ? 'center' : 'flex-end',
          paddingTop: cramped ? top : top + 24,
          paddingRight: right,
          paddingLeft: left,
          pointerEvents: 'box-none',
        }}
      >
        <View
          onAccessibilityEscape={onClose}
          style={{ ...foot, top: pulled }}
          className={clsx(
            'w-full shrink gap-3 self-center bg-sheet',
            floats
              ? 'max-h-[800px] max-w-xl rounded-sheet border border-divider px-6 pb-6 pt-1'
              : 'max-w-2xl rounded-t-sheet px-4',
            tall && 'flex-1',
          )}
        >
          {!cramped && (
            <View {...(floats ? null : handle)} className="pt-2">
              {!floats && <View className="h-1 w-10 self-center rounded-full bg-divider" />}
              <View className="-mx-3 flex-row items-center pl-touch">
                <Text
                  role="heading"
                  variant="title"
                  numberOfLines={2}
                  className="flex-1 text-center"
                >
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
            </View>
          )}
          {children}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
