import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Fields';
import { Figure, Figures } from '@/components/Figures';
import { Notice } from '@/components/Notice';
import { Table, Td, Th } from '@/components/Table';
import { formatCount, rowsOf } from '@/lib/counts';
import { RowsTable } from './RowsTable';
import type { StepProps } from './step';

const SHOWN_AT_FIRST = 10;

/** The server sends only the first rows of each group. */
interface Group<Row> {
  count: number;
  first: Row[];
}

interface SectionProps<Row> {
  title: string;
  group: Group<Row>;
  children(rows: Row[]): ReactNode;
}

function Section<Row>({ title, group: { count, first }, children }: SectionProps<Row>) {
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? first : first.slice(0, SHOWN_AT_FIRST);
  if (count === 0) return null;

  return (
    <div className="flex flex-col gap-2">
      <h2 className="font-dm text-lg font-medium">{title}</h2>
      {children(shown)}
      {shown.length < count && (
        <p className="flex items-center gap-2 text-secondary">
          The first {shown.length} of {rowsOf(count)}.
          {!expanded && (
            <Button variant="quiet" onClick={() => setExpanded(true)}>
              Show more
            </Button>
          )}
        </p>
      )}
    </div>
  );
}

function someOf(texts: string[], count: number): string {
  const more = count > SHOWN_AT_FIRST ? ` and ${formatCount(count - SHOWN_AT_FIRST)} more` : '';
  return texts.slice(0, SHOWN_AT_FIRST).join(', ') + more;
}

function Headings({ preview: { headings }, choices, onChoose }: StepProps) {
  const texts = headings.first.map(({ row, text }) => `${text} (row ${row})`);
  const title = choices.headingsAreEntries ? 'Rows with one cell' : 'Skipped as headings';

  return (
    <Notice tone="grey" title={title}>
      {someOf(texts, headings.count)}
      <Checkbox
        label="These are entries too"
        checked={choices.headingsAreEntries ?? false}
        onChange={(event) => onChoose({ headingsAreEntries: event.target.checked })}
      />
    </Notice>
  );
}

const problemsHead = (
  <>
    <Th className="w-20">Row</Th>
    <Th>Cause</Th>
  </>
);

/** What importing would add and update, and the rows that it can't take. */
export function PlanPreview(step: StepProps) {
  const { added, updated, unchanged, problems, headings, newTrades } = step.preview;

  return (
    <>
      <Figures>
        <Figure label="To add" value={formatCount(added.count)} />
        <Figure label="To update" value={formatCount(updated.count)} />
        <Figure label="Unchanged" value={formatCount(unchanged)} />
        <Figure label="With problems" value={formatCount(problems.count)} />
      </Figures>
      {headings.count > 0 && <Headings {...step} />}
      {newTrades.count > 0 && (
        <Notice tone="blue" title="These trades will be added, with no rates">
          {someOf(newTrades.first, newTrades.count)}
        </Notice>
      )}
      <Section title="Rows with problems" group={problems}>
        {(rows) => (
          <Table label="Rows with problems" head={problemsHead}>
            {rows.map(({ row, cause }) => (
              <tr key={row}>
                <Td className="font-medium text-danger">{row}</Td>
                <Td>{cause}</Td>
              </tr>
            ))}
          </Table>
        )}
      </Section>
      <Section title="Rows to update" group={updated}>
        {(rows) => <RowsTable kind={step.kind} label="Rows to update" rows={rows} />}
      </Section>
      <Section title="Rows to add" group={added}>
        {(rows) => <RowsTable kind={step.kind} label="Rows to add" rows={rows} />}
      </Section>
    </>
  );
}
