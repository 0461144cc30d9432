import type { Badge } from '@triplicate/domain/look/tokens';
import type { ReactNode } from 'react';
import { useFilter, useTypedFilter } from '@/hooks/useFilter';
import { useProjects } from '@/hooks/useProjects';
import { Input, NamedOptions, Select } from './Fields';

/** A row of filters. Each keeps its value in the page's address. */
export function FilterBar({ children }: { children: ReactNode }) {
  return <div className="flex flex-wrap items-center gap-3">{children}</div>;
}

/** Sets the page's `search` filter. */
export function SearchFilter({ label }: { label: string }) {
  const input = useTypedFilter('search');

  return (
    <Input type="search" label={label} hideLabel placeholder={label} className="w-64" {...input} />
  );
}

interface SelectProps {
  name: string;
  label: string;
  className?: string;
  /** The options. The one whose value is empty clears the filter. */
  children: ReactNode;
}

export function SelectFilter({ name, className = 'w-52', ...select }: SelectProps) {
  const [value = '', setValue] = useFilter(name);

  return (
    <Select
      hideLabel
      className={className}
      value={value}
      onChange={(event) => setValue(event.target.value)}
      {...select}
    />
  );
}

export function ProjectFilter() {
  return (
    <SelectFilter name="project" label="Project" className="w-64">
      <option value="">All projects</option>
      <NamedOptions of={useProjects().data} />
    </SelectFilter>
  );
}

interface StatusProps {
  badges: Record<string, Badge>;
  /** A status that the list never holds. */
  except?: string;
}

export function StatusFilter({ badges, except }: StatusProps) {
  const offered = Object.entries(badges).filter(([status]) => status !== except);

  return (
    <SelectFilter name="status" label="Status" className="w-44">
      <option value="">Any status</option>
      {offered.map(([status, { label }]) => (
        <option key={status} value={status}>
          {label}
        </option>
      ))}
    </SelectFilter>
  );
}

function DayFilter({ name, label }: { name: string; label: string }) {
  const input = useTypedFilter(name);

  return <Input type="date" label={label} hideLabel max="9999-12-31" {...input} />;
}

/** Sets the page's `from` and `to` filters. */
export function PeriodFilter({ label }: { label: string }) {
  return (
    <div className="flex flex-wrap items-center gap-2">
      <span aria-hidden className="text-secondary">
        {label}
      </span>
      <DayFilter name="from" label={`${label} from`} />
      <span aria-hidden className="text-secondary">
        to
      </span>
      <DayFilter name="to" label={`${label} to`} />
    </div>
  );
}
