import { clsx } from 'clsx';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon } from './Icon';
import { Text } from './Text';

const ABOVE_FOOTER = 92;

const TYPES = {
  success: { background: 'bg-toast-success', icon: 'checkmark-circle-outline', shownMs: 2500 },
  info: { background: 'bg-toast-info', icon: 'information-circle-outline', shownMs: 4000 },
  warning: { background: 'bg-toast-warning', icon: 'warning-outline', shownMs: 6000 },
  error: { background: 'bg-toast-error', icon: 'alert-circle-outline', shownMs: 6000 },
} as const;

export function showToast(type: keyof typeof TYPES, title: string, detail = ''): void {
  Toast.show({ type, text1: title, text2: detail, visibilityTime: TYPES[type].shownMs });
  AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
}

const config: ToastConfig = {};
for (const [type, { background, icon }] of Object.entries(TYPES)) {
  config[type] = ({ text1, text2, isVisible }) => (
    <View
      aria-hidden={!isVisible}
      className={clsx(
        'w-11/12 max-w-md flex-row items-center gap-3 rounded-card px-4 py-3',
        background,
      )}
    >
      <Icon name={icon} size={24} color="toast-title" />
      <View className="flex-1">
        <Text variant="label" color="toast-title">
          {text1}
        </Text>
        {text2 ? (
          <Text variant="caption" color="toast-detail">
            {text2}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  // The library avoids only iOS's keyboard, and not the footer that rides on it.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

  return (
    <Toast
      config={config}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(bottom, keyboardHeight) + ABOVE_FOOTER}
    />
  );
}
