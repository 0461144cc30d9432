import { entryInForce } from '@triplicate/domain/lists/prices';
import { blankOrder, orderForRequest } from '@triplicate/domain/purchasing/new-order';
import { requestTitle } from '@triplicate/domain/purchasing/request';
import { useParams } from 'react-router';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { OrderEditor } from '@/components/purchasing/OrderEditor';
import { useRequestDetail, type RequestDetail } from '@/hooks/useMaterialRequests';
import { useSuppliers } from '@/hooks/useSuppliers';

function OrderRequest({ request, project, materials }: RequestDetail) {
  const supplierQuery = useSuppliers();
  const start = (id: string) =>
    orderForRequest(blankOrder(id, project), request, (materialId) =>
      entryInForce(materials, materialId),
    );

  return (
    <Page
      title="New purchase order"
      subtitle={project.name}
      back={{ to: `/material-requests/${request.id}`, label: requestTitle(request) }}
    >
      {request.note && (
        <Notice tone="violet" title={`Note from ${request.authorName}`}>
          {request.note}
        </Notice>
      )}
      <Loaded query={supplierQuery}>
        {(suppliers) => <OrderEditor start={start} suppliers={suppliers} request={request} />}
      </Loaded>
    </Page>
  );
}

export default function OrderRequestPage() {
  const { id = '' } = useParams();

  return <Loaded query={useRequestDetail(id)}>{(detail) => <OrderRequest {...detail} />}</Loaded>;
}
