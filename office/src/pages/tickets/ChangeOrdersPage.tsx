import {
  changeOrderBadges,
  changeOrderStatuses,
} from '@triplicate/domain/tickets/change-orders/change-order';
import { countOf } from '@triplicate/domain/values/text';
import { IoCashOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { buttonClasses } from '@/components/Button';
import { ExportButtons } from '@/components/DownloadButton';
import { EmptyState } from '@/components/EmptyState';
import { Select } from '@/components/Fields';
import { Figure, Figures } from '@/components/Figures';
import { LoadedPages } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { ProjectFilter } from '@/components/ProjectFilter';
import { LogTable } from '@/components/tickets/change-orders/LogTable';
import { ticketListPath } from '@/components/tickets/paths';
import { useChangeOrderLog, useChangeOrderTotals } from '@/hooks/useChangeOrders';
import { useFilter } from '@/hooks/useFilter';
import { useFormats } from '@/hooks/useFormats';

const LIVE_STATUSES = changeOrderStatuses.filter((status) => status !== 'void');

const NONE_YET = {
  title: 'No requests yet',
  message: 'Choose New request, and tick the submitted T&M tickets to price.',
};
const NONE_MATCH = { title: 'No requests match', message: 'Change the filters to see more.' };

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
  const [asked, setStatus] = useFilter('status');
  const status = changeOrderStatuses.find((option) => option === asked);
  const log = useChangeOrderLog({ projectId, status });

  return (
    <Page
      title="Change order requests"
      subtitle="What you have asked your clients to pay for, and where each request stands."
      actions={
        <>
          <ExportButtons path="/api/change-orders/export" filter={{ projectId, status }} />
          <Link to={ticketListPath(projectId, 'unpriced')} className={buttonClasses()}>
            New request
          </Link>
        </>
      }
    >
      <div className="flex flex-wrap gap-3">
        <ProjectFilter />
        <Select
          label="Status"
          hideLabel
          className="w-44"
          value={status ?? ''}
          onChange={(event) => setStatus(event.target.value)}
        >
          <option value="">Any status</option>
          {changeOrderStatuses.map((option) => (
            <option key={option} value={option}>
              {changeOrderBadges[option].label}
            </option>
          ))}
        </Select>
      </div>
      <LogTotals projectId={projectId} />
      <LoadedPages
        query={log}
        empty={<EmptyState icon={IoCashOutline} {...(status ? NONE_MATCH : NONE_YET)} />}
      >
        {(entries) => <LogTable entries={entries} />}
      </LoadedPages>
    </Page>
  );
}
