import type { PrintedDocument } from '@triplicate/domain/documents/document';
import type { Signature } from '@triplicate/domain/signatures/signature';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { DocumentView } from '@/components/documents/DocumentView';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { SignatureForm } from './SignatureForm';

interface Props {
  document: PrintedDocument;
  onSigned(signature: Signature): void;
  onClose(): void;
}

/** Two steps, because a phone has no room for a document beside the pad. */
export function ReadAndSignSheet({ document, onSigned, onClose }: Props) {
  const [reading, setReading] = useState(true);

  return (
    <Sheet holdsWork title="Read and sign" tall={reading} onClose={onClose}>
      {reading ? (
        <>
          <ScrollView aria-label="Document to sign">
            <DocumentView document={document} />
          </ScrollView>
          <Button label="Continue to sign" onPress={() => setReading(false)} />
        </>
      ) : (
        <SignatureForm
          askName
          signerName=""
          signerRole="client"
          content={document}
          onSigned={onSigned}
        >
          <Text variant="detail" color="secondary">
            {`By signing, I confirm that I have read ${document.title}, and I agree to sign it electronically.`}
          </Text>
        </SignatureForm>
      )}
    </Sheet>
  );
}
