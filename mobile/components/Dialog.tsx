import { toneClasses } from '@triplicate/domain/look/tokens';
import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/hooks/useBackButton';
import type { Question } from '@/store/dialogStore';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** About half a row. Buttons whose labels need more are stacked. */
const ANSWER = 'min-w-[47%] max-w-full grow';

export interface DialogProps {
  question: Question;
  answer(confirmed: boolean): void;
}

function Dialog({ question, answer }: DialogProps) {
  const { icon, title, message, confirmLabel, cancelLabel = 'Cancel', danger } = question;
  const { top, bottom } = useSafeAreaInsets();
  const tone = danger ? 'red' : 'violet';
  const cancel = () => answer(false);

  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(cancel);

  return (
    <View className="absolute inset-0 items-center justify-center bg-black/50 p-5">
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={cancel}
        style={{ marginTop: top, marginBottom: bottom }}
        className="w-full max-w-md shrink gap-5 rounded-sheet border border-divider bg-sheet p-5"
      >
        <ScrollView className="grow-0" contentContainerClassName="gap-2">
          <View
            className={clsx(
              'mb-2 h-touch w-touch items-center justify-center rounded-full',
              toneClasses[tone].background,
            )}
          >
            <Icon name={icon} size={24} color={tone} />
          </View>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="detail" color="secondary">
            {message}
          </Text>
        </ScrollView>
        <View className="flex-row flex-wrap gap-3">
          {cancelLabel !== null && (
            <View className={ANSWER}>
              <Button variant="outline" label={cancelLabel} onPress={cancel} />
            </View>
          )}
          <View className={ANSWER}>
            <Button
              variant={danger ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </View>
    </View>
  );
}

/** Draws a dialog over its children. It is no Modal, since iOS can't swap one Modal for another. */
export function UnderDialog({
  dialog,
  children,
}: {
  dialog: DialogProps | null;
  children: ReactNode;
}) {
  return (
    <>
      <View aria-hidden={dialog !== null} collapsable={false} className="flex-1">
        {children}
      </View>
      {dialog && <Dialog {...dialog} />}
    </>
  );
}
