import { useWindowDimensions } from 'react-native';

const MIN_STACKED_HEIGHT = 500;

/** Whether the sheet's parts must sit side by side, as on a phone in landscape. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MIN_STACKED_HEIGHT && width > height;
}
