import { useContext } from 'react';
import { NetworkContext } from '../contexts/network-context';

export function useIsOnline() {
  return useContext(NetworkContext);
}
