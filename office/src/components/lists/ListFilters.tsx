import { listWords, type ListKind } from '@triplicate/domain/lists/kinds';
import { Select } from '@/components/Fields';
import { SearchFilter } from '@/components/SearchFilter';
import { useFilter } from '@/hooks/useFilter';
import { useProjects } from '@/hooks/useProjects';
import { formatCount } from '@/lib/counts';

export function ListFilters({ kind, total }: { kind: ListKind; total: number | undefined }) {
  const [projectId = '', setProjectId] = useFilter('project');
  const [show = '', setShow] = useFilter('show');
  const projects = useProjects().data ?? [];
  const noun = total === 1 ? listWords[kind].singular : kind;

  return (
    <div className="flex flex-wrap items-center gap-3">
      <Select
        label="Whose list"
        hideLabel
        className="w-72"
        value={projectId}
        onChange={(event) => setProjectId(event.target.value)}
      >
        <option value="">Whole company</option>
        <optgroup label="One project">
          {projects.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </optgroup>
      </Select>
      <SearchFilter label={`Search ${kind}`} />
      <Select
        label="Status"
        hideLabel
        value={show}
        onChange={(event) => setShow(event.target.value)}
      >
        <option value="">Any status</option>
        <option value="active">Active</option>
        <option value="inactive">Inactive</option>
      </Select>
      <p role="status" className="ml-auto text-secondary">
        {total !== undefined && `${formatCount(total)} ${noun}`}
      </p>
    </div>
  );
}
