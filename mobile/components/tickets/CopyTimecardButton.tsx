import type { CrewHours } from '@triplicate/domain/timecards/crew';
import { describeHours } from '@triplicate/domain/timecards/hours';
import { matchesSearch } from '@triplicate/domain/values/search';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { CrewSheet } from '@/components/lists/CrewSheet';

interface Props {
  /** Who worked that day, and is not on the ticket yet. */
  crew: CrewHours[];
  onCopy(workers: CrewHours[]): void;
}

export function CopyTimecardButton({ crew, onCopy }: Props) {
  const [picking, setPicking] = useState(false);
  const [search, setSearch] = useState('');
  if (crew.length === 0) return null;

  const matching = crew
    .filter((worker) => matchesSearch(search, worker.employeeName))
    .map((worker) => ({ ...worker, id: worker.employeeId }));

  function close() {
    setPicking(false);
    setSearch('');
  }

  function copy(workers: CrewHours[]) {
    close();
    onCopy(workers);
  }

  return (
    <>
      <Button
        variant="grey"
        icon="time-outline"
        label="Copy that day’s timecard"
        onPress={() => setPicking(true)}
      />
      {picking && (
        <CrewSheet<CrewHours & { id: string }>
          title="Who did the work?"
          search={search}
          onSearch={setSearch}
          items={matching}
          describe={(worker) => ({ label: worker.employeeName, detail: describeHours(worker) })}
          emptyMessage="Everyone on that day’s timecard is on the ticket."
          onPick={copy}
          onClose={close}
        />
      )}
    </>
  );
}
