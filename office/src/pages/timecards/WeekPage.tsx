import { daysAfter, formatPeriod } from '@triplicate/domain/timecards/days';
import { formatHours, totalOf } from '@triplicate/domain/timecards/hours';
import type { WeekGrid } from '@triplicate/server/timecards/week';
import { IoChevronBack, IoChevronForward, IoTimeOutline } from 'react-icons/io5';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Figure } from '@/components/Figures';
import { Loaded } from '@/components/Loaded';
import { ApproveWeekButton } from '@/components/timecards/ApproveWeekButton';
import { HoursFigures } from '@/components/timecards/HoursFigures';
import { MarksKey } from '@/components/timecards/Marks';
import { TimecardsFrame } from '@/components/timecards/TimecardsFrame';
import { WeekTable } from '@/components/timecards/WeekTable';
import { useFilter } from '@/hooks/useFilter';
import { useChosenWeek, useWeekGrid } from '@/hooks/useTimecards';

function Week({ grid }: { grid: WeekGrid }) {
  if (grid.rows.length === 0) {
    return (
      <EmptyState
        icon={IoTimeOutline}
        title="No hours in this week"
        message="Hours appear here as soon as a timecard is submitted from a phone."
      />
    );
  }

  return (
    <>
      <HoursFigures hours={grid.hours}>
        <Figure label="Hours to approve" value={formatHours(totalOf(grid.waiting.hours))} />
      </HoursFigures>
      <MarksKey />
      <WeekTable grid={grid} />
    </>
  );
}

export default function WeekPage() {
  const [projectId] = useFilter('project');
  const [week, chooseWeek] = useChosenWeek();
  const query = useWeekGrid({ date: week.from, projectId });

  return (
    <TimecardsFrame>
      <div className="flex flex-wrap items-center gap-2">
        <IconButton
          icon={IoChevronBack}
          label="Previous week"
          onClick={() => chooseWeek(daysAfter(week.from, -1))}
        />
        <IconButton
          icon={IoChevronForward}
          label="Next week"
          onClick={() => chooseWeek(daysAfter(week.to, 1))}
        />
        <h2 aria-live="polite" className="font-dm text-lg font-medium">
          {formatPeriod(week)}
        </h2>
        <Button variant="quiet" className="mr-auto" onClick={() => chooseWeek(undefined)}>
          This week
        </Button>
        {query.data && <ApproveWeekButton grid={query.data} />}
      </div>

      <Loaded query={query}>{(grid) => <Week grid={grid} />}</Loaded>
    </TimecardsFrame>
  );
}
