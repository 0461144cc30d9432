import { useNavigation } from '@react-navigation/native';
import { summarizeLines } from '@triplicate/domain/purchasing/lines';
import { formatInstant } from '@triplicate/domain/values/dates';
import { Row } from '@/components/Row';
import { Rows } from '@/components/Rows';
import { Section } from '@/components/Section';
import { SyncPill } from '@/components/sync/SyncPill';
import { useViewer } from '@/context/ViewerContext';
import { useReceipts } from '@/hooks/usePurchasing';
import { ReceiptPills } from './Pills';

export function OrderReceipts({ orderId }: { orderId: string }) {
  const navigation = useNavigation();
  const { timeZone } = useViewer().company;
  const receipts = useReceipts(orderId);
  if (receipts.length === 0) return null;

  return (
    <Section title="Receipts">
      <Rows>
        {receipts.map((receipt) => (
          <Row
            key={receipt.id}
            title={formatInstant(receipt.receivedAt, timeZone)}
            summary={`${receipt.receiverName} · ${summarizeLines(receipt.lines)}`}
            onPress={() => navigation.navigate('Receipt', { receiptId: receipt.id })}
          >
            <ReceiptPills receipt={receipt} />
            <SyncPill state={receipt.syncState} />
          </Row>
        ))}
      </Rows>
    </Section>
  );
}
