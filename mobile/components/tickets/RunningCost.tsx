import { costLinesOf, costsOf, costTotals } from '@triplicate/domain/tickets/costs';
import { NO_LINES } from '@triplicate/domain/tickets/submission';
import { useFormState, useWatch } from 'react-hook-form';
import { Field } from '@/components/fields/Field';
import { RunningTotals } from '@/components/RunningTotals';
import { useViewer } from '@/context/ViewerContext';
import type { TicketForm } from '@/hooks/useTicketEditor';

export function RunningCost({ form: { control } }: { form: TicketForm }) {
  const { currency } = useViewer().company;
  const [labour, materials] = useWatch({ control, name: ['labour', 'materials'] });
  const { isSubmitted } = useFormState({ control });

  const lacksLines = isSubmitted && labour.length + materials.length === 0;

  return (
    <Field label="Running cost" error={lacksLines ? NO_LINES : undefined}>
      <RunningTotals totals={costTotals(costsOf(costLinesOf({ labour, materials })), currency)} />
    </Field>
  );
}
