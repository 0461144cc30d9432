import { formatUnitPrice } from '@triplicate/domain/lists/prices';
import { lineBadge, type OrderProgress } from '@triplicate/domain/purchasing/progress';
import { amountOf, printedTotals } from '@triplicate/domain/purchasing/totals';
import { formatQuantity } from '@triplicate/domain/values/decimal';
import { formatMoney } from '@triplicate/domain/values/money';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Table, Td, Th } from '@/components/Table';
import { Totals } from '@/components/Totals';
import { useViewer } from '@/context/ViewerContext';

export function OrderProgressCard({ order }: { order: OrderProgress }) {
  const { currency } = useViewer().company;
  const standing = order.status !== 'void';

  return (
    <Card title="Materials">
      <Table
        label="Lines"
        head={
          <>
            <Th>Line</Th>
            <Th className="w-full">Description</Th>
            <Th numeric>Ordered</Th>
            <Th numeric>Received</Th>
            {standing && <Th>Status</Th>}
            <Th numeric>Price</Th>
            <Th numeric>Amount</Th>
          </>
        }
      >
        {order.lines.map((line) => (
          <tr key={line.number}>
            <Td>{line.number}</Td>
            <Td>
              {line.name}
              <p className="text-xs text-secondary">{line.code}</p>
            </Td>
            <Td numeric>{formatQuantity(line.qty, line.unit)}</Td>
            <Td numeric>{formatQuantity(line.received, line.unit)}</Td>
            {standing && (
              <Td>
                <Pill {...lineBadge(line)} />
              </Td>
            )}
            <Td numeric>{formatUnitPrice(line, currency)}</Td>
            <Td numeric>{formatMoney(amountOf(line), currency)}</Td>
          </tr>
        ))}
      </Table>
      <Totals lines={printedTotals(order, currency)} />
    </Card>
  );
}
