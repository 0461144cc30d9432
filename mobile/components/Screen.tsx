import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from './Header';

/** A header over content that fills the screen, such as a list. */
export function Screen({ children, ...header }: HeaderProps & { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <Header {...header} />
      {children}
    </View>
  );
}
