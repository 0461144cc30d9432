import { usePreventRemove } from '@react-navigation/native';
import type { Signature } from '@triplicate/domain/signatures/signature';
import { signedWorkOf, TICKET_CONSENT } from '@triplicate/domain/tickets/signed-work';
import type { Ticket } from '@triplicate/domain/tickets/ticket';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Sheet } from '@/components/Sheet';
import { SignatureForm } from '@/components/signatures/SignatureForm';
import { Text } from '@/components/Text';
import { useViewer } from '@/context/ViewerContext';
import { TicketWork } from './TicketWork';

interface Props {
  ticket: Ticket;
  onSigned(signature: Signature): void;
  onCancel(): void;
}

/** Takes the editor's place while the client holds the device, so that no price shows behind it. */
export function ClientView({ ticket, onSigned, onCancel }: Props) {
  const { company } = useViewer();
  const [signing, setSigning] = useState(false);

  // Back leads to the editor, and not past it to the list.
  usePreventRemove(true, onCancel);

  return (
    <ScrollScreen
      title="Read and sign"
      subtitle={company.name}
      footer={
        <>
          <Button grow variant="outline" label="Cancel" onPress={onCancel} />
          <Button grow label="Sign" onPress={() => setSigning(true)} />
        </>
      }
    >
      <TicketWork ticket={ticket} />
      {signing && (
        <Sheet
          holdsWork
          title={`Sign ticket ${ticket.reference}`}
          onClose={() => setSigning(false)}
        >
          <SignatureForm
            askName
            signerName={ticket.orderedBy}
            signerRole="client"
            content={signedWorkOf(ticket)}
            onSigned={onSigned}
          >
            <Text variant="detail">{TICKET_CONSENT}</Text>
          </SignatureForm>
        </Sheet>
      )}
    </ScrollScreen>
  );
}
