import { ticketViews, type TicketView } from '@triplicate/domain/tickets/follow-up';
import { IoReceiptOutline } from 'react-icons/io5';
import { EmptyState } from '@/components/EmptyState';
import { Select } from '@/components/Fields';
import { LoadedPages } from '@/components/Loaded';
import { SearchFilter } from '@/components/SearchFilter';
import { TicketsFrame } from '@/components/tickets/TicketsFrame';
import { TicketTable } from '@/components/tickets/TicketTable';
import { useFilter } from '@/hooks/useFilter';
import { useTicketList } from '@/hooks/useTickets';

const VIEW_LABELS: Record<TicketView, string> = {
  open: 'Open',
  submitted: 'Submitted',
  priced: 'Priced',
  void: 'Void',
  unsigned: 'Unsigned, oldest first',
  unpriced: 'Unpriced, oldest first',
};

const NONE_YET = {
  title: 'No tickets yet',
  message: 'T&M tickets appear here as soon as a phone syncs them.',
};
const NONE_MATCH = { title: 'No tickets match', message: 'Change the filters to see more.' };

export default function TicketsPage() {
  const [projectId] = useFilter('project');
  const [search] = useFilter('search');
  const [asked, setView] = useFilter('view');
  const view = ticketViews.find((option) => option === asked);
  const tickets = useTicketList({ projectId, view, search });

  return (
    <TicketsFrame>
      <div className="flex flex-wrap items-center gap-3">
        <SearchFilter label="Search tickets" />
        <Select
          label="Show"
          hideLabel
          className="w-56"
          value={view ?? ''}
          onChange={(event) => setView(event.target.value)}
        >
          <option value="">All tickets</option>
          {ticketViews.map((option) => (
            <option key={option} value={option}>
              {VIEW_LABELS[option]}
            </option>
          ))}
        </Select>
        <p className="text-secondary xl:ml-auto">
          Tick one project’s submitted tickets to price them.
        </p>
      </div>

      <LoadedPages
        query={tickets}
        empty={<EmptyState icon={IoReceiptOutline} {...(view || search ? NONE_MATCH : NONE_YET)} />}
      >
        {(rows) => <TicketTable tickets={rows} />}
      </LoadedPages>
    </TicketsFrame>
  );
}
