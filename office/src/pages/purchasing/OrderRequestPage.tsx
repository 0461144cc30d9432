import { requestTitle } from '@triplicate/domain/purchasing/request';
import { useParams } from 'react-router';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { StartOrder } from '@/components/purchasing/StartOrder';
import { useRequestDetail, type RequestDetail } from '@/hooks/useMaterialRequests';

function OrderRequest(requested: RequestDetail) {
  const { request, project } = requested;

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
      <StartOrder project={project} requested={requested} />
    </Page>
  );
}

export default function OrderRequestPage() {
  const { id = '' } = useParams();

  return (
    <Loaded wholePage query={useRequestDetail(id)}>
      {(detail) => <OrderRequest {...detail} />}
    </Loaded>
  );
}
