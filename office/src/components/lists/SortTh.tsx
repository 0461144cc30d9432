import { IoArrowDown, IoArrowUp, IoSwapVertical } from 'react-icons/io5';
import { Th } from '@/components/Table';
import { useFilter } from '@/hooks/useFilter';
import { useListFilter } from '@/hooks/useListFilter';

const ICONS = { ascending: IoArrowUp, descending: IoArrowDown, none: IoSwapVertical };

/** A column's header, which sorts the list by it. */
export function SortTh({ by, label, numeric }: { by: string; label: string; numeric?: boolean }) {
  const { sort, direction } = useListFilter();
  const [, setSort] = useFilter('sort');

  const order = sort === by ? direction : 'none';
  const Icon = ICONS[order];

  return (
    <Th numeric={numeric} aria-sort={order}>
      <button
        type="button"
        className="-m-2 inline-flex items-center gap-1 rounded-button p-2 hover:text-ink"
        onClick={() => setSort(order === 'ascending' ? `-${by}` : by)}
      >
        {label}
        <Icon aria-hidden className={order === 'none' ? 'text-hint' : 'text-accent'} />
      </button>
    </Th>
  );
}
