import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useColors } from '@/hooks/useColors';
import type { DatePickerProps } from '@/lib/device';

/** Android's picker is a dialog of its own, and reopens whenever a prop changes. */
function AndroidPicker({ mode, value, onPick, onCancel }: DatePickerProps) {
  const [dialog] = useState(
    <DateTimePicker
      mode={mode}
      value={value}
      onValueChange={(_event, picked) => onPick(picked)}
      onDismiss={onCancel}
    />,
  );

  return dialog;
}

/** iOS gives only the calendar or the wheels, so they go in a sheet. */
function IosPicker({ title, mode, value, onPick, onCancel }: DatePickerProps) {
  const [shown, setShown] = useState(value);
  const colors = useColors();

  return (
    <Sheet title={title} onClose={onCancel}>
      <ScrollView className="grow-0" contentContainerClassName="items-center">
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={shown}
          accentColor={colors.accent}
          onValueChange={(_event, picked) => setShown(picked)}
        />
      </ScrollView>
      <Button label="Done" onPress={() => onPick(shown)} />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
