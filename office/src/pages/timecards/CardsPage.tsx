import { formatHours } from '@triplicate/domain/timecards/hours';
import { timecardBadges, timecardStatuses } from '@triplicate/domain/timecards/timecard';
import { formatDate } from '@triplicate/domain/values/dates';
import { IoTimeOutline } from 'react-icons/io5';
import { EmptyList } from '@/components/EmptyState';
import { StatusFilter } from '@/components/Filters';
import { LoadedPages } from '@/components/Loaded';
import { Pill, StatusPills } from '@/components/Pill';
import { Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { TimecardsFrame } from '@/components/timecards/TimecardsFrame';
import { useChoice, useFilter } from '@/hooks/useFilter';
import { useProjectName } from '@/hooks/useProjects';
import { useTimecardList } from '@/hooks/useTimecards';

export default function CardsPage() {
  const [projectId] = useFilter('project');
  const status = useChoice('status', timecardStatuses);
  const cards = useTimecardList({ projectId, status });
  const projectName = useProjectName();

  return (
    <TimecardsFrame>
      <StatusFilter badges={timecardBadges} except="draft" />

      <LoadedPages
        query={cards}
        empty={
          <EmptyList
            icon={IoTimeOutline}
            of="timecards"
            filtered={Boolean(projectId || status)}
            message="Timecards appear here as soon as they are submitted from a phone."
          />
        }
      >
        {(rows) => (
          <Table
            label="Timecards"
            head={
              <>
                <Th>Date</Th>
                <Th>Project</Th>
                <Th numeric>People</Th>
                <Th numeric>Regular</Th>
                <Th numeric>Overtime</Th>
                <Th>Status</Th>
              </>
            }
          >
            {rows.map((card) => (
              <tr key={card.id}>
                <Td className="whitespace-nowrap">
                  <TextLink to={`/timecards/${card.id}`}>{formatDate(card.date)}</TextLink>
                </Td>
                <Td>
                  {projectName(card.projectId)}
                  <p className="text-xs text-secondary">{card.authorName}</p>
                </Td>
                <Td numeric>{card.present}</Td>
                <Td numeric>{formatHours(card.regHours)}</Td>
                <Td numeric>{formatHours(card.otHours)}</Td>
                <Td>
                  <div className="flex flex-wrap gap-1.5">
                    <StatusPills status={timecardBadges[card.status]} flags={card.flags} />
                    {card.unsigned > 0 && (
                      <Pill tone="orange" label={`${card.unsigned} not signed`} />
                    )}
                  </div>
                </Td>
              </tr>
            ))}
          </Table>
        )}
      </LoadedPages>
    </TimecardsFrame>
  );
}
