import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A label over its value, as one of some `Rows`. */
export function Fact({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="gap-1 p-4">
      <Text variant="detail" color="secondary">
        {label}
      </Text>
      {typeof children === 'string' ? <Text selectable>{children}</Text> : children}
    </View>
  );
}
