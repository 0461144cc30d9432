import { listWords, type ListKind } from '@triplicate/domain/lists/kinds';
import { NamedOptions } from '@/components/Fields';
import { FilterBar, SearchFilter, SelectFilter } from '@/components/Filters';
import { useProjects } from '@/hooks/useProjects';
import { formatCount } from '@/lib/counts';

export function ListFilters({ kind, total }: { kind: ListKind; total: number | undefined }) {
  const { data: projects } = useProjects();
  const noun = total === 1 ? listWords[kind].singular : kind;

  return (
    <FilterBar>
      <SelectFilter name="project" label="Whose list" className="w-72">
        <option value="">Whole company</option>
        <optgroup label="One project">
          <NamedOptions of={projects} />
        </optgroup>
      </SelectFilter>
      <SearchFilter label={`Search ${kind}`} />
      <SelectFilter name="show" label="Status" className="w-44">
        <option value="">Any status</option>
        <option value="active">Active</option>
        <option value="inactive">Inactive</option>
      </SelectFilter>
      <p role="status" className="ml-auto text-secondary">
        {total !== undefined && `${formatCount(total)} ${noun}`}
      </p>
    </FilterBar>
  );
}
