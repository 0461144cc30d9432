import type { PrintedDocument } from '@triplicate/domain/documents/document';
import type { AttachedSignature } from '@triplicate/domain/signatures/attached';
import type { Signature } from '@triplicate/domain/signatures/signature';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { SyncPill } from '@/components/sync/SyncPill';
import { SyncProblem } from '@/components/sync/SyncProblem';
import { useAttachedSignatures, useAttachSignature } from '@/hooks/useAttachedSignatures';
import { useUnsent } from '@/hooks/useSync';
import { ReadAndSignSheet } from './ReadAndSignSheet';
import { SignatureView } from './SignatureView';

interface Props extends Pick<AttachedSignature, 'kind' | 'recordId' | 'projectId'> {
  /** What the client reads and signs. */
  document: PrintedDocument;
  canSign: boolean;
}

function SignatureCard({ signature }: { signature: AttachedSignature }) {
  const unsent = useUnsent(signature.id);

  return (
    <>
      <View className="gap-3 rounded-card bg-card p-4">
        <SignatureView signature={signature} />
        {unsent && (
          <View className="flex-row">
            <SyncPill state={unsent.state} />
          </View>
        )}
      </View>
      <SyncProblem recordId={signature.id} />
    </>
  );
}

/** The client's signature on a submitted record, or the offer to sign it on this device. */
export function ClientSignature({ document, canSign, ...record }: Props) {
  const signatures = useAttachedSignatures(record.recordId);
  const attach = useAttachSignature({ ...record, title: document.title });
  const [signing, setSigning] = useState(false);
  if (signatures.length === 0 && !canSign) return null;

  function finish(signature: Signature) {
    attach(signature);
    setSigning(false);
  }

  return (
    <Section title="Client signature">
      {signatures.map((signature) => (
        <SignatureCard key={signature.id} signature={signature} />
      ))}
      {signatures.length === 0 && (
        <Button
          variant="grey"
          icon="create-outline"
          label="Sign in person"
          onPress={() => setSigning(true)}
        />
      )}
      {signing && (
        <ReadAndSignSheet document={document} onSigned={finish} onClose={() => setSigning(false)} />
      )}
    </Section>
  );
}
