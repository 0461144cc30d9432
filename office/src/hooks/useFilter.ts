import { useEffect, useRef, type ChangeEvent } from 'react';
import { NavigationType, useNavigationType, useSearchParams } from 'react-router';

const TYPING_PAUSE_MS = 250;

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
 * The props of an input that sets a filter once typing pauses. It keeps its own text, and takes the
 * address's only when a link or the Back button brings another.
 */
export function useTypedFilter(name: string) {
  const [value = '', setValue] = useFilter(name);
  const arrived = useNavigationType() !== NavigationType.Replace;
  const ref = useRef<HTMLInputElement>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timer.current), []);

  useEffect(() => {
    if (arrived && ref.current) ref.current.value = value;
  }, [arrived, value]);

  function onChange({ target }: ChangeEvent<HTMLInputElement>) {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setValue(target.value), TYPING_PAUSE_MS);
  }

  return { ref, defaultValue: value, onChange };
}

/** The same for a filter with fixed choices. Anything else in the address counts as none. */
export function useChoice<Choice extends string>(name: string, choices: readonly Choice[]) {
  const [asked] = useFilter(name);
  return choices.find((choice) => choice === asked);
}
