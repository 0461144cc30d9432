import { useSearchParams } from 'react-router';

/** A filter kept in the page's address, so that it outlives a reload and can be sent to someone. */
export function useFilter(name: string): [string | undefined, (value: string | undefined) => void] {
  const [params, setParams] = useSearchParams();

  function setFilter(value: string | undefined) {
    const next = new URLSearchParams(location.search);
    if (value) next.set(name, value);
    else next.delete(name);

    setParams(next, { replace: true });
  }

  return [params.get(name) ?? undefined, setFilter];
}

/** The same for a filter with fixed choices. Anything else in the address counts as none. */
export function useChoice<Choice extends string>(name: string, choices: readonly Choice[]) {
  const [asked] = useFilter(name);
  return choices.find((choice) => choice === asked);
}
