import { useWindowDimensions } from 'react-native';

const MAX_SHORT_WINDOW_HEIGHT = 740;

/** True on the smallest phones, where Home must save height for the agenda. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_WINDOW_HEIGHT;
}
