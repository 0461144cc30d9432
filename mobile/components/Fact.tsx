import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type TextColor } from './Text';

interface Props {
  label: string;
  /** Of a value that is text. */
  color?: TextColor;
  children: ReactNode;
}

/** One of some `Rows`. Short text stands beside its label, and anything else under it. */
export function Fact({ label, color, children }: Props) {
  const isText = typeof children === 'string';

  return (
    <View className={isText ? 'flex-row flex-wrap items-center gap-y-1 p-4' : 'gap-1 p-4'}>
      <Text variant="detail" color="secondary" className="min-w-[50%] max-w-full pr-2">
        {label}
      </Text>
      {isText ? (
        <Text selectable color={color} className="max-w-full">
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}
