import { isBuyer } from '@triplicate/domain/purchasing/order';
import { badgesOfReceipt, type Receipt } from '@triplicate/domain/purchasing/receipt';
import type { WitnessedSignature } from '@triplicate/domain/signatures/signature';
import { formatQuantity } from '@triplicate/domain/values/decimal';
import { Card } from '@/components/Card';
import { Fact, Facts } from '@/components/Facts';
import { Photos } from '@/components/media/Photos';
import { Notice } from '@/components/Notice';
import { Pills } from '@/components/Pill';
import { ReasonButton } from '@/components/ReasonButton';
import { SignatureView } from '@/components/signatures/SignatureView';
import { Table, Td, Th } from '@/components/Table';
import { useViewer } from '@/context/ViewerContext';
import { useFormats } from '@/hooks/useFormats';
import { useVoidReceipt } from '@/hooks/usePurchaseOrders';

export function ReceiptCard({
  receipt,
  signature,
}: {
  receipt: Receipt;
  signature: WitnessedSignature | undefined;
}) {
  const viewer = useViewer();
  const formats = useFormats();
  const voiding = useVoidReceipt(receipt.id);
  const canVoid = isBuyer(viewer) && receipt.voidReason === null;

  return (
    <Card
      title={`Receipt ${receipt.number}`}
      actions={
        canVoid && (
          <ReasonButton
            label="Void receipt"
            title="Void this receipt?"
            message="It stays on record, and its quantities no longer count as received."
            action={voiding}
          />
        )
      }
    >
      <p className="flex flex-wrap items-center gap-3 text-secondary">
        {receipt.receiverName} · {formats.instant(receipt.receivedAt)}
        <Pills badges={badgesOfReceipt(receipt)} />
      </p>
      {receipt.voidReason !== null && (
        <Notice tone="grey" title="This receipt is void">
          {receipt.voidReason}
        </Notice>
      )}
      {receipt.note && (
        <Notice tone="orange" title="Damaged or wrong goods">
          {receipt.note}
        </Notice>
      )}

      <Table
        label={`Lines of receipt ${receipt.number}`}
        head={
          <>
            <Th>Line</Th>
            <Th className="w-full">Description</Th>
            <Th numeric>Received</Th>
          </>
        }
      >
        {receipt.lines.map((line) => (
          <tr key={line.orderLine}>
            <Td>{line.orderLine}</Td>
            <Td>{line.name}</Td>
            <Td numeric>{formatQuantity(line.qty, line.unit)}</Td>
          </tr>
        ))}
      </Table>
      <Facts>
        {receipt.photos.length > 0 && (
          <Fact label="Delivery ticket">
            <Photos photos={receipt.photos} />
          </Fact>
        )}
        <Fact label="Signature">
          {signature ? <SignatureView signature={signature} /> : 'Not signed'}
        </Fact>
      </Facts>
    </Card>
  );
}
