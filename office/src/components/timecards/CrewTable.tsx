import { formatHours, workedLines } from '@triplicate/domain/timecards/hours';
import { workerBadge } from '@triplicate/domain/timecards/signing';
import type { Line, Worker } from '@triplicate/domain/timecards/timecard';
import { Pill } from '@/components/Pill';
import { Table, Td, Th } from '@/components/Table';

function LineCells({ line }: { line: Line }) {
  return (
    <>
      <Td>
        {line.costCode} <p className="text-xs text-secondary">{line.tradeName}</p>
      </Td>
      <Td numeric>{formatHours(line.regHours)}</Td>
      <Td numeric>{formatHours(line.otHours)}</Td>
    </>
  );
}

function WorkerRows({ worker }: { worker: Worker }) {
  const [first, ...others] = workedLines(worker);

  return (
    <>
      <tr>
        <th scope="row" rowSpan={others.length + 1} className="px-4 py-2.5 font-medium">
          <span className="flex items-center justify-between gap-3">
            {worker.employeeName} <Pill {...workerBadge(worker)} />
          </span>
        </th>
        {first ? (
          <LineCells line={first} />
        ) : (
          <Td colSpan={3} className="text-secondary">
            {worker.absence}
          </Td>
        )}
      </tr>
      {others.map((line, index) => (
        <tr key={index}>
          <LineCells line={line} />
        </tr>
      ))}
    </>
  );
}

export function CrewTable({ crew }: { crew: Worker[] }) {
  return (
    <Table
      label="Crew"
      head={
        <>
          <Th>Employee</Th>
          <Th>Cost code and trade</Th>
          <Th numeric>Regular</Th>
          <Th numeric>Overtime</Th>
        </>
      }
    >
      {crew.map((worker) => (
        <WorkerRows key={worker.employeeId} worker={worker} />
      ))}
    </Table>
  );
}
