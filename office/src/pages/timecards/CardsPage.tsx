import { formatHours } from '@triplicate/domain/timecards/hours';
import { timecardBadges, timecardStatuses } from '@triplicate/domain/timecards/timecard';
import { formatDate } from '@triplicate/domain/values/dates';
import { IoTimeOutline } from 'react-icons/io5';
import { EmptyState } from '@/components/EmptyState';
import { Select } from '@/components/Fields';
import { LoadedPages } from '@/components/Loaded';
import { Pill, StatusPills } from '@/components/Pill';
import { Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { TimecardsFrame } from '@/components/timecards/TimecardsFrame';
import { useFilter } from '@/hooks/useFilter';
import { useProjectName } from '@/hooks/useProjects';
import { useTimecardList } from '@/hooks/useTimecards';

const STATUSES = timecardStatuses.filter((status) => status !== 'draft');

const NONE_YET = {
  title: 'No timecards yet',
  message: 'Timecards appear here as soon as they are submitted from a phone.',
};
const NONE_MATCH = { title: 'No timecards match', message: 'Change the filters to see more.' };

export default function CardsPage() {
  const [projectId] = useFilter('project');
  const [chosenStatus, chooseStatus] = useFilter('status');
  const status = STATUSES.find((option) => option === chosenStatus);
  const cards = useTimecardList({ projectId, status });
  const nameProject = useProjectName();

  return (
    <TimecardsFrame>
      <Select
        label="Status"
        hideLabel
        className="w-48"
        value={status ?? ''}
        onChange={(event) => chooseStatus(event.target.value)}
      >
        <option value="">Any status</option>
        {STATUSES.map((option) => (
          <option key={option} value={option}>
            {timecardBadges[option].label}
          </option>
        ))}
      </Select>

      <LoadedPages
        query={cards}
        empty={
          <EmptyState icon={IoTimeOutline} {...(projectId || status ? NONE_MATCH : NONE_YET)} />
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
                  {nameProject(card.projectId)}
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
