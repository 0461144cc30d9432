import { officePathOf } from '@triplicate/domain/history/history';
import { changeOrderNumber, isLive } from '@triplicate/domain/tickets/change-orders/change-order';
import { Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { Cost } from '@/components/tickets/Cost';
import type { LogEntry } from '@/hooks/useChangeOrders';
import { useFormats } from '@/hooks/useFormats';
import { ChangeOrderPills } from './ChangeOrderPills';

export function LogTable({ entries }: { entries: LogEntry[] }) {
  const formats = useFormats();

  return (
    <Table
      label="Change order requests"
      head={
        <>
          <Th>Request</Th>
          <Th>Status</Th>
          <Th>Sent</Th>
          <Th numeric>Days outstanding</Th>
          <Th numeric>Amount</Th>
        </>
      }
    >
      {entries.map((entry) => (
        <tr key={entry.id}>
          <Td className="w-full min-w-48 max-w-0">
            <TextLink to={officePathOf('changeOrder', entry.id)}>
              Request {changeOrderNumber(entry)}
            </TextLink>
            <p className="truncate text-xs">{entry.subject}</p>
            <p className="truncate text-xs text-secondary">{entry.projectName}</p>
          </Td>
          <Td>
            <ChangeOrderPills order={entry} />
          </Td>
          <Td className="whitespace-nowrap">{formats.instant(entry.sentAt)}</Td>
          <Td
            numeric
            className={entry.status === 'sent' ? 'font-medium text-orange' : 'text-secondary'}
          >
            {entry.daysOutstanding}
          </Td>
          <Td numeric className={isLive(entry) ? 'font-medium' : 'text-secondary line-through'}>
            <Cost total={entry.total} unpricedLines={entry.unpricedLines} />
          </Td>
        </tr>
      ))}
    </Table>
  );
}
