import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Past this size of system text, a label no longer fits in a phone's column. */
const MAX_SCALE_IN_COLUMNS = 1.25;

/** Fields in equal columns, or one under another when the text is large. */
export function SideBySide({ children }: { children: ReactNode }) {
  const stacked = useWindowDimensions().fontScale > MAX_SCALE_IN_COLUMNS;

  return (
    <View className={stacked ? 'gap-3' : 'flex-row gap-3'}>
      {Children.map(
        children,
        (child) => child && <View className={stacked ? 'w-full' : 'flex-1'}>{child}</View>,
      )}
    </View>
  );
}
