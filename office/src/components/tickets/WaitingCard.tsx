import type { Wait } from '@triplicate/domain/tickets/follow-up';
import { Card } from '@/components/Card';
import { Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { useFilter } from '@/hooks/useFilter';
import { useFormats } from '@/hooks/useFormats';
import type { CostReport } from '@/hooks/useTickets';
import { ticketListPath } from '@/lib/paths';

const TITLES = { unsigned: 'Waiting for a signature', unpriced: 'Waiting for a price' };

export function WaitingCard({ wait, waiting }: { wait: Wait } & Pick<CostReport, 'waiting'>) {
  const [projectId] = useFilter('project');
  const formats = useFormats();

  return (
    <Card
      title={TITLES[wait]}
      actions={<TextLink to={ticketListPath(projectId, wait)}>See {wait} tickets</TextLink>}
    >
      <Table
        label={`${TITLES[wait]}, by age`}
        head={
          <>
            <Th>Since the work</Th>
            <Th numeric>Tickets</Th>
            <Th numeric>Cost</Th>
          </>
        }
      >
        {waiting.map(({ age, [wait]: { count, amount } }) => (
          <tr key={age} className={count === 0 ? 'text-secondary' : 'font-medium'}>
            <Td>{age}</Td>
            <Td numeric>{count}</Td>
            <Td numeric>{count === 0 ? '–' : formats.money(amount)}</Td>
          </tr>
        ))}
      </Table>
    </Card>
  );
}
