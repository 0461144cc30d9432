import { nameOf, placed, type Part } from '@triplicate/domain/templates/builder';
import { AccessibilityInfo, View } from 'react-native';
import { IconButton } from '@/components/IconButton';

interface Props<Of> {
  part: Of;
  parts: Of[];
  onChange(parts: Of[]): void;
}

/** The way to reorder without dragging: with a screen reader, or in gloves. */
export function MoveButtons<Of extends Part>({ part, parts, onChange }: Props<Of>) {
  const index = parts.findIndex(({ key }) => key === part.key);
  const name = nameOf(part);

  function moveTo(position: number) {
    onChange(placed(parts, part, position));
    AccessibilityInfo.announceForAccessibility(`${name} is now number ${position + 1}`);
  }

  return (
    <>
      <View className="h-touch w-touch">
        {index > 0 && (
          <IconButton icon="arrow-up" label={`Move ${name} up`} onPress={() => moveTo(index - 1)} />
        )}
      </View>
      <View className="h-touch w-touch">
        {index < parts.length - 1 && (
          <IconButton
            icon="arrow-down"
            label={`Move ${name} down`}
            onPress={() => moveTo(index + 1)}
          />
        )}
      </View>
    </>
  );
}
