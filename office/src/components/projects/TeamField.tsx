import { roleLabels, type Person } from '@triplicate/domain/company/person';
import { CheckboxList } from '@/components/CheckboxList';
import { Loaded } from '@/components/Loaded';
import { usePeople } from '@/hooks/usePeople';

function optionOf({ id, name, role, email }: Person) {
  return { id, label: name, hint: `${roleLabels[role]} · ${email}` };
}

export function TeamField(props: { value: string[]; onChange(teamIds: string[]): void }) {
  return (
    <Loaded query={usePeople()}>
      {(people) => (
        <CheckboxList
          label="Team"
          options={people.filter((person) => person.active).map(optionOf)}
          emptyMessage="Nobody has been invited yet."
          {...props}
        />
      )}
    </Loaded>
  );
}
