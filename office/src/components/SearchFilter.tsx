import { useEffect, useRef } from 'react';
import { useFilter } from '@/hooks/useFilter';
import { Input } from './Fields';

const TYPING_PAUSE_MS = 250;

/** Sets the page's `search` filter, once typing pauses. */
export function SearchFilter({ label }: { label: string }) {
  const [search, setSearch] = useFilter('search');
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function searchSoon(typed: string) {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setSearch(typed), TYPING_PAUSE_MS);
  }

  return (
    <Input
      type="search"
      label={label}
      hideLabel
      placeholder={label}
      className="w-64"
      defaultValue={search}
      onChange={(event) => searchSoon(event.target.value)}
    />
  );
}
