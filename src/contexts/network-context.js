import { createContext, useEffect, useState } from 'react';
import { setFirestoreOnline } from '../lib/firebase/client';
import { useServices } from './services-context';

export const NetworkContext = createContext(true);

/** Tracks whether the device has a connection, for the screens and for Firestore. */
export function NetworkProvider({ children }) {
  const { network, firebase } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    let wasConnected = true;
    return network.subscribe(isConnected => {
      if (isConnected !== wasConnected) {
        wasConnected = isConnected;
        setFirestoreOnline(firebase, isConnected);
        setIsOnline(isConnected);
      }
    });
  }, [network, firebase]);

  return <NetworkContext value={isOnline}>{children}</NetworkContext>;
}
