import { formatDay, formatWeekday } from '@triplicate/domain/timecards/days';
import { formatHours, totalOf, type Hours } from '@triplicate/domain/timecards/hours';
import type { WeekGrid } from '@triplicate/server/timecards/week';
import { clsx } from 'clsx';
import { Link } from 'react-router';
import { Table, Td, Th } from '@/components/Table';
import { useProjectName } from '@/hooks/useProjects';
import { isOnTwoCards, type Day } from '@/lib/shifts';
import { Mark } from './Marks';

function shortHours({ regHours, otHours }: Hours): string {
  const regular = formatHours(regHours);
  return otHours === '0' ? regular : `${regular} + ${formatHours(otHours)}`;
}

function ShiftLink({ shift, projectName }: { shift: Day['shifts'][number]; projectName: string }) {
  const { cardId, status, absence, unsigned } = shift;

  return (
    <Link
      to={`/timecards/${cardId}`}
      title={absence ? `${projectName}: ${absence}` : projectName}
      className={clsx(
        'flex min-h-7 items-center gap-1 rounded-full px-1.5 hover:underline xl:px-2',
        unsigned && 'bg-orange-tint',
      )}
    >
      {unsigned && <Mark of="unsigned" />}
      {absence === null ? (
        shortHours(shift)
      ) : (
        <span className="text-xs text-secondary">Absent</span>
      )}
      {status !== 'draft' && status !== 'void' && <Mark of={status} />}
    </Link>
  );
}

function DayCell({ day, projectName }: { day: Day; projectName(id: string): string }) {
  return (
    <td
      className={clsx('whitespace-nowrap py-2 tabular-nums xl:px-1', day.overDay && 'bg-red-tint')}
    >
      <div className="flex items-center justify-end">
        {day.overDay && <Mark of="overDay" />}
        {isOnTwoCards(day) && <Mark of="twoCards" />}
        <div className="flex flex-col items-end gap-0.5">
          {day.shifts.map((shift) => (
            <ShiftLink
              key={shift.cardId}
              shift={shift}
              projectName={projectName(shift.projectId)}
            />
          ))}
        </div>
      </div>
    </td>
  );
}

function TotalCells({ hours, overWeek }: { hours: Hours; overWeek?: boolean }) {
  return (
    <>
      <Td numeric className={clsx('border-l border-divider', overWeek && 'bg-orange-tint')}>
        <span className="flex items-center justify-end gap-1">
          {overWeek && <Mark of="overWeek" />}
          {formatHours(hours.regHours)}
        </span>
      </Td>
      <Td numeric>{formatHours(hours.otHours)}</Td>
      <Td numeric className="font-medium">
        {formatHours(totalOf(hours))}
      </Td>
    </>
  );
}

export function WeekTable({ grid }: { grid: WeekGrid }) {
  const projectName = useProjectName();

  return (
    <Table
      label="Hours by employee and day"
      head={
        <>
          <Th>Employee</Th>
          {grid.days.map(({ date }) => (
            <Th key={date} numeric className="!px-1.5 xl:!px-3">
              {formatWeekday(date)} <span className="block font-normal">{formatDay(date)}</span>
            </Th>
          ))}
          <Th numeric>Regular</Th>
          <Th numeric>Overtime</Th>
          <Th numeric>Total</Th>
        </>
      }
    >
      {grid.rows.map((row) => (
        <tr key={row.employeeId}>
          <th scope="row" className="min-w-36 py-2 pl-4 font-medium">
            {row.name}{' '}
            <span className="block text-xs font-normal text-secondary">{row.number}</span>
          </th>
          {row.days.map((day) => (
            <DayCell key={day.date} day={day} projectName={projectName} />
          ))}
          <TotalCells hours={row.hours} overWeek={row.overWeek} />
        </tr>
      ))}
      <tr className="bg-tile font-medium">
        <Th scope="row">Everyone</Th>
        {grid.days.map(({ date, hours }) => (
          <Td key={date} numeric className="!px-1.5 xl:!px-3">
            {shortHours(hours)}
          </Td>
        ))}
        <TotalCells hours={grid.hours} />
      </tr>
    </Table>
  );
}
