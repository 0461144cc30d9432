import { newColumn, replaced } from '@triplicate/domain/templates/builder';
import { columnsProblem } from '@triplicate/domain/templates/builder-rules';
import {
  columnKinds,
  fieldKinds,
  type Column,
  type Field,
} from '@triplicate/domain/templates/template';
import { memo } from 'react';
import { Button } from '@/components/Button';
import { PartCards } from './PartCards';
import { PartInputs } from './PartInputs';

interface Props {
  field: Field;
  showProblems: boolean;
  onChange(field: Field): void;
}

function Columns({ field, showProblems, onChange }: Props) {
  const setColumns = (columns: Column[]) => onChange({ ...field, columns });

  return (
    <>
      <PartCards
        label="Columns"
        parts={field.columns}
        problem={columnsProblem(field)}
        showProblems={showProblems}
        onChange={setColumns}
      >
        {(column) => (
          <PartInputs
            part={column}
            kinds={columnKinds}
            showProblems={showProblems}
            onChange={(changed) => setColumns(replaced(field.columns, changed))}
          />
        )}
      </PartCards>
      <Button
        variant="outline"
        icon="add"
        label="Add column"
        onPress={() => setColumns([...field.columns, newColumn()])}
      />
    </>
  );
}

/** Memoised, so that typing in a long template draws only the field that is typed in. */
export const FieldInputs = memo(function FieldInputs({ field, ...props }: Props) {
  return (
    <>
      <PartInputs part={field} kinds={fieldKinds} {...props} />
      {field.kind === 'rows' && <Columns field={field} {...props} />}
    </>
  );
});
