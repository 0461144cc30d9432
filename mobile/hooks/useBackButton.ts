import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's back button, for what is shown outside of the navigator. */
export function useBackButton(onPress: () => void): void {
  const press = useEffectEvent(onPress);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      press();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
