import type { Employee } from '@triplicate/domain/lists/entries';
import {
  describeAttendance,
  namesOf,
  newWorker,
  withSharedHours,
} from '@triplicate/domain/timecards/crew';
import { describeTotal, hasHours, hoursOf, hourTotals } from '@triplicate/domain/timecards/hours';
import { yetToSign } from '@triplicate/domain/timecards/signing';
import type { Worker } from '@triplicate/domain/timecards/timecard';
import { formatDate } from '@triplicate/domain/values/dates';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { EmployeePicker } from '@/components/lists/EmployeePicker';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Rows } from '@/components/Rows';
import { RunningTotals } from '@/components/RunningTotals';
import { Section } from '@/components/Section';
import { showToast } from '@/components/Toasts';
import { useTrades } from '@/hooks/useLists';
import type { TimecardEditor } from '@/hooks/useTimecardEditor';
import { useLastCrew } from '@/hooks/useTimecards';
import { confirmRemoving } from '@/store/questions';
import { SharedHoursSheet } from './SharedHoursSheet';
import { WorkerCard } from './WorkerCard';

function SameAsLastTime({
  projectId,
  onPress,
}: {
  projectId: string;
  onPress(crew: Worker[]): void;
}) {
  const last = useLastCrew(projectId);
  if (!last) return null;

  const { date, crew } = last;
  return (
    <Rows>
      <Row
        icon="repeat-outline"
        title="Same as last time"
        summary={`${formatDate(date)}\n${describeAttendance(crew)} · ${describeTotal(hoursOf(crew))}`}
        onPress={() => onPress(crew)}
      />
    </Rows>
  );
}

interface Props {
  projectId: string;
  editor: TimecardEditor;
  earlierCodes: string[];
}

export function CrewEditor({ projectId, editor, earlierCodes }: Props) {
  const { crew, errors } = editor;
  const trades = useTrades(projectId);
  const [sheet, setSheet] = useState<'employees' | 'hours' | null>(null);

  const setCrew = (changed: Worker[]) => editor.change({ crew: changed });
  const closeSheet = () => setSheet(null);

  const todaysCodes = crew.flatMap(({ lines }) => lines.map((line) => line.costCode.trim()));
  const costCodes = [...new Set([...earlierCodes, ...todaysCodes])].filter(Boolean);
  const unsigned = yetToSign(crew).length;

  function add(employees: Employee[]) {
    const picked = employees.map((employee) => newWorker(employee, trades));
    const known = picked.filter((one) => crew.some((other) => other.employeeId === one.employeeId));

    if (known.length > 0) showToast('info', 'Already on this timecard', namesOf(known));
    void setCrew([...crew, ...picked.filter((worker) => !known.includes(worker))]);
  }

  async function remove(removed: Worker) {
    const isFilledIn = removed.lines.some(hasHours) || Boolean(removed.absence);
    const loss = 'All that this timecard holds for them goes too.';
    if (isFilledIn && !(await confirmRemoving(removed.employeeName, loss))) return;

    await setCrew(crew.filter((worker) => worker !== removed));
  }

  return (
    <Section title={crew.length > 0 ? `Crew: ${describeAttendance(crew)}` : 'Crew'}>
      {crew.length === 0 ? (
        <SameAsLastTime projectId={projectId} onPress={setCrew} />
      ) : (
        <>
          <RunningTotals totals={hourTotals(hoursOf(crew))} />
          <Rows>
            <Row
              icon="time-outline"
              title="Set hours for everyone"
              onPress={() => setSheet('hours')}
            />
            {unsigned > 0 ? (
              <Row
                icon="create-outline"
                title="Collect signatures"
                value={`${unsigned} left`}
                onPress={editor.collectSignatures}
              />
            ) : (
              <Row icon="checkmark-done-outline" title="No signatures are missing" />
            )}
          </Rows>
        </>
      )}

      {crew.map((worker, index) => (
        <WorkerCard
          key={worker.employeeId}
          projectId={projectId}
          worker={worker}
          errors={errors.crew?.[index]}
          costCodes={costCodes}
          startsFolded={crew.length > 1}
          onChange={editor.changeWorker}
          onSign={() => editor.collectSignatureOf(index)}
          onRemove={() => remove(worker)}
        />
      ))}

      {errors.crew?.message && <Notice tone="red" title={errors.crew.message} />}
      <Button
        variant="grey"
        icon="add"
        label="Add employees"
        onPress={() => setSheet('employees')}
      />

      {sheet === 'employees' && (
        <EmployeePicker several projectId={projectId} onPick={add} onClose={closeSheet} />
      )}
      {sheet === 'hours' && (
        <SharedHoursSheet
          crew={crew}
          costCodes={costCodes}
          onApply={(shared) => setCrew(withSharedHours(crew, shared))}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
