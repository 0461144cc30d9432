import { linesToOrder, requestTitle } from '@triplicate/domain/purchasing/request';
import { countOf } from '@triplicate/domain/values/text';
import { Notice } from '@/components/Notice';
import { TextLink } from '@/components/TextLink';
import { useRequestDetail } from '@/hooks/useMaterialRequests';

/** Leads a buyer who splits a request among suppliers from one PO to the next. */
export function RestOfRequest({ requestId }: { requestId: string }) {
  const { data } = useRequestDetail(requestId);
  if (data?.project.status !== 'active') return null;

  const left = linesToOrder(data.request).length;
  if (left === 0) return null;

  return (
    <Notice
      tone="blue"
      title={`${requestTitle(data.request)} has ${countOf(left, 'line')} left to order`}
    >
      <TextLink to={`/material-requests/${requestId}/order`}>Order the rest</TextLink>
    </Notice>
  );
}
