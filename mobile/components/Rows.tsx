import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

/** One rounded block of divided rows. */
export function Rows({ children }: { children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-card bg-card">
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <View className="mx-4 h-px bg-divider" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
