import type { Ticket } from '@triplicate/domain/tickets/ticket';
import { DateField } from '@/components/fields/DateField';
import { DictatedField } from '@/components/fields/DictatedField';
import { SuggestingField } from '@/components/fields/SuggestingField';
import { useFormInput } from '@/hooks/useFormInput';
import type { TicketForm } from '@/hooks/useTicketEditor';
import { useEarlierOrderers } from '@/hooks/useTickets';
import { LabourSection } from './LabourSection';
import { MaterialSection } from './MaterialSection';
import { RunningCost } from './RunningCost';

/** The inputs for all that a client's signature would cover. */
export function TicketFields({ form, ticket }: { form: TicketForm; ticket: Ticket }) {
  const { projectId } = ticket;
  const workDate = useFormInput(form.control, 'workDate');
  const orderedBy = useFormInput(form.control, 'orderedBy');
  const earlierOrderers = useEarlierOrderers(ticket);
  const description = useFormInput(form.control, 'description');

  return (
    <>
      <DateField label="Work date" required {...workDate} />
      <SuggestingField
        suggestions={earlierOrderers}
        label="Ordered by"
        required
        placeholder="Who asked for this work"
        autoCapitalize="words"
        autoCorrect={false}
        {...orderedBy}
      />
      <DictatedField
        label="Extra work"
        required
        multiline
        placeholder="What changed, where, and why"
        {...description}
      />
      <RunningCost form={form} />
      <LabourSection form={form} projectId={projectId} />
      <MaterialSection form={form} projectId={projectId} />
    </>
  );
}
