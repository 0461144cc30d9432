import { useWindowDimensions } from 'react-native';

/** Room for a list and a record, each as wide as a small phone. */
const TABLET_WIDTH = 720;
const SIDEWAYS_HEIGHT = 560;

/** `sideways` is a phone on its side, where the keyboard leaves only a few lines. */
export function useWindowShape(): 'upright' | 'sideways' | 'tablet' {
  const { width, height } = useWindowDimensions();

  if (height < SIDEWAYS_HEIGHT && width > height) return 'sideways';
  return width >= TABLET_WIDTH ? 'tablet' : 'upright';
}
