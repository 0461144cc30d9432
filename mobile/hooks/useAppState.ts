import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back when the app comes to the front, or leaves it. */
export function useAppState(when: 'foreground' | 'background', callback: () => void): void {
  const onChange = useEffectEvent((active: boolean) => {
    if (active === (when === 'foreground')) callback();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      onChange(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
