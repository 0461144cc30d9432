import { isStanding } from '@triplicate/domain/tickets/ticket';
import { IoCashOutline, IoCheckmarkOutline } from 'react-icons/io5';
import { Button } from '@/components/Button';
import { ConfirmButton } from '@/components/ConfirmButton';
import { ReasonButton } from '@/components/ReasonButton';
import { useGatherTickets } from '@/hooks/useChangeOrders';
import { useSubmitAbandoned, useVoidTicket, type TicketDetail } from '@/hooks/useTickets';

/** What the office can do with a ticket that no request holds. */
export function TicketActions({ ticket, abandoned }: TicketDetail) {
  const { id, projectId } = ticket;
  const voidTicket = useVoidTicket(id);
  const submit = useSubmitAbandoned(id);
  const gather = useGatherTickets();

  if (!isStanding(ticket.status) && !abandoned) return null;

  return (
    <>
      <ReasonButton
        label="Void"
        title="Void this ticket?"
        message="It stays on record, and leaves the totals. The project’s team can read the reason, and its author gets it by email while on that team."
        action={voidTicket}
      />
      {abandoned ? (
        <ConfirmButton
          icon={IoCheckmarkOutline}
          label="Submit"
          title="Submit this ticket as it stands?"
          message="Its lines and rates are frozen. You can then have it signed and price it."
          action={submit}
        />
      ) : (
        <Button
          icon={IoCashOutline}
          busy={gather.isPending}
          onClick={() => gather.mutate({ projectId, ticketIds: [id] })}
        >
          Create change order request
        </Button>
      )}
    </>
  );
}
