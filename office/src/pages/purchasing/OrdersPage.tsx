import { formatDate } from '@triplicate/domain/values/dates';
import { IoCartOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { buttonClasses } from '@/components/Button';
import { ExportButtons } from '@/components/DownloadButton';
import { EmptyState } from '@/components/EmptyState';
import { LoadedPages } from '@/components/Loaded';
import { OrderFilters } from '@/components/purchasing/OrderFilters';
import { OrderPills } from '@/components/purchasing/Pills';
import { PurchasingPage } from '@/components/purchasing/PurchasingPage';
import { Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { useFormats } from '@/hooks/useFormats';
import { useOrderFilter, useOrderLog } from '@/hooks/usePurchaseOrders';

const NONE_YET = {
  title: 'No purchase orders yet',
  message: 'Start one from a material request, or with New PO.',
};
const NONE_MATCH = {
  title: 'No purchase orders match',
  message: 'Change the filters to see more.',
};

export default function OrdersPage() {
  const filter = useOrderFilter();
  const orders = useOrderLog(filter);
  const formats = useFormats();

  const filtered = Object.values(filter).some(Boolean);
  const newOrderPath = filter.projectId ? `new?project=${filter.projectId}` : 'new';

  return (
    <PurchasingPage
      actions={
        <>
          <ExportButtons path="/api/purchase-orders/export" filter={filter} />
          <Link to={newOrderPath} className={buttonClasses()}>
            New PO
          </Link>
        </>
      }
    >
      <OrderFilters />
      <LoadedPages
        query={orders}
        empty={<EmptyState icon={IoCartOutline} {...(filtered ? NONE_MATCH : NONE_YET)} />}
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
    </PurchasingPage>
  );
}
