import { useIsOnline } from './use-is-online';

/** Returns the `disabledReason` of a control that needs the network, or null while online. */
export function useOfflineReason() {
  return useIsOnline() ? null : 'This is paused until you’re online.';
}
