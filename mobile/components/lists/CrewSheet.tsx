import { countOf } from '@triplicate/domain/values/text';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { PickerSheet, type PickerSheetProps } from '@/components/PickerSheet';

interface Props<Member> extends Omit<PickerSheetProps<Member>, 'onPick' | 'children'> {
  onPick(ticked: Member[]): void;
}

/** A picker in which several employees are ticked, and then added together. */
export function CrewSheet<Member extends { id: string }>({
  describe,
  onPick,
  ...sheet
}: Props<Member>) {
  const [ticked, setTicked] = useState<Member[]>([]);

  const isTicked = (member: Member) => ticked.some(({ id }) => id === member.id);
  const unticked = sheet.items.filter((member) => !isTicked(member));

  function toggle(member: Member) {
    setTicked(isTicked(member) ? ticked.filter(({ id }) => id !== member.id) : [...ticked, member]);
  }

  return (
    <PickerSheet
      {...sheet}
      holdsWork={ticked.length > 0}
      describe={(member) => ({ ...describe(member), checked: isTicked(member) })}
      onPick={toggle}
    >
      <View className="flex-row gap-3">
        <Button
          variant="outline"
          label={`All ${sheet.items.length}`}
          accessibilityLabel={`Select all ${sheet.items.length}`}
          icon="checkmark-done-outline"
          disabled={unticked.length === 0}
          onPress={() => setTicked([...ticked, ...unticked])}
        />
        <Button
          grow
          label={ticked.length > 0 ? `Add ${countOf(ticked.length, 'employee')}` : 'Add'}
          disabled={ticked.length === 0}
          onPress={() => onPick(ticked)}
        />
      </View>
    </PickerSheet>
  );
}
