import { isBuyer, orderBadges } from '@triplicate/domain/purchasing/order';
import { requestTitle, unorderedBadge } from '@triplicate/domain/purchasing/request';
import { formatDate } from '@triplicate/domain/values/dates';
import { formatQuantity } from '@triplicate/domain/values/decimal';
import { useParams } from 'react-router';
import { ButtonLink } from '@/components/ButtonLink';
import { Card } from '@/components/Card';
import { Fact, Facts } from '@/components/Facts';
import { HistoryCard } from '@/components/history/HistoryCard';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { DetailColumns, Page, RecordSubtitle } from '@/components/Page';
import { Pill } from '@/components/Pill';
import { RequestPills } from '@/components/purchasing/PurchasingPills';
import { ReasonButton } from '@/components/ReasonButton';
import { Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { useViewer } from '@/context/ViewerContext';
import {
  useCancelRequest,
  useRequestDetail,
  type RequestDetail,
} from '@/hooks/useMaterialRequests';

function Actions({ request, project }: RequestDetail) {
  const viewer = useViewer();
  const cancelling = useCancelRequest(request.id);
  if (!isBuyer(viewer) || request.status !== 'submitted') return null;

  return (
    <>
      <ReasonButton
        label="Cancel request"
        title="Cancel this request?"
        message={`${request.authorName} is told why. Lines that are already on a PO stay there.`}
        action={cancelling}
      />
      {project.status === 'active' && <ButtonLink to="order">Start a PO</ButtonLink>}
    </>
  );
}

function Lines({ request, orders }: RequestDetail) {
  return (
    <Table
      label="Lines"
      head={
        <>
          <Th>Description</Th>
          <Th numeric>Quantity</Th>
          <Th>PO</Th>
          <Th>Status</Th>
        </>
      }
    >
      {request.lines.map((line) => {
        const order = orders.find(({ id }) => id === line.orderId);

        return (
          <tr key={line.number}>
            <Td>
              {line.name}
              {line.materialId === null && (
                <p className="text-xs text-secondary">Not on the list</p>
              )}
            </Td>
            <Td numeric>{formatQuantity(line.qty, line.unit)}</Td>
            <Td>
              {order && <TextLink to={`/purchase-orders/${order.id}`}>{order.number}</TextLink>}
              <p className="text-xs text-secondary">{order?.supplierName}</p>
            </Td>
            <Td>
              <Pill {...(order ? orderBadges[order.status] : unorderedBadge(request))} />
            </Td>
          </tr>
        );
      })}
    </Table>
  );
}

function RequestView(detail: RequestDetail) {
  const { request, project } = detail;

  return (
    <Page
      title={requestTitle(request)}
      subtitle={
        <RecordSubtitle project={project}>
          <RequestPills request={request} />
        </RecordSubtitle>
      }
      back={{ to: '/material-requests', label: 'Material requests' }}
      actions={<Actions {...detail} />}
    >
      <DetailColumns
        aside={
          <>
            <Card title="Details">
              <Facts>
                <Fact label="Needed by">{formatDate(request.neededBy)}</Fact>
                <Fact label="Requested by">{request.authorName}</Fact>
              </Facts>
            </Card>
            <HistoryCard recordId={request.id} />
          </>
        }
      >
        {request.cancelReason !== null && (
          <Notice tone="grey" title="This request was cancelled">
            {request.cancelReason}
          </Notice>
        )}
        {request.note && (
          <Notice tone="violet" title={`Note from ${request.authorName}`}>
            {request.note}
          </Notice>
        )}
        <Lines {...detail} />
      </DetailColumns>
    </Page>
  );
}

export default function RequestPage() {
  const { id = '' } = useParams();

  return (
    <Loaded wholePage query={useRequestDetail(id)}>
      {(detail) => <RequestView {...detail} />}
    </Loaded>
  );
}
