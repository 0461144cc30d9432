import type { StaticScreenProps } from '@react-navigation/native';
import type { Signature } from '@triplicate/domain/signatures/signature';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { EditorScreen } from '@/components/EditorScreen';
import { PhotoField } from '@/components/fields/PhotoField';
import { Gone } from '@/components/Gone';
import { RecoveredNotice } from '@/components/sync/RecoveredNotice';
import { SyncProblem } from '@/components/sync/SyncProblem';
import { ClientView } from '@/components/tickets/ClientView';
import { SignatureChoices } from '@/components/tickets/SignatureChoices';
import { TicketCosts } from '@/components/tickets/TicketCosts';
import { TicketFields } from '@/components/tickets/TicketFields';
import { TicketSignature } from '@/components/tickets/TicketSignature';
import { TicketWork } from '@/components/tickets/TicketWork';
import { useAccount } from '@/context/AccountContext';
import { useFormInput } from '@/hooks/useFormInput';
import { useProject } from '@/hooks/useProjects';
import { useTicketEditor } from '@/hooks/useTicketEditor';
import { useTicket } from '@/hooks/useTickets';
import { startTicket } from '@/lib/tickets/drafts';
import type { LocalTicket } from '@/lib/tickets/tables';

function Editor({ opened }: { opened: LocalTicket }) {
  const project = useProject(opened.projectId);
  const { form, signature, ...editor } = useTicketEditor(opened);
  const photos = useFormInput(form.control, 'photos');
  const [withClient, setWithClient] = useState(false);

  const ticket = { ...opened, ...form.getValues() };

  function keepSignature(signed: Signature) {
    editor.setSignature(signed);
    setWithClient(false);
  }

  if (withClient) {
    return (
      <ClientView ticket={ticket} onSigned={keepSignature} onCancel={() => setWithClient(false)} />
    );
  }

  return (
    <EditorScreen
      title={`T&M ticket ${ticket.reference}`}
      subtitle={project?.name}
      editor={editor}
      removeLabel="Delete ticket"
      saveLabel="Keep open"
    >
      <SyncProblem recordId={ticket.id} />
      {ticket.recovered && <RecoveredNotice what="ticket" />}

      {signature ? (
        <>
          <TicketWork ticket={ticket} />
          <TicketSignature signature={signature}>
            <Button
              variant="grey"
              icon="create-outline"
              label="Change the ticket"
              onPress={() => editor.removeSignature(signature)}
            />
            <TicketCosts ticket={ticket} />
          </TicketSignature>
        </>
      ) : (
        <TicketFields form={form} ticket={opened} />
      )}

      <PhotoField
        label="Photos"
        place={`${ticket.id} photos`}
        saveDraft={editor.store}
        {...photos}
      />

      {!signature && (
        <SignatureChoices
          form={form}
          clientEmail={project?.clientEmail}
          onSignInPerson={form.handleSubmit(() => setWithClient(true))}
        />
      )}
    </EditorScreen>
  );
}

export function NewTicketScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const account = useAccount();
  const [blank] = useState(() => startTicket(account, route.params.projectId));

  return <Editor opened={blank} />;
}

export function TicketEditorScreen({ route }: StaticScreenProps<{ ticketId: string }>) {
  // The editor keeps the ticket as it opened, so that no sync can change it under the user's hands.
  const [opened] = useState(useTicket(route.params.ticketId));

  return opened ? <Editor opened={opened} /> : <Gone what="ticket" />;
}
