import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldX from 'lucide-react-native/icons/shield-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '../../hooks/use-is-online';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './SkeletonList';

/**
 * Renders `children(data)` once a live `query` has data, and otherwise its
 * denied, offline, error or loading state.
 */
export function QueryState({ query, children, ...fallbackProps }) {
  if (query.data !== undefined && !query.isDenied) return children(query.data);
  return <QueryFallback query={query} {...fallbackProps} />;
}

/** The denied, offline, error or loading state of a `query` that has no data. */
export function QueryFallback({
  query,
  skeleton = <SkeletonList />,
  deniedMessage = 'You don’t have access to this. If you think you should, ask your team admin.',
  deniedAction,
}) {
  const isOnline = useIsOnline();

  if (query.isDenied) {
    return (
      <EmptyState
        isCentered
        icon={ShieldX}
        tone="danger"
        title="Access denied"
        message={deniedMessage}
        action={deniedAction && { variant: 'secondary', ...deniedAction }}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        isCentered
        icon={WifiOff}
        tone="neutral"
        title="Not saved on this phone"
        message="It will load when you’re back online."
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        isCentered
        icon={CloudOff}
        tone="danger"
        title="We couldn’t load this"
        message={query.error.message}
        action={{
          label: 'Retry',
          icon: RotateCw,
          onPress: () => query.refetch(),
        }}
      />
    );
  }
  return skeleton;
}
