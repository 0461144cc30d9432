import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Fields in equal columns. */
export function SideBySide({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (child) => child && <View className="flex-1">{child}</View>)}
    </View>
  );
}
