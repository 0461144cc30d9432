import type { ListKind } from '@triplicate/domain/lists/kinds';
import { IoArchiveOutline, IoArrowUndoOutline, IoCreateOutline } from 'react-icons/io5';
import { IconButton } from '@/components/Button';
import { Pill } from '@/components/Pill';
import { HiddenTh, Td, Th } from '@/components/Table';
import { useSetEntryActive } from '@/hooks/useLists';

export function EntryHeads() {
  return (
    <>
      <Th>Status</Th>
      <HiddenTh label="Actions" />
    </>
  );
}

interface Props {
  kind: ListKind;
  entry: { id: string; name: string; active: boolean; overridesId?: string | null };
  onEdit(): void;
}

/** The end of every list's row: the entry's status, and what can be done with it. */
export function EntryCells({ kind, entry, onEdit }: Props) {
  const { name, active, overridesId } = entry;
  const setActive = useSetEntryActive(kind, entry);

  return (
    <>
      <Td>
        <span className="flex flex-wrap gap-1.5">
          <Pill label={active ? 'Active' : 'Inactive'} tone={active ? 'violet' : 'grey'} />
          {active && overridesId && <Pill label="Override" tone="blue" />}
        </span>
      </Td>
      <Td>
        <span className="-my-2 flex">
          <IconButton icon={IoCreateOutline} label={`Edit ${name}`} onClick={onEdit} />
          <IconButton
            icon={active ? IoArchiveOutline : IoArrowUndoOutline}
            label={`${active ? 'Deactivate' : 'Reactivate'} ${name}`}
            onClick={() => setActive.mutate(!active)}
          />
        </span>
      </Td>
    </>
  );
}

/** A price, above the company's that it overrides. */
export function PriceCell({ price, overridden }: { price: string; overridden: string | null }) {
  return (
    <Td numeric>
      {price}
      {overridden && <p className="text-xs text-secondary">Company: {overridden}</p>}
    </Td>
  );
}
