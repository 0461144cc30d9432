import { problemInRow } from '@triplicate/domain/forms/answer-rules';
import { isBlank, isBlankRow, type AnswerRow, type Cell } from '@triplicate/domain/forms/answers';
import { isNumeric, printedCell } from '@triplicate/domain/forms/printed-answers';
import type { Column } from '@triplicate/domain/templates/template';
import { View } from 'react-native';
import { LineCard } from '@/components/LineCard';
import { useAccount } from '@/context/AccountContext';
import { useViewer } from '@/context/ViewerContext';
import { withEmployeesTrade } from '@/lib/forms/crew-rows';
import { CellInput } from './CellInput';

/** Kinds that can stand for a whole row without their label. */
const NAMING_KINDS: Column['kind'][] = ['shortText', 'choice', 'employee', 'material'];

interface Props {
  projectId: string;
  columns: Column[];
  row: AnswerRow;
  number: number;
  showProblems: boolean;
  onChange(row: AnswerRow): void;
  onRemove(): void;
}

export function RowCard({
  projectId,
  columns,
  row,
  number,
  showProblems,
  onChange,
  onRemove,
}: Props) {
  const { db } = useAccount();
  const { company } = useViewer();

  function changeCell({ key, kind }: Column, cell: Cell) {
    const changed = { ...row, cells: { ...row.cells, [key]: cell } };
    onChange(kind === 'employee' ? withEmployeesTrade(db, projectId, columns, changed) : changed);
  }

  const textIn = (column: Column) => printedCell(column, row.cells[column.key], company);
  const problemIn = (column: Column) => (showProblems ? problemInRow(row, column) : undefined);

  const brief = columns.filter(({ key, kind }) => kind !== 'text' && !isBlank(row.cells[key]));
  const naming = brief.find(
    (column) => column === columns[0] && NAMING_KINDS.includes(column.kind),
  );
  const summary = brief
    .filter((column) => column !== naming)
    .map((column) => `${column.label}: ${textIn(column)}`)
    .join(' · ');

  return (
    <LineCard
      title={naming ? textIn(naming) : `Row ${number}`}
      summary={summary}
      startsFolded={!isBlankRow(row)}
      invalid={columns.some(problemIn)}
      onRemove={onRemove}
    >
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        {columns.map((column) => (
          <View key={column.key} className={isNumeric(column) ? 'grow basis-28' : 'w-full'}>
            <CellInput
              kind={column.kind}
              label={column.label}
              required={column.required}
              options={column.options}
              projectId={projectId}
              error={problemIn(column)}
              value={row.cells[column.key]}
              onChange={(cell) => changeCell(column, cell)}
            />
          </View>
        ))}
      </View>
    </LineCard>
  );
}
