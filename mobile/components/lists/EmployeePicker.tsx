import type { Employee } from '@triplicate/domain/lists/entries';
import { entryInForce } from '@triplicate/domain/lists/prices';
import { countOf } from '@triplicate/domain/values/text';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { PickerSheet } from '@/components/PickerSheet';
import { useEmployeeSearch, useRememberPicked, useTrades } from '@/hooks/useLists';

interface Props {
  projectId: string;
  /** Lets several be ticked and added together. Otherwise the first tap picks. */
  several?: boolean;
  onPick(employees: Employee[]): void;
  /** Also called after a pick. */
  onClose(): void;
}

export function EmployeePicker({ projectId, several, onPick, onClose }: Props) {
  const [search, setSearch] = useState('');
  const [ticked, setTicked] = useState<Employee[]>([]);
  const list = useEmployeeSearch(projectId, search);
  const trades = useTrades(projectId);
  const remember = useRememberPicked('employee');

  const isTicked = (employee: Employee) => ticked.some(({ id }) => id === employee.id);

  function toggle(employee: Employee) {
    setTicked(
      isTicked(employee) ? ticked.filter(({ id }) => id !== employee.id) : [...ticked, employee],
    );
  }

  function pick(employees: Employee[]) {
    onClose();
    onPick(employees);
    remember(employees);
  }

  return (
    <PickerSheet
      title="Employees"
      search={search}
      onSearch={setSearch}
      items={list.rows}
      onEndReached={list.showMore}
      describe={(employee) => ({
        label: employee.name,
        detail: [entryInForce(trades, employee.tradeId)?.name, employee.number]
          .filter(Boolean)
          .join(' · '),
        checked: several ? isTicked(employee) : undefined,
      })}
      emptyMessage="There are no employees yet. Ask the office to add them."
      onPick={several ? toggle : (employee) => pick([employee])}
      onClose={onClose}
    >
      {ticked.length > 0 && (
        <Button label={`Add ${countOf(ticked.length, 'employee')}`} onPress={() => pick(ticked)} />
      )}
    </PickerSheet>
  );
}
