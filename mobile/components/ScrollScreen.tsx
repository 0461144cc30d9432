import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InvalidFieldsContext } from '@/context/InvalidFieldsContext';
import { useScrollToInvalid } from '@/hooks/useScrollToInvalid';
import { useWindowShape } from '@/hooks/useWindowShape';
import type { HeaderProps } from './Header';
import { Screen } from './Screen';

const CARET_MARGIN = 32;

interface Props extends HeaderProps {
  children: ReactNode;
  /** Buttons in a row that stays above the keyboard. */
  footer?: ReactNode;
  /** A form's count of tries to submit. Each new one scrolls to the first field with an error. */
  submitCount?: number;
}

/** A header over one scrolling column: a form, or a record to read. */
export function ScrollScreen({ children, footer, submitCount = 0, ...header }: Props) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollRef, contentRef, invalidFields } = useScrollToInvalid(submitCount);

  // On a phone's side, the keyboard leaves room for the field or for the footer, and not for both.
  const liftsFooter = useWindowShape() !== 'sideways';

  return (
    <Screen {...header}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        style={{ flex: 1 }}
        bottomOffset={(liftsFooter ? footerHeight : 0) + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={{ marginBottom: footer ? 0 : bottom }}
          className="w-full max-w-3xl gap-5 self-center px-4 pb-8 pt-2"
        >
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>

      {footer ? (
        <KeyboardStickyView enabled={liftsFooter} offset={{ opened: bottom }}>
          <View className="border-t border-divider bg-page" style={{ paddingBottom: bottom }}>
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              className="w-full max-w-3xl flex-row gap-3 self-center px-4 py-3"
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}
