import { isBlank, isBlankRow, type AnswerRow } from '@triplicate/domain/forms/answers';
import { MAX_LINES } from '@triplicate/domain/limits';
import type { Column } from '@triplicate/domain/templates/template';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Field, type InputProps } from '@/components/fields/Field';
import { useDevice } from '@/context/DeviceContext';
import { confirmRemoving } from '@/store/questions';
import { RowCard } from './RowCard';

interface Props extends InputProps<AnswerRow[]> {
  projectId: string;
  columns: Column[];
  /** Another way to add rows, above the button. */
  children?: ReactNode;
}

export function RowsField({
  projectId,
  columns,
  value: rows,
  onChange,
  error,
  children,
  ...field
}: Props) {
  const { newId } = useDevice();
  // Any other problem is with a cell, and shows beside it.
  const missing = isBlank(rows) ? error : undefined;

  function change(changed: AnswerRow) {
    onChange(rows.map((row) => (row.id === changed.id ? changed : row)));
  }

  async function remove(row: AnswerRow) {
    if (
      isBlankRow(row) ||
      (await confirmRemoving('this row', 'What you entered in it will be lost.'))
    ) {
      onChange(rows.filter(({ id }) => id !== row.id));
    }
  }

  return (
    <Field {...field} error={missing}>
      {rows.map((row, index) => (
        <RowCard
          key={row.id}
          projectId={projectId}
          columns={columns}
          row={row}
          number={index + 1}
          showProblems={error !== undefined}
          onChange={change}
          onRemove={() => remove(row)}
        />
      ))}
      {children}
      {rows.length < MAX_LINES && (
        <Button
          variant={missing ? 'dangerTint' : 'grey'}
          icon="add"
          label="Add a row"
          accessibilityLabel={`Add a row to ${field.label}`}
          onPress={() => onChange([...rows, { id: newId(), cells: {} }])}
        />
      )}
    </Field>
  );
}
