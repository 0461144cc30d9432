import type { Trade } from '@triplicate/domain/lists/entries';
import { ratesOf, type LabourLine } from '@triplicate/domain/tickets/lines';
import { useWatch } from 'react-hook-form';
import { NumberField } from '@/components/fields/NumberField';
import { LineCard } from '@/components/LineCard';
import { TradeField } from '@/components/lists/TradeField';
import { SideBySide } from '@/components/SideBySide';
import { useFormInput } from '@/hooks/useFormInput';
import type { TicketForm } from '@/hooks/useTicketEditor';
import { usePrintedCost } from '@/hooks/useTickets';
import { confirmRemovingLine } from '@/store/questions';

interface Props {
  form: TicketForm;
  projectId: string;
  index: number;
  onReplace(line: LabourLine): void;
  onRemove(): void;
}

export function LabourCard({ form, projectId, index, onReplace, onRemove }: Props) {
  const line = useWatch({ control: form.control, name: `labour.${index}` });
  const regular = useFormInput(form.control, `labour.${index}.regHours`);
  const overtime = useFormInput(form.control, `labour.${index}.otHours`);
  const cost = usePrintedCost({ labour: [line] });

  const changeTrade = (trade: Trade) => onReplace({ ...line, ...ratesOf(trade) });

  // An error about the line's hours as a whole shows under the regular ones.
  function changeOvertime(typed: string) {
    overtime.onChange(typed);
    if (regular.error) void form.trigger(`labour.${index}.regHours`);
  }

  async function remove() {
    if (await confirmRemovingLine(line.employeeName, [line.regHours, line.otHours])) onRemove();
  }

  return (
    <LineCard
      title={line.employeeName}
      summary={cost}
      invalid={Boolean(regular.error ?? overtime.error)}
      onRemove={remove}
    >
      <TradeField
        label="Trade"
        projectId={projectId}
        tradeName={line.tradeName}
        onPick={changeTrade}
      />
      <SideBySide>
        <NumberField label="Regular hours" placeholder="0" {...regular} />
        <NumberField
          label="Overtime hours"
          placeholder="0"
          {...overtime}
          onChange={changeOvertime}
        />
      </SideBySide>
    </LineCard>
  );
}
