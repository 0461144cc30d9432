import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { ticketDocument } from '@triplicate/domain/tickets/document';
import { isStanding } from '@triplicate/domain/tickets/ticket';
import { Button } from '@/components/Button';
import { DocumentActions } from '@/components/documents/DocumentActions';
import { Gone } from '@/components/Gone';
import { HistorySection } from '@/components/HistorySection';
import { PhotoGrid } from '@/components/media/PhotoGrid';
import { RecordStatus } from '@/components/RecordStatus';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import { ClientSignature } from '@/components/signatures/ClientSignature';
import { TicketCosts } from '@/components/tickets/TicketCosts';
import { TicketPills } from '@/components/tickets/TicketPills';
import { TicketSignature } from '@/components/tickets/TicketSignature';
import { TicketWork } from '@/components/tickets/TicketWork';
import { VoidNotice } from '@/components/VoidNotice';
import { useViewer } from '@/context/ViewerContext';
import { useAttachedSignatures } from '@/hooks/useAttachedSignatures';
import { useProject } from '@/hooks/useProjects';
import { useCanEdit } from '@/hooks/useCanEdit';
import { useTicket } from '@/hooks/useTickets';
import type { LocalTicket } from '@/lib/tickets/tables';

function TicketView({ ticket }: { ticket: LocalTicket }) {
  const { id, projectId, signature } = ticket;
  const navigation = useNavigation();
  const { company } = useViewer();
  const project = useProject(projectId);
  const attached = useAttachedSignatures(id);
  const canEdit = useCanEdit(ticket, ticket.status === 'open');

  const signatures = signature ? [signature, ...attached] : attached;
  const document = ticketDocument({ ticket, company, project, signatures });
  const canSign =
    isStanding(ticket.status) && !ticket.signed && !canEdit && project?.status === 'active';
  const edit = () => navigation.dispatch(StackActions.replace('TicketEditor', { ticketId: id }));

  return (
    <ScrollScreen
      title={document.title}
      subtitle={project?.name}
      actions={<DocumentActions document={document} />}
      footer={canEdit && <Button grow label="Edit" onPress={edit} />}
    >
      <RecordStatus recordId={id}>
        <TicketPills ticket={ticket} />
      </RecordStatus>
      <VoidNotice reason={ticket.voidReason} />

      <TicketWork ticket={ticket} />
      <TicketCosts ticket={ticket} />

      {signature && <TicketSignature signature={signature} />}
      <ClientSignature
        kind="ticket"
        recordId={id}
        projectId={projectId}
        document={document}
        canSign={canSign}
      />
      {ticket.photos.length > 0 && (
        <Section title="Photos">
          <PhotoGrid photos={ticket.photos} />
        </Section>
      )}
      <HistorySection recordId={id} />
    </ScrollScreen>
  );
}

export function TicketScreen({ route }: StaticScreenProps<{ ticketId: string }>) {
  const ticket = useTicket(route.params.ticketId);
  return ticket ? <TicketView ticket={ticket} /> : <Gone what="ticket" />;
}
