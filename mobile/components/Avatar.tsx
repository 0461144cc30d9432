import { avatarColorOf } from '@triplicate/domain/look/tokens';
import { initialsOf } from '@triplicate/domain/values/text';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from './Text';

export function Avatar({ name, large }: { name: string; large?: boolean }) {
  return (
    <View
      aria-hidden
      style={{ backgroundColor: avatarColorOf(name) }}
      className={clsx(
        'items-center justify-center',
        large ? 'h-20 w-20 rounded-sheet' : 'h-9 w-9 rounded-full',
      )}
    >
      <Text variant={large ? 'display' : 'pill'} color="toast-title" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
