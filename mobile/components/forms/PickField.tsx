import type { Picked } from '@triplicate/domain/forms/answers';
import type { PickKind } from '@triplicate/domain/forms/picks';
import { useState } from 'react';
import type { InputProps } from '@/components/fields/Field';
import { PressField } from '@/components/fields/PressField';
import { EmployeePicker } from '@/components/lists/EmployeePicker';
import { MaterialPicker } from '@/components/lists/MaterialPicker';

const PROMPTS = {
  employee: { icon: 'person-outline', placeholder: 'Pick an employee' },
  material: { icon: 'cube-outline', placeholder: 'Pick a material' },
} as const;

interface Props extends InputProps<Picked | null> {
  kind: PickKind;
  projectId: string;
}

export function PickField({ kind, projectId, value, onChange, ...field }: Props) {
  const [picking, setPicking] = useState(false);

  const pick = ({ id, name }: Picked) => onChange({ id, name });
  const sheet = { projectId, onClose: () => setPicking(false) };

  return (
    <>
      <PressField
        {...field}
        {...PROMPTS[kind]}
        text={value?.name ?? ''}
        onPress={() => setPicking(true)}
        onClear={() => onChange(null)}
      />
      {picking && kind === 'employee' && (
        <EmployeePicker {...sheet} onPick={(employees) => employees.forEach(pick)} />
      )}
      {picking && kind === 'material' && <MaterialPicker {...sheet} onPick={pick} />}
    </>
  );
}
