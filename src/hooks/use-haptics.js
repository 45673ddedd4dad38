import { useServices } from '../contexts/services-context';

/** Returns `{ playSelection, playSuccess, playError }`. */
export function useHaptics() {
  return useServices().haptics;
}
