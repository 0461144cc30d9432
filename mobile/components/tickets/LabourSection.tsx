import { MAX_LINES } from '@triplicate/domain/limits';
import type { Employee } from '@triplicate/domain/lists/entries';
import { entryInForce } from '@triplicate/domain/lists/prices';
import { labourLine, type LabourLine } from '@triplicate/domain/tickets/lines';
import { TOO_MANY_LINES } from '@triplicate/domain/tickets/ticket';
import type { CrewHours } from '@triplicate/domain/timecards/crew';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { EmployeePicker } from '@/components/lists/EmployeePicker';
import { Section } from '@/components/Section';
import { showToast } from '@/components/Toasts';
import { useCrewHours } from '@/hooks/useCrewHours';
import { useTrades } from '@/hooks/useLists';
import type { TicketForm } from '@/hooks/useTicketEditor';
import { CopyTimecardButton } from './CopyTimecardButton';
import { LabourCard } from './LabourCard';

export function LabourSection({ form, projectId }: { form: TicketForm; projectId: string }) {
  const { control } = form;
  const { fields, append, update, remove } = useFieldArray({ control, name: 'labour' });
  const crew = useCrewHours(projectId, useWatch({ control, name: 'workDate' }));
  const trades = useTrades(projectId);
  const [picking, setPicking] = useState(false);

  const crewToAdd = crew.filter(
    (worker) => !fields.some((line) => line.employeeId === worker.employeeId),
  );

  function add(lines: LabourLine[]) {
    if (fields.length + lines.length > MAX_LINES) return showToast('warning', TOO_MANY_LINES);
    append(lines, { shouldFocus: false });
  }

  function addEmployees(employees: Employee[]) {
    add(employees.map((employee) => labourLine(employee, entryInForce(trades, employee.tradeId))));
  }

  function addCrew(workers: CrewHours[]) {
    add(
      workers.map(({ employeeId: id, employeeName: name, tradeId, regHours, otHours }) =>
        labourLine({ id, name }, entryInForce(trades, tradeId), regHours, otHours),
      ),
    );
  }

  return (
    <Section title="Labour">
      {fields.map((field, index) => (
        <LabourCard
          key={field.id}
          form={form}
          projectId={projectId}
          index={index}
          onReplace={(line) => update(index, line)}
          onRemove={() => remove(index)}
        />
      ))}
      <CopyTimecardButton crew={crewToAdd} onCopy={addCrew} />
      <Button variant="grey" icon="add" label="Add labour" onPress={() => setPicking(true)} />
      {picking && (
        <EmployeePicker
          several
          projectId={projectId}
          onPick={addEmployees}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
