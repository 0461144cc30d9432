import { toneClasses, type Tone } from '@triplicate/domain/look/tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  tone: Tone;
  title: string;
  message?: string | null;
  /** Buttons, in a row underneath. */
  children?: ReactNode;
}

export function Notice({ tone, title, message, children }: Props) {
  return (
    <View className={clsx('gap-3 rounded-card p-4', toneClasses[tone].background)}>
      <View accessible role="alert" className="flex-row gap-2">
        <Icon
          name={tone === 'red' ? 'alert-circle-outline' : 'information-circle-outline'}
          color={tone}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="label" color={tone}>
            {title}
          </Text>
          {message ? <Text variant="detail">{message}</Text> : null}
        </View>
      </View>
      {children ? <View className="flex-row gap-2">{children}</View> : null}
    </View>
  );
}
