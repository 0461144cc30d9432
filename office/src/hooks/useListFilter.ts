import { useFilter } from './useFilter';
import type { ListFilter } from './useLists';

/** What the page's address asks of a list. `sort` names a column, after a minus if descending. */
export function useListFilter() {
  const [projectId] = useFilter('project');
  const [search] = useFilter('search');
  const [show] = useFilter('show');
  const [sort = 'name'] = useFilter('sort');

  return {
    projectId,
    search,
    show: show === 'active' || show === 'inactive' ? show : 'all',
    sort: sort.replace(/^-/, ''),
    direction: sort.startsWith('-') ? 'descending' : 'ascending',
  } as const satisfies ListFilter;
}
