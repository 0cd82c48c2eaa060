import { useWindowDimensions } from 'react-native';

/** True on phones where full-size ornaments would push the content out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < 700;
}
