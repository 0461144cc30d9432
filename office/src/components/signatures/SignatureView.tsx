import type { WitnessedSignature } from '@triplicate/domain/signatures/signature';
import { Pill } from '@/components/Pill';
import { useFormats } from '@/hooks/useFormats';

export function SignatureView({ signature }: { signature: WitnessedSignature }) {
  const { id, signerName, signedAt, collectorName, clockFlagged } = signature;
  const formats = useFormats();

  return (
    <figure className="flex flex-wrap items-center gap-3">
      <img
        src={`/media/${id}`}
        alt={`Signature of ${signerName}`}
        className="h-16 w-36 rounded-button border border-divider bg-white object-contain p-1.5"
      />
      <figcaption className="min-w-0">
        <p className="font-medium">{signerName}</p>
        <p className="text-xs text-secondary">{formats.instant(signedAt)}</p>
        <p className="text-xs text-secondary">
          {collectorName ? `Collected by ${collectorName}` : 'Signed by emailed link'}
        </p>
        {clockFlagged && <Pill tone="orange" label="Device clock was over 10 minutes off" />}
      </figcaption>
    </figure>
  );
}
