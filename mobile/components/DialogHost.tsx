import { toneClasses } from '@triplicate/domain/look/tokens';
import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useBackButton } from '@/hooks/useBackButton';
import { useDialogStore, type Question } from '@/store/dialogStore';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

function Dialog({ question, answer }: { question: Question; answer(confirmed: boolean): void }) {
  const { icon, title, message, confirmLabel, cancelLabel = 'Cancel', danger } = question;
  const tone = danger ? 'red' : 'violet';

  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(() => answer(false));

  return (
    <View className="absolute inset-0 items-center justify-center bg-black/50 p-5">
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        className="max-h-full w-full max-w-md gap-5 rounded-sheet bg-sheet p-5"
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
        <View className="flex-row gap-3">
          {cancelLabel !== null && (
            <Button grow variant="outline" label={cancelLabel} onPress={() => answer(false)} />
          )}
          <Button
            grow
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
        </View>
      </View>
    </View>
  );
}

/** Draws `confirm`'s dialog over the app. It is no Modal, since iOS can't swap one Modal for another. */
export function DialogHost({ children }: { children: ReactNode }) {
  const open = useDialogStore((dialogs) => dialogs.open);

  return (
    <>
      <View aria-hidden={open !== null} collapsable={false} className="flex-1">
        {children}
      </View>
      {open && <Dialog {...open} />}
    </>
  );
}
