import { ticketBadges } from '@triplicate/domain/tickets/ticket';
import { countOf } from '@triplicate/domain/values/text';
import { IoReceiptOutline } from 'react-icons/io5';
import { EmptyState } from '@/components/EmptyState';
import { Figure, Figures } from '@/components/Figures';
import { Loaded } from '@/components/Loaded';
import { CostChart } from '@/components/tickets/CostChart';
import { ProjectCosts } from '@/components/tickets/ProjectCosts';
import { TicketsFrame } from '@/components/tickets/TicketsFrame';
import { WaitingCard } from '@/components/tickets/WaitingCard';
import { useFilter } from '@/hooks/useFilter';
import { useFormats } from '@/hooks/useFormats';
import { useCosts, type CostReport } from '@/hooks/useTickets';

const STATUSES = ['open', 'submitted', 'priced'] as const;

function Report({ overall, projects, toDate, waiting }: CostReport) {
  const formats = useFormats();

  if (projects.length === 0) {
    return (
      <EmptyState
        icon={IoReceiptOutline}
        title="No extra work yet"
        message="Costs build up here from the moment that a foreman opens a T&M ticket."
      />
    );
  }

  const unpriced =
    overall.unpricedLines > 0
      ? `Without ${countOf(overall.unpricedLines, 'line')} with no list price`
      : undefined;

  return (
    <>
      <Figures>
        {STATUSES.map((status) => (
          <Figure
            key={status}
            label={ticketBadges[status].label}
            value={formats.money(overall[status].amount)}
            note={countOf(overall[status].count, 'ticket')}
          />
        ))}
        <Figure label="Total" value={formats.money(overall.total)} note={unpriced} />
      </Figures>
      <CostChart overall={overall} toDate={toDate} />
      <ProjectCosts projects={projects} />
      <div className="grid grid-cols-1 gap-5 lg:grid-cols-2">
        <WaitingCard wait="unsigned" waiting={waiting} />
        <WaitingCard wait="unpriced" waiting={waiting} />
      </div>
    </>
  );
}

export default function TicketCostsPage() {
  const [projectId] = useFilter('project');

  return (
    <TicketsFrame>
      <Loaded query={useCosts(projectId)}>{(report) => <Report {...report} />}</Loaded>
    </TicketsFrame>
  );
}
