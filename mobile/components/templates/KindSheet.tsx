import { fieldKindLabels, type FieldKind } from '@triplicate/domain/templates/template';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

export const kindIcons: Record<FieldKind, IconName> = {
  shortText: 'text-outline',
  text: 'reader-outline',
  number: 'calculator-outline',
  currency: 'cash-outline',
  date: 'calendar-outline',
  time: 'time-outline',
  checkbox: 'checkbox-outline',
  choice: 'radio-button-on-outline',
  multipleChoice: 'checkmark-done-outline',
  employee: 'person-outline',
  material: 'cube-outline',
  photo: 'camera-outline',
  signature: 'pencil-outline',
  crewSignOn: 'people-outline',
  rows: 'grid-outline',
  heading: 'bookmark-outline',
};

interface Props<Kind> {
  kinds: readonly Kind[];
  onPick(kind: Kind): void;
  onClose(): void;
}

export function KindSheet<Kind extends FieldKind>({ kinds, onPick, onClose }: Props<Kind>) {
  function pick(kind: Kind) {
    onClose();
    onPick(kind);
  }

  return (
    <Sheet title="Kind of field" onClose={onClose}>
      <ScrollView className="grow-0" contentContainerClassName="flex-row flex-wrap">
        {kinds.map((kind) => (
          <View key={kind} className="w-1/2 p-1">
            <Pressable
              role="button"
              aria-label={fieldKindLabels[kind]}
              onPress={() => pick(kind)}
              className="min-h-control grow flex-row items-center gap-2 rounded-button bg-tile px-3 py-2 active:opacity-60"
            >
              <Icon name={kindIcons[kind]} color="accent" />
              <Text variant="label" className="flex-1">
                {fieldKindLabels[kind]}
              </Text>
            </Pressable>
          </View>
        ))}
      </ScrollView>
    </Sheet>
  );
}
