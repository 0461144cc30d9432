import { newColumn, replaced } from '@triplicate/domain/templates/builder';
import { columnsProblem } from '@triplicate/domain/templates/builder-rules';
import {
  columnKinds,
  fieldKinds,
  type Column,
  type Field,
} from '@triplicate/domain/templates/template';
import { memo } from 'react';
import { IoAdd } from 'react-icons/io5';
import { Button } from '@/components/Button';
import { PartInputs } from './PartInputs';
import { PartList } from './PartList';

interface Props {
  field: Field;
  showProblems: boolean;
  onChange(field: Field): void;
}

function Columns({ field, showProblems, onChange }: Props) {
  const setColumns = (columns: Column[]) => onChange({ ...field, columns });

  return (
    <>
      <p className="font-medium">Columns</p>
      <PartList
        parts={field.columns}
        problem={showProblems ? columnsProblem(field) : undefined}
        onChange={setColumns}
      >
        {(column) => (
          <PartInputs
            part={column}
            kinds={columnKinds}
            justAdded={column.label === '' && field.label !== ''}
            showProblems={showProblems}
            onChange={(changed) => setColumns(replaced(field.columns, changed))}
          />
        )}
      </PartList>
      <Button
        variant="quiet"
        icon={IoAdd}
        onClick={() => setColumns([...field.columns, newColumn()])}
      >
        Add column
      </Button>
    </>
  );
}

/** Memoised, so that typing in a long template draws only the field that is typed in. */
export const FieldInputs = memo(function FieldInputs({ field, ...props }: Props) {
  return (
    <>
      <PartInputs part={field} kinds={fieldKinds} justAdded={field.label === ''} {...props} />
      {field.kind === 'rows' && <Columns field={field} {...props} />}
    </>
  );
});
