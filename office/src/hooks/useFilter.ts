import { useEffect, useRef } from 'react';
import { NavigationType, useNavigationType, useSearchParams } from 'react-router';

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

/**
 * The same for a filter that is typed. The address lags behind the keys, so the input keeps its own
 * text, and takes the address's only when a link or the Back button brings another.
 */
export function useTypedFilter(name: string) {
  const [value = '', setValue] = useFilter(name);
  const arrived = useNavigationType() !== NavigationType.Replace;
  const ref = useRef<HTMLInputElement>(null);

  useEffect(() => {
    if (arrived && ref.current) ref.current.value = value;
  }, [arrived, value]);

  return [{ ref, defaultValue: value }, setValue] as const;
}

/** The same for a filter with fixed choices. Anything else in the address counts as none. */
export function useChoice<Choice extends string>(name: string, choices: readonly Choice[]) {
  const [asked] = useFilter(name);
  return choices.find((choice) => choice === asked);
}
