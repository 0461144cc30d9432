import { summarizeLines } from '@triplicate/domain/purchasing/lines';
import {
  requestStatuses,
  requestTitle,
  type RequestStatus,
} from '@triplicate/domain/purchasing/request';
import { formatDate } from '@triplicate/domain/values/dates';
import { IoCubeOutline } from 'react-icons/io5';
import { EmptyState } from '@/components/EmptyState';
import { FilterBar, ProjectFilter, SelectFilter } from '@/components/Filters';
import { LoadedPages } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { RequestPills } from '@/components/purchasing/PurchasingPills';
import { Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { useChoice, useFilter } from '@/hooks/useFilter';
import { useRequestQueue } from '@/hooks/useMaterialRequests';
import { useProjectName } from '@/hooks/useProjects';

const VIEWS: Record<RequestStatus, { label: string; emptyTitle: string; emptyMessage: string }> = {
  submitted: {
    label: 'Waiting for a PO',
    emptyTitle: 'Nothing is waiting',
    emptyMessage: 'Requests appear here as soon as they are submitted from a phone.',
  },
  ordered: {
    label: 'Ordered',
    emptyTitle: 'No ordered requests',
    emptyMessage: 'A request moves here once each of its lines is on a PO.',
  },
  cancelled: {
    label: 'Cancelled',
    emptyTitle: 'No cancelled requests',
    emptyMessage: 'A request that you cancel is kept here, with its reason.',
  },
};

export default function RequestsPage() {
  const [projectId] = useFilter('project');
  const status = useChoice('status', requestStatuses) ?? 'submitted';
  const requests = useRequestQueue({ projectId, status });
  const projectName = useProjectName();

  return (
    <Page
      title="Material requests"
      subtitle="What the field has asked for, by the date that it is needed."
    >
      <FilterBar>
        <ProjectFilter />
        <SelectFilter name="status" label="Status">
          {requestStatuses.map((option) => (
            <option key={option} value={option}>
              {VIEWS[option].label}
            </option>
          ))}
        </SelectFilter>
      </FilterBar>
      <LoadedPages
        query={requests}
        empty={
          <EmptyState
            icon={IoCubeOutline}
            title={VIEWS[status].emptyTitle}
            message={VIEWS[status].emptyMessage}
          />
        }
      >
        {(rows) => (
          <Table
            label="Material requests"
            head={
              <>
                <Th>Needed by</Th>
                <Th>Request</Th>
                <Th>Project</Th>
                <Th>Status</Th>
              </>
            }
          >
            {rows.map((request) => (
              <tr key={request.id}>
                <Td className="whitespace-nowrap">{formatDate(request.neededBy)}</Td>
                <Td>
                  <TextLink to={`/material-requests/${request.id}`}>
                    {requestTitle(request)}
                  </TextLink>
                  <p className="max-w-xs truncate text-xs text-secondary">
                    {summarizeLines(request.lines)}
                  </p>
                </Td>
                <Td>
                  {projectName(request.projectId)}
                  <p className="text-xs text-secondary">{request.authorName}</p>
                </Td>
                <Td>
                  <RequestPills request={request} />
                </Td>
              </tr>
            ))}
          </Table>
        )}
      </LoadedPages>
    </Page>
  );
}
