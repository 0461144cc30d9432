import { worksInOffice } from '@triplicate/domain/auth/access';
import { officePathOf } from '@triplicate/domain/history/history';
import { changeOrderTitle } from '@triplicate/domain/tickets/change-orders/change-order';
import { costLinesOf, costsOf, costTotals } from '@triplicate/domain/tickets/costs';
import { ticketFacts } from '@triplicate/domain/tickets/document';
import { isStanding, ticketBadges, ticketTitle } from '@triplicate/domain/tickets/ticket';
import { IoCashOutline } from 'react-icons/io5';
import { useParams } from 'react-router';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DownloadButton } from '@/components/DownloadButton';
import { Fact, Facts } from '@/components/Facts';
import { HistoryCard } from '@/components/history/HistoryCard';
import { Loaded } from '@/components/Loaded';
import { Photos } from '@/components/media/Photos';
import { Notice } from '@/components/Notice';
import { DetailColumns, Page, RecordSubtitle } from '@/components/Page';
import { StatusPills } from '@/components/Pill';
import { ReasonButton } from '@/components/ReasonButton';
import { ClientSignatureCard } from '@/components/signatures/ClientSignatureCard';
import { SignatureView } from '@/components/signatures/SignatureView';
import { TextLink } from '@/components/TextLink';
import { CostTable } from '@/components/tickets/CostTable';
import { Totals } from '@/components/Totals';
import { useViewer } from '@/context/ViewerContext';
import { useGatherTickets } from '@/hooks/useChangeOrders';
import { useTicketDetail, useVoidTicket, type TicketDetail } from '@/hooks/useTickets';
import { ticketListPath } from '@/lib/paths';

function PricingActions({ ticket: { id, projectId } }: Pick<TicketDetail, 'ticket'>) {
  const gather = useGatherTickets();

  return (
    <>
      <ReasonButton
        label="Void"
        title="Void this ticket?"
        message="It stays on record, and leaves the totals. Its author is emailed the reason, and the project’s team can read it."
        action={useVoidTicket(id)}
      />
      <Button
        icon={IoCashOutline}
        busy={gather.isPending}
        onClick={() => gather.mutate({ projectId, ticketIds: [id] })}
      >
        Create change order request
      </Button>
    </>
  );
}

function Aside({ ticket, signatures, changeOrder }: TicketDetail) {
  const onSite = signatures.find(({ attached }) => !attached);

  return (
    <>
      <Card title="Details">
        <Facts>
          {ticketFacts(ticket).map(({ label, text }) => (
            <Fact key={label} label={label}>
              {text}
            </Fact>
          ))}
          {changeOrder && (
            <Fact label="Part of">
              <TextLink to={officePathOf('changeOrder', changeOrder.id)}>
                {changeOrderTitle(changeOrder)}
              </TextLink>
            </Fact>
          )}
        </Facts>
      </Card>
      {onSite ? (
        <Card title="Client signature">
          <SignatureView signature={onSite} />
        </Card>
      ) : (
        <ClientSignatureCard kind="ticket" recordId={ticket.id} />
      )}
      <HistoryCard recordId={ticket.id} />
    </>
  );
}

function Notices({ ticket }: Pick<TicketDetail, 'ticket'>) {
  return (
    <>
      {ticket.status === 'open' && (
        <Notice tone="violet" title="Still open">
          {ticket.authorName} can change it until they submit it.
        </Notice>
      )}
      {ticket.status === 'void' && (
        <Notice tone="grey" title="This ticket is void">
          {ticket.voidReason}
        </Notice>
      )}
      {ticket.flags.includes('ratesDiffer') && (
        <Notice tone="orange" title="The list had other rates when this ticket arrived">
          It keeps the rates that the phone showed. To make up the difference, add a line or a
          credit to its request.
        </Notice>
      )}
    </>
  );
}

function TicketView(detail: TicketDetail) {
  const { ticket, project, changeOrder } = detail;
  const viewer = useViewer();

  const canPrice = worksInOffice(viewer) && isStanding(ticket.status) && !changeOrder;
  const lines = costLinesOf(ticket);

  return (
    <Page
      title={ticketTitle(ticket)}
      subtitle={
        <RecordSubtitle project={project}>
          <StatusPills status={ticketBadges[ticket.status]} flags={ticket.flags} />
        </RecordSubtitle>
      }
      back={{ to: ticketListPath(ticket.projectId), label: 'Tickets' }}
      actions={
        <>
          <DownloadButton label="Client’s PDF" url={`/api/tickets/${ticket.id}/pdf`} />
          {canPrice && <PricingActions ticket={ticket} />}
        </>
      }
    >
      <Notices ticket={ticket} />
      <DetailColumns aside={<Aside {...detail} />}>
        <Card title="Extra work">
          <p className="whitespace-pre-line">{ticket.description || 'Not described yet'}</p>
        </Card>
        {lines.length > 0 && (
          <Card title="Costs">
            <CostTable label="Lines" lines={lines} />
            <Totals lines={costTotals(costsOf(lines), viewer.company.currency)} />
          </Card>
        )}
        {ticket.photos.length > 0 && (
          <Card title="Photos">
            <Photos photos={ticket.photos} />
          </Card>
        )}
      </DetailColumns>
    </Page>
  );
}

export default function TicketPage() {
  const { id = '' } = useParams();
  return (
    <Loaded wholePage query={useTicketDetail(id)}>
      {(detail) => <TicketView {...detail} />}
    </Loaded>
  );
}
