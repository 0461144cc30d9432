import { flagBadges } from '@triplicate/domain/history/flags';
import { lateBadge, orderBadges } from '@triplicate/domain/purchasing/order';
import type { ChangeEvent } from 'react';
import { Input, Select } from '@/components/Fields';
import { ProjectFilter } from '@/components/ProjectFilter';
import { SearchFilter } from '@/components/SearchFilter';
import { useFilter } from '@/hooks/useFilter';
import { useSuppliers } from '@/hooks/useSuppliers';

const SHOWN = { ...orderBadges, late: lateBadge, overReceived: flagBadges.overReceived };

function useSelectFilter(name: string) {
  const [value = '', setValue] = useFilter(name);
  return {
    value,
    onChange: (event: ChangeEvent<HTMLSelectElement>) => setValue(event.target.value),
  };
}

function DateFilter({ name, label }: { name: string; label: string }) {
  const [date, setDate] = useFilter(name);

  return (
    <div className="flex items-center gap-2">
      <span aria-hidden className="text-secondary">
        {label}
      </span>
      <Input
        type="date"
        label={label}
        hideLabel
        max="9999-12-31"
        defaultValue={date}
        onChange={(event) => setDate(event.target.value)}
      />
    </div>
  );
}

export function OrderFilters() {
  const { data: suppliers } = useSuppliers();
  const supplier = useSelectFilter('supplier');
  const show = useSelectFilter('show');

  return (
    <div className="flex flex-wrap gap-3">
      <SearchFilter label="Search POs and materials" />
      <ProjectFilter />
      <Select label="Supplier" hideLabel className="w-64" {...supplier}>
        <option value="">All suppliers</option>
        {suppliers?.map(({ id, name }) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
      </Select>
      <Select label="Status" hideLabel className="w-56" {...show}>
        <option value="">Any status</option>
        {Object.entries(SHOWN).map(([value, { label }]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </Select>
      <DateFilter name="from" label="Issued from" />
      <DateFilter name="to" label="until" />
    </div>
  );
}
