import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal } from 'react-native';

/** A window over the whole app, shown for as long as it is mounted. `onBack` is Android's button. */
export function Overlay({ onBack, children }: { onBack(): void; children: ReactNode }) {
  // A keyboard that stayed up for a field underneath would cover it.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onBack}
    >
      {children}
    </Modal>
  );
}
