import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import {
  progressOf,
  stillToCome,
  type OrderProgress,
} from '@triplicate/domain/purchasing/progress';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EditorScreen } from '@/components/EditorScreen';
import { Gone } from '@/components/Gone';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { ReceiptEvidence } from '@/components/purchasing/ReceiptEvidence';
import { ReceiveLine } from '@/components/purchasing/ReceiveLine';
import { useOrder, useReceipts } from '@/hooks/usePurchasing';
import { useReceiptEditor } from '@/hooks/useReceiptEditor';

function Editor({ order, receiptId }: { order: OrderProgress; receiptId: string | undefined }) {
  const navigation = useNavigation();
  const editor = useReceiptEditor(order, receiptId);

  return (
    <EditorScreen
      title={`Receive ${order.number}`}
      subtitle={order.supplierName}
      actions={
        <IconButton
          icon="document-text-outline"
          label="View PO"
          onPress={() => navigation.navigate('Order', { orderId: order.id }, { pop: true })}
        />
      }
      editor={editor}
      submitLabel="Receive"
    >
      {order.status === 'void' && (
        <Notice
          tone="orange"
          title="The office voided this PO"
          message="If you took the goods, receive them all the same. The office will be told."
        />
      )}
      {stillToCome(order).length > 0 && (
        <Button
          variant="grey"
          icon="checkmark-done-outline"
          label="Receive all that is left"
          onPress={editor.receiveAllLeft}
        />
      )}

      <View className="gap-3">
        {order.lines.map((line) => (
          <ReceiveLine key={line.number} line={line} editor={editor} />
        ))}
      </View>
      <ReceiptEvidence order={order} editor={editor} />
    </EditorScreen>
  );
}

/** `receiptId` is given to correct a receipt that the server refused. */
export function ReceiveScreen({
  route,
}: StaticScreenProps<{ orderId: string; receiptId?: string }>) {
  const { orderId, receiptId } = route.params;
  const order = useOrder(orderId);
  const receipts = useReceipts(orderId);
  if (!order) return <Gone what="order" />;

  const earlier = receipts.filter(({ id }) => id !== receiptId);
  return <Editor order={progressOf(order, earlier)} receiptId={receiptId} />;
}
