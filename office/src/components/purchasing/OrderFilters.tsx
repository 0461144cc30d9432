import { flagBadges } from '@triplicate/domain/history/flags';
import { lateBadge, orderBadges } from '@triplicate/domain/purchasing/order';
import { NamedOptions } from '@/components/Fields';
import {
  FilterBar,
  PeriodFilter,
  ProjectFilter,
  SearchFilter,
  SelectFilter,
  StatusFilter,
} from '@/components/Filters';
import { useSuppliers } from '@/hooks/useSuppliers';

const STATUSES = { ...orderBadges, late: lateBadge, overReceived: flagBadges.overReceived };

export function OrderFilters() {
  return (
    <FilterBar>
      <SearchFilter label="Search POs and materials" />
      <ProjectFilter />
      <SelectFilter name="supplier" label="Supplier">
        <option value="">All suppliers</option>
        <NamedOptions of={useSuppliers().data} />
      </SelectFilter>
      <StatusFilter badges={STATUSES} />
      <PeriodFilter label="Issued" />
    </FilterBar>
  );
}
