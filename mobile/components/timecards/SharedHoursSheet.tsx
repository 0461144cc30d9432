import { zodResolver } from '@hookform/resolvers/zod';
import {
  namesOf,
  sharedHoursSchema,
  takesSharedHours,
  type SharedHours,
} from '@triplicate/domain/timecards/crew';
import type { Worker } from '@triplicate/domain/timecards/timecard';
import { useForm } from 'react-hook-form';
import { ScrollView } from 'react-native';
import * as z from 'zod';
import { Button } from '@/components/Button';
import { SuggestingField } from '@/components/fields/SuggestingField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormInput } from '@/hooks/useFormInput';
import { HoursFields } from './HoursFields';

const USUAL_DAY: SharedHours = { regHours: '8', otHours: '0', costCode: '' };
const resolver = zodResolver(z.object({ shared: sharedHoursSchema }));

interface Props {
  crew: Worker[];
  costCodes: string[];
  onApply(shared: SharedHours): void;
  /** Also called after applying. */
  onClose(): void;
}

export function SharedHoursSheet({ crew, costCodes, onApply, onClose }: Props) {
  const form = useForm({ resolver, defaultValues: { shared: USUAL_DAY } });
  const { value: shared, onChange } = useFormInput(form.control, 'shared');
  const change = (changes: Partial<SharedHours>) => onChange({ ...shared, ...changes });
  const leftAlone = crew.filter((worker) => !takesSharedHours(worker));

  const apply = form.handleSubmit((valid) => {
    onClose();
    onApply(valid.shared);
  });

  return (
    <Sheet title="Hours for everyone" onClose={onClose}>
      <ScrollView
        className="grow-0"
        contentContainerClassName="gap-4"
        keyboardShouldPersistTaps="handled"
      >
        <HoursFields
          hours={shared}
          error={form.formState.errors.shared?.regHours?.message}
          onChange={change}
        />
        <SuggestingField
          label="Cost code"
          placeholder="Keep each person’s own"
          autoCorrect={false}
          suggestions={costCodes}
          value={shared.costCode}
          onChange={(costCode) => change({ costCode })}
        />
        {leftAlone.length > 0 && (
          <Text variant="detail" color="secondary">
            {`Anyone who is absent or has several lines stays as they are: ${namesOf(leftAlone)}.`}
          </Text>
        )}
      </ScrollView>
      <Button label="Apply" onPress={apply} />
    </Sheet>
  );
}
