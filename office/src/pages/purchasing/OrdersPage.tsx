import { formatDate } from '@triplicate/domain/values/dates';
import { IoAdd, IoCartOutline } from 'react-icons/io5';
import { ButtonLink } from '@/components/ButtonLink';
import { ExportButtons } from '@/components/DownloadButton';
import { EmptyList } from '@/components/EmptyState';
import { LoadedPages } from '@/components/Loaded';
import { OrderFilters } from '@/components/purchasing/OrderFilters';
import { OrdersFrame } from '@/components/purchasing/OrdersFrame';
import { OrderPills } from '@/components/purchasing/PurchasingPills';
import { Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { useFormats } from '@/hooks/useFormats';
import { useOrderFilter, useOrderLog } from '@/hooks/usePurchaseOrders';
import { pathWith } from '@/lib/paths';

export default function OrdersPage() {
  const filter = useOrderFilter();
  const orders = useOrderLog(filter);
  const formats = useFormats();

  const filtered = Object.values(filter).some(Boolean);
  const newOrderPath = pathWith('new', { project: filter.projectId });

  return (
    <OrdersFrame
      actions={
        <>
          <ExportButtons path="/api/purchase-orders/export" filter={filter} />
          <ButtonLink to={newOrderPath} icon={IoAdd}>
            New PO
          </ButtonLink>
        </>
      }
    >
      <OrderFilters />
      <LoadedPages
        query={orders}
        empty={
          <EmptyList
            icon={IoCartOutline}
            of="purchase orders"
            filtered={filtered}
            message="Start one from a material request, or with New PO."
          />
        }
      >
        {(rows) => (
          <Table
            label="PO log"
            head={
              <>
                <Th>PO</Th>
                <Th>Supplier and project</Th>
                <Th>Needed by</Th>
                <Th numeric>Total</Th>
                <Th>Status</Th>
              </>
            }
          >
            {rows.map((order) => (
              <tr key={order.id}>
                <Td className="whitespace-nowrap">
                  <TextLink to={`/purchase-orders/${order.id}`}>{order.number}</TextLink>
                  <p className="text-xs text-secondary">{formatDate(order.issuedOn)}</p>
                </Td>
                <Td>
                  {order.supplierName}
                  <p className="text-xs text-secondary">{order.projectName}</p>
                </Td>
                <Td className="whitespace-nowrap">
                  {order.neededBy && formatDate(order.neededBy)}
                </Td>
                <Td numeric>{formats.money(order.total)}</Td>
                <Td>
                  <OrderPills order={order} />
                </Td>
              </tr>
            ))}
          </Table>
        )}
      </LoadedPages>
    </OrdersFrame>
  );
}
