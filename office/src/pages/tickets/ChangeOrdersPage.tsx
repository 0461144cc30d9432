import {
  changeOrderBadges,
  changeOrderStatuses,
} from '@triplicate/domain/tickets/change-orders/change-order';
import { countOf } from '@triplicate/domain/values/text';
import { IoAdd, IoCashOutline } from 'react-icons/io5';
import { ButtonLink } from '@/components/ButtonLink';
import { ExportButtons } from '@/components/DownloadButton';
import { EmptyList } from '@/components/EmptyState';
import { Figure, Figures } from '@/components/Figures';
import { FilterBar, ProjectFilter, StatusFilter } from '@/components/Filters';
import { LoadedPages } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { LogTable } from '@/components/tickets/change-orders/LogTable';
import { useChangeOrderLog, useChangeOrderTotals } from '@/hooks/useChangeOrders';
import { useChoice, useFilter } from '@/hooks/useFilter';
import { useFormats } from '@/hooks/useFormats';
import { ticketListPath } from '@/lib/paths';

const LIVE_STATUSES = changeOrderStatuses.filter((status) => status !== 'void');

function LogTotals({ projectId }: { projectId: string | undefined }) {
  const { data: totals } = useChangeOrderTotals(projectId);
  const formats = useFormats();
  if (!totals?.length) return null;

  return (
    <Figures>
      {LIVE_STATUSES.map((status) => {
        const { amount = '0', count = 0 } = totals.find((total) => total.status === status) ?? {};

        return (
          <Figure
            key={status}
            label={changeOrderBadges[status].label}
            value={formats.money(amount)}
            note={countOf(count, 'request')}
          />
        );
      })}
    </Figures>
  );
}

export default function ChangeOrdersPage() {
  const [projectId] = useFilter('project');
  const status = useChoice('status', changeOrderStatuses);
  const log = useChangeOrderLog({ projectId, status });

  return (
    <Page
      title="Change order requests"
      subtitle="What you have asked your clients to pay for, and where each request stands."
      actions={
        <>
          <ExportButtons path="/api/change-orders/export" filter={{ projectId, status }} />
          <ButtonLink to={ticketListPath(projectId, 'unpriced')} icon={IoAdd}>
            New request
          </ButtonLink>
        </>
      }
    >
      <FilterBar>
        <ProjectFilter />
        <StatusFilter badges={changeOrderBadges} />
      </FilterBar>
      <LogTotals projectId={projectId} />
      <LoadedPages
        query={log}
        empty={
          <EmptyList
            icon={IoCashOutline}
            of="requests"
            filtered={Boolean(status)}
            message="Choose New request, and tick the submitted T&M tickets to price."
          />
        }
      >
        {(entries) => <LogTable entries={entries} />}
      </LoadedPages>
    </Page>
  );
}
