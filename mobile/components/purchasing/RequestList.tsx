import { summarizeLines } from '@triplicate/domain/purchasing/lines';
import {
  requestBadges,
  requestStatuses,
  requestTitle,
  type RequestStatus,
} from '@triplicate/domain/purchasing/request';
import { localDateOf } from '@triplicate/domain/values/dates';
import { useState } from 'react';
import { DatedList } from '@/components/DatedList';
import { EmptyList } from '@/components/EmptyList';
import { FilterChips } from '@/components/FilterChips';
import { Row } from '@/components/Row';
import { SyncPill } from '@/components/sync/SyncPill';
import { useDetail } from '@/hooks/useDetail';
import { useRequestList } from '@/hooks/usePurchasing';
import { RequestPills } from './Pills';

export function RequestList({ projectId }: { projectId: string }) {
  const detail = useDetail();
  const [status, setStatus] = useState<RequestStatus>();
  const list = useRequestList({ projectId, status });

  return (
    <>
      <FilterChips
        allLabel="All"
        options={requestStatuses}
        labelOf={(option) => requestBadges[option].label}
        value={status}
        onChange={setStatus}
      />
      <DatedList
        list={list}
        dateOf={(request) => localDateOf(new Date(request.submittedAt))}
        empty={
          <EmptyList
            projectId={projectId}
            what="requests"
            howToStart="Tap + to tell the office what you need."
            filtered={status !== undefined}
          />
        }
        renderRow={(request) => (
          <Row
            title={requestTitle(request)}
            summary={`${request.authorName} · ${summarizeLines(request.lines)}`}
            selected={detail.shows(request.id)}
            onPress={() => detail.open('MaterialRequest', { requestId: request.id })}
          >
            <RequestPills request={request} />
            <SyncPill state={request.syncState} />
          </Row>
        )}
      />
    </>
  );
}
