import type { Material } from '@triplicate/domain/lists/entries';
import { formatUnitPrice } from '@triplicate/domain/lists/prices';
import { useEffect, useId, useRef, useState, type KeyboardEvent } from 'react';
import { Input } from '@/components/Fields';
import { Pill } from '@/components/Pill';
import { useViewer } from '@/context/ViewerContext';
import { useMaterialsOnOffer } from '@/hooks/useLists';

interface OptionProps {
  id: string;
  material: Material;
  highlighted: boolean;
  onPick(): void;
}

function Option({ id, material, highlighted, onPick }: OptionProps) {
  const { currency } = useViewer().company;
  const ref = useRef<HTMLLIElement>(null);

  useEffect(() => {
    if (highlighted) ref.current?.scrollIntoView({ block: 'nearest' });
  }, [highlighted]);

  return (
    <li
      ref={ref}
      id={id}
      role="option"
      aria-selected={highlighted}
      className="flex min-h-11 cursor-pointer items-center gap-3 px-3 py-1.5 hover-tint aria-selected:bg-violet-tint"
      onClick={onPick}
    >
      <span className="min-w-0 flex-1">
        {material.name} <span className="block text-xs text-grey">{material.code}</span>
      </span>
      {material.projectId && <Pill label="Project price" tone="blue" />}
      <span className="whitespace-nowrap tabular-nums">{formatUnitPrice(material, currency)}</span>
    </li>
  );
}

function whyNoOptions({ error, isFetching }: { error: Error | null; isFetching: boolean }) {
  if (error) return error.message;
  return isFetching ? 'Searching…' : 'No material matches. Try other words, or add it in Lists.';
}

interface Props {
  /** Without one, it searches the company's list alone. */
  projectId?: string;
  label?: string;
  onPick(material: Material): void;
}

/** A combobox over the materials on offer on a project. It empties itself after each pick. */
export function MaterialSearch({ projectId, label = 'Add a material', onPick }: Props) {
  const listId = useId();
  const [search, setSearch] = useState('');
  const [open, setOpen] = useState(false);
  const [position, setPosition] = useState(0);

  const offered = useMaterialsOnOffer(projectId, search);
  const materials = offered.data ?? [];
  const highlighted = open ? materials[position] : undefined;

  function type(text: string) {
    setSearch(text);
    setPosition(0);
    setOpen(true);
  }

  function pick(material: Material) {
    type('');
    setOpen(false);
    onPick(material);
  }

  function move(step: number) {
    if (open) setPosition(Math.max(0, Math.min(position + step, materials.length - 1)));
    setOpen(true);
  }

  function pickHighlighted() {
    // Until the answer comes, the options are still those of what was typed before.
    if (highlighted && !offered.isPlaceholderData) pick(highlighted);
  }

  function handleKey(event: KeyboardEvent) {
    if (event.key === 'ArrowDown') move(1);
    else if (event.key === 'ArrowUp') move(-1);
    else if (event.key === 'Enter') pickHighlighted();
    else if (event.key === 'Escape' && open) setOpen(false);
    else return;

    event.preventDefault();
  }

  return (
    <div className="relative">
      <Input
        label={label}
        role="combobox"
        autoComplete="off"
        placeholder="Search by name or item code"
        aria-autocomplete="list"
        aria-expanded={open}
        aria-controls={listId}
        aria-activedescendant={highlighted && `${listId}-${highlighted.id}`}
        value={search}
        onChange={(event) => type(event.target.value)}
        onClick={() => setOpen(true)}
        onBlur={() => setOpen(false)}
        onKeyDown={handleKey}
      />
      <div
        hidden={!open}
        className="absolute inset-x-0 top-full z-20 mt-1 overflow-hidden rounded-card border border-divider bg-sheet shadow-lg"
        // Keeps the focus in the input, whose blur would close the list before the click lands.
        onMouseDown={(event) => event.preventDefault()}
      >
        <ul
          id={listId}
          role="listbox"
          aria-label="Materials"
          tabIndex={-1}
          className="max-h-72 overflow-y-auto"
        >
          {open &&
            materials.map((material) => (
              <Option
                key={material.id}
                id={`${listId}-${material.id}`}
                material={material}
                highlighted={material === highlighted}
                onPick={() => pick(material)}
              />
            ))}
        </ul>
        {open && materials.length === 0 && (
          <p role="status" className="p-3 text-secondary">
            {whyNoOptions(offered)}
          </p>
        )}
      </div>
    </div>
  );
}
