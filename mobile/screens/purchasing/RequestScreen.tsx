import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { isBuyer } from '@triplicate/domain/purchasing/order';
import { lineBadge } from '@triplicate/domain/purchasing/progress';
import {
  requestTitle,
  unorderedBadge,
  type MaterialRequest,
  type RequestLine,
} from '@triplicate/domain/purchasing/request';
import { formatDate } from '@triplicate/domain/values/dates';
import { formatQuantity } from '@triplicate/domain/values/decimal';
import { Button } from '@/components/Button';
import { Fact } from '@/components/Fact';
import { Gone } from '@/components/Gone';
import { HistorySection } from '@/components/HistorySection';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { RequestPills } from '@/components/purchasing/Pills';
import { RecordStatus } from '@/components/RecordStatus';
import { Row } from '@/components/Row';
import { Rows } from '@/components/Rows';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import { useViewer } from '@/context/ViewerContext';
import { useIsOpenProject } from '@/hooks/useProjects';
import { useMaterialRequest, useOrdersForRequest } from '@/hooks/usePurchasing';
import { useUnsent } from '@/hooks/useSync';

/** A requested line, and what became of it. */
function LineRow({ request, line }: { request: MaterialRequest; line: RequestLine }) {
  const navigation = useNavigation();
  const order = useOrdersForRequest(request.id).find(({ id }) => id === line.orderId);
  const ordered = order?.lines.find(({ requestLine }) => requestLine === line.number);
  const wanted = { title: line.name, value: formatQuantity(line.qty, line.unit) };

  if (!order || !ordered) {
    return (
      <Row {...wanted}>
        <Pill {...unorderedBadge(request)} />
      </Row>
    );
  }

  return (
    <Row
      {...wanted}
      summary={`${order.number} · ${order.supplierName}`}
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
    >
      <Pill {...lineBadge(ordered)} />
    </Row>
  );
}

function RequestView({ request }: { request: MaterialRequest }) {
  const navigation = useNavigation();
  const viewer = useViewer();
  const unsent = useUnsent(request.id);
  const projectIsOpen = useIsOpenProject(request.projectId);

  const params = { projectId: request.projectId, requestId: request.id };
  const canOrder = isBuyer(viewer) && projectIsOpen && !unsent && request.status === 'submitted';
  const editButton = unsent?.refused && (
    <Button grow label="Edit" onPress={() => navigation.navigate('RequestEditor', params)} />
  );
  const orderButton = canOrder && (
    <Button grow label="Start a PO" onPress={() => navigation.navigate('IssueOrder', params)} />
  );

  return (
    <ScrollScreen
      title={requestTitle(request)}
      subtitle={request.authorName}
      footer={editButton || orderButton}
    >
      <RecordStatus recordId={request.id}>
        <RequestPills request={request} />
      </RecordStatus>
      {request.cancelReason !== null && (
        <Notice tone="grey" title="Cancelled by the office" message={request.cancelReason} />
      )}

      <Rows>
        <Fact label="Needed by">{formatDate(request.neededBy)}</Fact>
        {request.note !== '' && <Fact label="Note">{request.note}</Fact>}
      </Rows>
      <Section title="Materials">
        <Rows>
          {request.lines.map((line) => (
            <LineRow key={line.number} request={request} line={line} />
          ))}
        </Rows>
      </Section>
      <HistorySection recordId={request.id} />
    </ScrollScreen>
  );
}

export function RequestScreen({ route }: StaticScreenProps<{ requestId: string }>) {
  const request = useMaterialRequest(route.params.requestId);

  return request ? <RequestView request={request} /> : <Gone what="request" />;
}
