import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { formatUnitPrice } from '@triplicate/domain/lists/prices';
import { orderDocument } from '@triplicate/domain/purchasing/document';
import { lineBadge, type OrderProgress } from '@triplicate/domain/purchasing/progress';
import { amountOf } from '@triplicate/domain/purchasing/totals';
import { formatDate } from '@triplicate/domain/values/dates';
import { formatQuantity } from '@triplicate/domain/values/decimal';
import { formatMoney } from '@triplicate/domain/values/money';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { DocumentActions } from '@/components/documents/DocumentActions';
import { Fact } from '@/components/Fact';
import { Gone } from '@/components/Gone';
import { HistorySection } from '@/components/HistorySection';
import { Pill } from '@/components/Pill';
import { OrderReceipts } from '@/components/purchasing/OrderReceipts';
import { OrderTotals } from '@/components/purchasing/OrderTotals';
import { OrderPills } from '@/components/purchasing/Pills';
import { Row } from '@/components/Row';
import { Rows } from '@/components/Rows';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import { VoidNotice } from '@/components/VoidNotice';
import { useViewer } from '@/context/ViewerContext';
import { useProject } from '@/hooks/useProjects';
import { useOrder } from '@/hooks/usePurchasing';

function Lines({ order }: { order: OrderProgress }) {
  const { currency } = useViewer().company;

  return (
    <Section title="Materials">
      <Rows>
        {order.lines.map((line) => (
          <Row
            key={line.number}
            title={line.name}
            summary={`${formatQuantity(line.qty, line.unit)} at ${formatUnitPrice(line, currency)}`}
            value={formatMoney(amountOf(line), currency)}
          >
            {order.status !== 'void' && <Pill {...lineBadge(line)} />}
          </Row>
        ))}
      </Rows>
      <OrderTotals order={order} />
    </Section>
  );
}

function OrderView({ order }: { order: OrderProgress }) {
  const navigation = useNavigation();
  const { company } = useViewer();
  const project = useProject(order.projectId);

  const canReceive = project?.status === 'active' && order.status !== 'void';
  // Goes back to the Receive screen if this one was opened from it.
  const receive = () =>
    navigation.navigate('Receive', { orderId: order.id }, { pop: true, merge: true });

  return (
    <ScrollScreen
      title={order.number}
      subtitle={order.supplierName}
      actions={project && <DocumentActions document={orderDocument(order, project, company)} />}
      footer={canReceive && <Button grow label="Receive a delivery" onPress={receive} />}
    >
      <View className="flex-row flex-wrap gap-2">
        <OrderPills order={order} />
      </View>
      <VoidNotice reason={order.voidReason} />

      <Lines order={order} />
      <OrderReceipts orderId={order.id} />
      <Section title="Details">
        <Rows>
          {order.supplierContact !== '' && (
            <Fact label="Supplier’s contact">{order.supplierContact}</Fact>
          )}
          {order.neededBy !== null && <Fact label="Needed by">{formatDate(order.neededBy)}</Fact>}
          <Fact label="Deliver to">{order.deliverTo}</Fact>
          {order.note !== '' && <Fact label="Note to the supplier">{order.note}</Fact>}
        </Rows>
      </Section>
      <HistorySection recordId={order.id} />
    </ScrollScreen>
  );
}

export function OrderScreen({ route }: StaticScreenProps<{ orderId: string }>) {
  const order = useOrder(route.params.orderId);

  return order ? <OrderView order={order} /> : <Gone what="order" />;
}
