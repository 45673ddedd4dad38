import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useLiveQuery } from '../hooks/use-live-query';
import { createQueryClient } from '../lib/cache/query-client';
import { callAction } from '../lib/firebase/call-action';
import { describeUserQuery } from '../lib/firebase/live-queries';
import { updateDisplayName } from '../lib/firebase/writes';
import {
  signInWithCode,
  watchSession,
  wipeDeviceAndSignOut,
} from '../lib/session';
import { usePreferences } from './preferences-context';
import { useServices } from './services-context';
import { UploadQueueProvider } from './upload-queue-context';

const SessionContext = createContext(null);

function SignedOutProvider({ status, children }) {
  const { firebase } = useServices();
  const [queryClient] = useState(createQueryClient);
  const value = useMemo(
    () => ({
      status,
      user: null,
      isAdmin: false,
      requestCode: email =>
        callAction(firebase, 'requestSignInCode', { email }),
      verifyCode: (email, code) => signInWithCode(firebase, email, code),
    }),
    [status, firebase],
  );

  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={value}>{children}</SessionContext>
    </QueryClientProvider>
  );
}

function SignedInProvider({ session, children }) {
  const services = useServices();
  const { firebase } = services;
  const {
    data: user,
    error,
    isDenied,
    refetch,
  } = useLiveQuery(describeUserQuery, session.userId);
  const signOut = useCallback(
    () => wipeDeviceAndSignOut(services, session),
    [services, session],
  );
  const isAccountDeleted = isDenied && error.reason === 'deleted';

  useEffect(() => {
    if (isAccountDeleted) {
      signOut();
    }
  }, [isAccountDeleted, signOut]);

  const value = useMemo(
    () => ({
      status: user ? 'signedIn' : 'loading',
      user: user ?? null,
      isAdmin: user?.role === 'admin',
      error: isAccountDeleted ? null : error,
      refetch,
      savedDrafts: session.savedDrafts,
      updateDisplayName: displayName =>
        updateDisplayName(firebase, session.userId, displayName),
      signOut,
    }),
    [user, isAccountDeleted, error, refetch, firebase, session, signOut],
  );

  return <SessionContext value={value}>{children}</SessionContext>;
}

/** Opens and closes the `session` of SessionProvider. It is undefined while loading, and null when signed out. */
export function useSessionWatcher() {
  const services = useServices();
  const { resetPreferences } = usePreferences();
  const [session, setSession] = useState(undefined);

  useEffect(
    () =>
      watchSession(services, nextSession => {
        setSession(nextSession);
        if (!nextSession) {
          resetPreferences();
        }
      }),
    [services, resetPreferences],
  );

  return session;
}

/** Provides the session. Each user gets a new query cache, upload queue and component tree, so no state passes between users. */
export function SessionProvider({ session, children }) {
  if (!session) {
    return (
      <SignedOutProvider status={session === null ? 'signedOut' : 'loading'}>
        {children}
      </SignedOutProvider>
    );
  }
  return (
    <QueryClientProvider key={session.userId} client={session.queryClient}>
      <UploadQueueProvider queue={session.uploadQueue}>
        <SignedInProvider session={session}>{children}</SignedInProvider>
      </UploadQueueProvider>
    </QueryClientProvider>
  );
}

export function useSession() {
  return useContext(SessionContext);
}
