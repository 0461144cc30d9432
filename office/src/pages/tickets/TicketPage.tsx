import { officePathOf } from '@triplicate/domain/history/history';
import { changeOrderTitle } from '@triplicate/domain/tickets/change-orders/change-order';
import { costLinesOf, costsOf, costTotals } from '@triplicate/domain/tickets/costs';
import { ticketFacts } from '@triplicate/domain/tickets/document';
import { ticketBadges, ticketTitle } from '@triplicate/domain/tickets/ticket';
import { useParams } from 'react-router';
import { Card } from '@/components/Card';
import { DownloadButton } from '@/components/DownloadButton';
import { Fact, Facts } from '@/components/Facts';
import { HistoryCard } from '@/components/history/HistoryCard';
import { Loaded } from '@/components/Loaded';
import { Photos } from '@/components/media/Photos';
import { Notice } from '@/components/Notice';
import { DetailColumns, Page, RecordSubtitle } from '@/components/Page';
import { StatusPills } from '@/components/Pill';
import { ClientSignatureCard } from '@/components/signatures/ClientSignatureCard';
import { SignatureView } from '@/components/signatures/SignatureView';
import { TextLink } from '@/components/TextLink';
import { CostTable } from '@/components/tickets/CostTable';
import { TicketActions } from '@/components/tickets/TicketActions';
import { Totals } from '@/components/Totals';
import { useViewer } from '@/context/ViewerContext';
import { useTicketDetail, type TicketDetail } from '@/hooks/useTickets';
import { ticketListPath } from '@/lib/paths';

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

function Notices({ ticket, abandoned }: TicketDetail) {
  return (
    <>
      {abandoned && (
        <Notice tone="orange" title={`${ticket.authorName} is no longer on this project`}>
          They left this ticket open. Submit it to bill the work, or void it.
        </Notice>
      )}
      {ticket.status === 'open' && !abandoned && (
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
          {!changeOrder && <TicketActions {...detail} />}
        </>
      }
    >
      <Notices {...detail} />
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
