import type { Employee } from '@triplicate/domain/lists/entries';
import { useState } from 'react';
import { EmployeeDialog } from '@/components/lists/EmployeeDialog';
import { EntryCells } from '@/components/lists/EntryCells';
import { ListPage } from '@/components/lists/ListPage';
import { SortTh } from '@/components/lists/SortTh';
import { Td } from '@/components/Table';
import { useListFilter } from '@/hooks/useListFilter';
import { useEmployees } from '@/hooks/useLists';

const head = (
  <>
    <SortTh by="name" label="Name" />
    <SortTh by="number" label="Employee number" />
    <SortTh by="trade" label="Trade" />
  </>
);

export default function EmployeesPage() {
  const employees = useEmployees(useListFilter());
  const [dialog, setDialog] = useState<{ employee?: Employee } | null>(null);

  return (
    <div>
      <ListPage kind="employees" query={employees} head={head} onAdd={() => setDialog({})}>
        {(employee) => (
          <>
            <Td className="font-medium">{employee.name}</Td>
            <Td>{employee.number}</Td>
            <Td>{employee.trade}</Td>
            <EntryCells kind="employees" entry={employee} onEdit={() => setDialog({ employee })} />
          </>
        )}
      </ListPage>
      {dialog && <EmployeeDialog {...dialog} onClose={() => setDialog(null)} />}
    </div>
  );
}
