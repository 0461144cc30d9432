import { roleLabels, type Person } from '@triplicate/domain/company/person';
import { MAX_PEOPLE_PER_LIST, TOO_MANY_PEOPLE } from '@triplicate/domain/forms/routing';
import { matchesSearch } from '@triplicate/domain/values/search';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Field, type InputProps } from '@/components/fields/Field';
import { Notice } from '@/components/Notice';
import { PickerSheet } from '@/components/PickerSheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toasts';
import { RemovableChip } from './RemovableChip';

interface Props extends InputProps<string[]> {
  hint: string;
  addLabel: string;
  emptyMessage: string;
  /** Named by the office, so the author can't remove them. */
  fixed?: Person[];
  options: Person[];
}

function FixedChip({ name }: { name: string }) {
  return (
    <Chip
      role="button"
      selected={false}
      icon="lock-closed-outline"
      label={name}
      accessibilityLabel={`${name}, set by the office`}
      onPress={() => showToast('info', 'Set by the office', `Only the office can remove ${name}.`)}
    />
  );
}

export function PeopleField(props: Props) {
  const { label, hint, addLabel, emptyMessage, fixed = [], options, value, onChange } = props;
  const [picking, setPicking] = useState(false);
  const [search, setSearch] = useState('');
  const picked = options.filter(({ id }) => value.includes(id));
  const full = value.length >= MAX_PEOPLE_PER_LIST;

  function toggle({ id }: Person) {
    if (value.includes(id)) onChange(value.filter((other) => other !== id));
    else if (!full) onChange([...value, id]);
  }

  function close() {
    setPicking(false);
    setSearch('');
  }

  return (
    <Field label={label}>
      <View className="flex-row flex-wrap gap-x-2">
        {fixed.map(({ id, name }) => (
          <FixedChip key={id} name={name} />
        ))}
        {picked.map((person) => (
          <RemovableChip key={person.id} label={person.name} onRemove={() => toggle(person)} />
        ))}
        <Chip
          role="button"
          selected={false}
          icon="add"
          label={addLabel}
          onPress={() => setPicking(true)}
        />
      </View>
      <Text variant="caption" color="secondary">
        {hint}
      </Text>
      {picking && (
        <PickerSheet
          title={label}
          search={search}
          onSearch={setSearch}
          items={options.filter(({ name, email }) => matchesSearch(search, name, email))}
          describe={({ id, name, role, email }) => ({
            label: name,
            detail: `${roleLabels[role]} · ${email}`,
            checked: value.includes(id),
          })}
          emptyMessage={emptyMessage}
          onPick={toggle}
          onClose={close}
        >
          {full && <Notice tone="orange" title={TOO_MANY_PEOPLE} />}
          <Button label="Done" onPress={close} />
        </PickerSheet>
      )}
    </Field>
  );
}
