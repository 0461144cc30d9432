import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { accessProblem } from '@triplicate/domain/auth/access';
import { receiptTitle } from '@triplicate/domain/purchasing/receipt';
import { formatInstant } from '@triplicate/domain/values/dates';
import { formatQuantity } from '@triplicate/domain/values/decimal';
import { Button } from '@/components/Button';
import { Fact } from '@/components/Fact';
import { Gone } from '@/components/Gone';
import { HistorySection } from '@/components/HistorySection';
import { PhotoGrid } from '@/components/media/PhotoGrid';
import { ReceiptPills } from '@/components/purchasing/Pills';
import { RecordStatus } from '@/components/RecordStatus';
import { Row } from '@/components/Row';
import { Rows } from '@/components/Rows';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SignatureView } from '@/components/signatures/SignatureView';
import { VoidNotice } from '@/components/VoidNotice';
import { useViewer } from '@/context/ViewerContext';
import { useReceipt } from '@/hooks/usePurchasing';
import { useUnsent } from '@/hooks/useSync';

export function ReceiptScreen({ route }: StaticScreenProps<{ receiptId: string }>) {
  const { receiptId } = route.params;
  const navigation = useNavigation();
  const viewer = useViewer();
  const unsent = useUnsent(receiptId);
  const receipt = useReceipt(receiptId);
  if (!receipt) return <Gone what="receipt" />;

  // Editing needs the order, which leaves the phone along with the project or the module.
  const canEdit = unsent?.refused && accessProblem(viewer, 'receipt', receipt.projectId) === null;
  const edit = () => navigation.navigate('Receive', { orderId: receipt.orderId, receiptId });

  return (
    <ScrollScreen
      title={receiptTitle(receipt)}
      subtitle={receipt.receiverName}
      footer={canEdit && <Button grow label="Edit" onPress={edit} />}
    >
      <RecordStatus recordId={receiptId}>
        <ReceiptPills receipt={receipt} />
      </RecordStatus>
      <VoidNotice reason={receipt.voidReason} />

      <Rows>
        {receipt.lines.map((line) => (
          <Row
            key={line.orderLine}
            title={line.name}
            summary={`Line ${line.orderLine}`}
            value={formatQuantity(line.qty, line.unit)}
          />
        ))}
      </Rows>
      <Rows>
        <Fact label="Received">{formatInstant(receipt.receivedAt, viewer.company.timeZone)}</Fact>
        {receipt.note !== '' && <Fact label="Damaged or wrong goods">{receipt.note}</Fact>}
        {receipt.photos.length > 0 && (
          <Fact label="Delivery ticket">
            <PhotoGrid photos={receipt.photos} />
          </Fact>
        )}
        {receipt.signature && (
          <Fact label="Signature">
            <SignatureView signature={receipt.signature} />
          </Fact>
        )}
      </Rows>
      <HistorySection recordId={receipt.orderId} />
    </ScrollScreen>
  );
}
