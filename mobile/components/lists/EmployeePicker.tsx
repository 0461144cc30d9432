import type { Employee } from '@triplicate/domain/lists/entries';
import { entryInForce } from '@triplicate/domain/lists/prices';
import { useState } from 'react';
import { PickerSheet } from '@/components/PickerSheet';
import { useEmployeeSearch, useRememberPicked, useTrades } from '@/hooks/useLists';
import { CrewSheet } from './CrewSheet';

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
  const list = useEmployeeSearch(projectId, search);
  const trades = useTrades(projectId);
  const remember = useRememberPicked('employee');

  function pick(employees: Employee[]) {
    onClose();
    onPick(employees);
    remember(employees);
  }

  function describe({ name, tradeId, number }: Employee) {
    const facts = [entryInForce(trades, tradeId)?.name, number];
    return { label: name, detail: facts.filter(Boolean).join(' · ') };
  }

  const sheet = {
    title: 'Employees',
    search,
    onSearch: setSearch,
    items: list.rows,
    onEndReached: list.showMore,
    describe,
    emptyMessage: 'There are no employees yet. Ask the office to add them.',
    onClose,
  };

  if (several) return <CrewSheet {...sheet} onPick={pick} />;
  return <PickerSheet {...sheet} onPick={(employee) => pick([employee])} />;
}
