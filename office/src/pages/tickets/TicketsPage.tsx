import { ticketViews, type TicketView } from '@triplicate/domain/tickets/follow-up';
import { IoReceiptOutline } from 'react-icons/io5';
import { EmptyList } from '@/components/EmptyState';
import { FilterBar, SearchFilter, SelectFilter } from '@/components/Filters';
import { LoadedPages } from '@/components/Loaded';
import { TicketsFrame } from '@/components/tickets/TicketsFrame';
import { TicketTable } from '@/components/tickets/TicketTable';
import { useChoice, useFilter } from '@/hooks/useFilter';
import { useTicketList } from '@/hooks/useTickets';

const VIEW_LABELS: Record<TicketView, string> = {
  open: 'Open',
  submitted: 'Submitted',
  priced: 'Priced',
  void: 'Void',
  unsigned: 'Unsigned, oldest first',
  unpriced: 'Unpriced, oldest first',
};

export default function TicketsPage() {
  const [projectId] = useFilter('project');
  const [search] = useFilter('search');
  const view = useChoice('view', ticketViews);
  const tickets = useTicketList({ projectId, view, search });

  return (
    <TicketsFrame>
      <FilterBar>
        <SearchFilter label="Search tickets" />
        <SelectFilter name="view" label="Show" className="w-56">
          <option value="">All tickets</option>
          {ticketViews.map((option) => (
            <option key={option} value={option}>
              {VIEW_LABELS[option]}
            </option>
          ))}
        </SelectFilter>
        <p className="text-secondary xl:ml-auto">
          Tick one project’s submitted tickets to price them.
        </p>
      </FilterBar>

      <LoadedPages
        query={tickets}
        empty={
          <EmptyList
            icon={IoReceiptOutline}
            of="tickets"
            filtered={Boolean(view || search)}
            message="T&M tickets appear here as soon as a phone syncs them."
          />
        }
      >
        {(rows) => <TicketTable tickets={rows} />}
      </LoadedPages>
    </TicketsFrame>
  );
}
