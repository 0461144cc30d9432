import { matchesSearch } from '@triplicate/domain/values/search';
import { useState } from 'react';
import { Checkbox, Input } from './Fields';

const SEARCHABLE_FROM = 9;

interface Props {
  label: string;
  options: { id: string; label: string; hint: string }[];
  /** Shown in place of the list when there is nothing to tick. */
  emptyMessage: string;
  /** The ticked ids. Those that are not among the options stay as they are. */
  value: string[];
  onChange(ids: string[]): void;
}

export function CheckboxList({ label, options, emptyMessage, value, onChange }: Props) {
  const [search, setSearch] = useState('');
  const shown = options.filter((option) => matchesSearch(search, option.label, option.hint));

  function toggle(id: string) {
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);
  }

  return (
    <fieldset className="min-w-0 space-y-1.5">
      <legend className="font-medium">{label}</legend>
      {options.length >= SEARCHABLE_FROM && (
        <Input
          type="search"
          label={`Search ${label.toLowerCase()}`}
          hideLabel
          placeholder="Search"
          value={search}
          onChange={(event) => setSearch(event.target.value)}
          // Enter would submit the form around the list.
          onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
        />
      )}
      <div className="grid max-h-56 grid-cols-[repeat(auto-fill,minmax(15rem,1fr))] gap-x-4 overflow-y-auto rounded-button border border-divider px-3 py-1.5">
        {shown.map(({ id, ...option }) => (
          <Checkbox key={id} {...option} checked={value.includes(id)} onChange={() => toggle(id)} />
        ))}
        {shown.length === 0 && (
          <p className="col-span-full py-1.5 text-secondary">
            {search ? 'Nothing matches that search.' : emptyMessage}
          </p>
        )}
      </div>
    </fieldset>
  );
}
