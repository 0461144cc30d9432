import { addHours, describeHours, describeTotal } from '@triplicate/domain/timecards/hours';
import type { PayPeriod } from '@triplicate/domain/timecards/payroll';
import { timecardTitle } from '@triplicate/domain/timecards/timecard';
import { countOf } from '@triplicate/domain/values/text';
import { useState } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { useLocation } from 'react-router';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Fields';
import { Figure, Figures } from '@/components/Figures';
import { Notice } from '@/components/Notice';
import { TextLink } from '@/components/TextLink';
import { useExportPayroll, type PayrollPreview } from '@/hooks/usePayroll';

interface Props {
  period: PayPeriod;
  preview: PayrollPreview;
}

function Tally({ label, tally }: { label: string; tally: PayrollPreview['ready'] }) {
  return (
    <Figure label={label} value={describeTotal(tally)} note={countOf(tally.cards, 'timecard')} />
  );
}

function VoidedSinceExport({ cards }: { cards: PayrollPreview['voidedSinceExport'] }) {
  if (cards.length === 0) return null;

  return (
    <Notice
      tone="orange"
      title="These were voided after their export. Check that payroll has taken them back."
    >
      {cards.map((card) => (
        <p key={card.id}>
          <TextLink to={`/timecards/${card.id}`}>{timecardTitle(card)}</TextLink>:{' '}
          {describeTotal(card)}
        </p>
      ))}
    </Notice>
  );
}

/** Says how the period's hours stand, and exports them. */
export function PayrollRun({ period, preview }: Props) {
  const { ready, exported, notApproved, voidedSinceExport } = preview;
  const [includeExported, setIncludeExported] = useState(false);
  const run = useExportPayroll({ ...period, includeExported });
  const { search } = useLocation();

  const included = includeExported ? [ready, exported] : [ready];
  const isEmpty = included.every((tally) => tally.cards === 0);
  const exportAs = (format: 'csv' | 'xlsx') =>
    run.mutate(format, { onSuccess: () => setIncludeExported(false) });
  const button = { icon: IoDownloadOutline, disabled: isEmpty, busy: run.isPending };

  return (
    <>
      <Figures>
        <Tally label="Approved, ready to export" tally={ready} />
        <Tally label="Not yet approved" tally={notApproved} />
        <Tally label="Exported before" tally={exported} />
      </Figures>
      <VoidedSinceExport cards={voidedSinceExport} />

      <Card title="New export">
        {notApproved.cards > 0 && (
          <Notice tone="orange" title={`Not yet approved: ${describeTotal(notApproved)}`}>
            The file will leave them out. Approve them first, or export them later.{' '}
            <TextLink to={`/timecards/cards${search}`}>See the cards</TextLink>
          </Notice>
        )}
        <p>
          {isEmpty
            ? 'This period has no approved hours left to export.'
            : `The file will hold ${describeHours(addHours(included))} hours.`}
        </p>
        {exported.cards > 0 && (
          <Checkbox
            label={`Include the ${describeTotal(exported)} exported before`}
            hint="Leave this off unless payroll never took them in, or people will be paid twice."
            checked={includeExported}
            onChange={(event) => setIncludeExported(event.target.checked)}
          />
        )}
        {run.error && <Notice tone="red" title={run.error.message} />}
        <div className="flex flex-wrap gap-3">
          <Button {...button} onClick={() => exportAs('csv')}>
            Export CSV
          </Button>
          <Button {...button} variant="outline" onClick={() => exportAs('xlsx')}>
            Export Excel
          </Button>
        </div>
      </Card>
    </>
  );
}
