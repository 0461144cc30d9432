import { linkBadges, type LinkState } from '@triplicate/domain/signatures/request';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { useFormats } from '@/hooks/useFormats';
import { useSigningStatus, type SignableRecord } from '@/hooks/useSignatures';
import { SendLinkButton } from './SendLinkButton';
import { SignatureView } from './SignatureView';

interface Request {
  state: LinkState;
  recipient: string;
  requestedAt: string;
  expiresAt: string | null;
}

function LinkStatus({ request }: { request: Request }) {
  const { state, recipient, requestedAt, expiresAt } = request;
  const formats = useFormats();

  return (
    <div className="space-y-1">
      <Pill {...linkBadges[state]} />
      <p className="pt-1 font-medium">{recipient}</p>
      <p className="text-xs text-secondary">Asked {formats.instant(requestedAt)}</p>
      {state === 'open' && expiresAt && (
        <p className="text-xs text-secondary">Good until {formats.instant(expiresAt)}</p>
      )}
    </div>
  );
}

/** Who signed a submitted record, or how its link stands. Shows nothing while it can't be signed. */
export function ClientSignatureCard(record: SignableRecord) {
  const { data, error } = useSigningStatus(record);
  if (!data) {
    return error && <Notice tone="red" title="The client’s signature couldn’t be loaded" />;
  }

  const { signatures, request, canSendLink, clientEmail } = data;
  const signed = signatures.length > 0;
  if (!signed && !request && !canSendLink) return null;

  return (
    <Card title="Client signature">
      {signatures.map((signature) => (
        <SignatureView key={signature.id} signature={signature} />
      ))}
      {!signed && request && <LinkStatus request={request} />}
      {!signed && !request && (
        <p className="text-secondary">The client hasn’t been asked to sign.</p>
      )}
      {canSendLink && (
        <SendLinkButton
          record={record}
          recipient={request?.recipient ?? clientEmail}
          sentBefore={request !== null}
        />
      )}
    </Card>
  );
}
