import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UnderDialog, type DialogProps } from '@/components/Dialog';
import { Overlay } from '@/components/Overlay';

interface Props {
  /** Asked here, because `confirm` draws its dialog underneath. */
  dialog: DialogProps | null;
  onBack(): void;
  children: ReactNode;
}

export function BlackScreen({ dialog, onBack, children }: Props) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };

  return (
    <Overlay onBack={dialog ? () => dialog.answer(false) : onBack}>
      <StatusBar style="light" />
      <UnderDialog dialog={dialog}>
        <View className="flex-1 bg-black" style={padding}>
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            {children}
          </KeyboardAvoidingView>
        </View>
      </UnderDialog>
    </Overlay>
  );
}
