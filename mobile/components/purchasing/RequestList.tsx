import { useNavigation } from '@react-navigation/native';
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
import { EmptyState } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { Row } from '@/components/Row';
import { SyncPill } from '@/components/sync/SyncPill';
import { useRequestList } from '@/hooks/usePurchasing';
import { RequestPills } from './Pills';

const NONE_YET = { title: 'No requests yet', message: 'Tap + to tell the office what you need.' };
const NONE_MATCH = { title: 'No requests match', message: 'Change the filter to see more.' };

export function RequestList({ projectId }: { projectId: string }) {
  const navigation = useNavigation();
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
        empty={<EmptyState {...(status ? NONE_MATCH : NONE_YET)} />}
        renderRow={(request) => (
          <Row
            title={requestTitle(request)}
            summary={`${request.authorName} · ${summarizeLines(request.lines)}`}
            onPress={() => navigation.navigate('MaterialRequest', { requestId: request.id })}
          >
            <RequestPills request={request} />
            <SyncPill state={request.syncState} />
          </Row>
        )}
      />
    </>
  );
}
