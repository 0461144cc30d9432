import {
  fieldLabels,
  importFields,
  type ImportField,
} from '@triplicate/domain/lists/import/fields';
import { columnLetter } from '@triplicate/domain/lists/import/sheet';
import { Card } from '@/components/Card';
import { Select } from '@/components/Fields';
import type { StepProps } from './step';

const HEADER_ROWS_OFFERED = 30;
const EXAMPLE_LENGTH = 40;

function SheetSelect({ preview, choices, onChoose }: StepProps) {
  return (
    <Select
      label="Sheet"
      hideLabel
      value={choices.sheet ?? preview.sheet}
      onChange={({ target }) =>
        onChoose({ sheet: Number(target.value), headerRow: undefined, mapping: undefined })
      }
    >
      {preview.sheetNames.map((name, index) => (
        <option key={name} value={index}>
          Sheet: {name}
        </option>
      ))}
    </Select>
  );
}

function HeaderSelect({ preview, choices, onChoose }: StepProps) {
  const length = preview.headerRow + HEADER_ROWS_OFFERED;

  return (
    <Select
      label="Header"
      hideLabel
      value={choices.headerRow ?? preview.headerRow}
      onChange={({ target }) => onChoose({ headerRow: Number(target.value) })}
    >
      {Array.from({ length }, (_, row) => (
        <option key={row} value={row}>
          {row === 0 ? 'No header' : `Header on row ${row}`}
        </option>
      ))}
    </Select>
  );
}

function ColumnSelect({ field, preview, choices, onChoose }: StepProps & { field: ImportField }) {
  const mapping = choices.mapping ?? preview.mapping;
  const example = preview.columns.find(({ index }) => index === mapping[field])?.example;

  function map(column: string) {
    onChoose({ mapping: { ...mapping, [field]: column === '' ? undefined : Number(column) } });
  }

  return (
    <Select
      label={fieldLabels[field]}
      hint={example && `Such as ${example.slice(0, EXAMPLE_LENGTH)}`}
      value={mapping[field] ?? ''}
      onChange={(event) => map(event.target.value)}
    >
      <option value="">No column</option>
      {preview.columns.map(({ index, header, example: cell }) => (
        <option key={index} value={index}>
          {columnLetter(index)}: {(header || cell).slice(0, EXAMPLE_LENGTH)}
        </option>
      ))}
    </Select>
  );
}

/** The mapping that the importer proposes, for the user to change. */
export function ColumnsCard(step: StepProps) {
  return (
    <Card
      title="Columns"
      actions={
        <div className="flex flex-wrap gap-3">
          {step.preview.sheetNames.length > 1 && <SheetSelect {...step} />}
          <HeaderSelect {...step} />
        </div>
      }
    >
      <div className="grid grid-cols-[repeat(auto-fill,minmax(13rem,1fr))] gap-4">
        {importFields[step.kind].map((field) => (
          <ColumnSelect key={field} field={field} {...step} />
        ))}
      </div>
    </Card>
  );
}
