import { Spinner } from './Spinner';
import { Text } from './Text';
import { formatDayAndTime } from './time-format';

/** Marks a live `query` that shows cached data: a spinner while connecting, the cache time offline. */
export function CacheNote({ query, align }) {
  if (query.isRefreshing) return <Spinner size={16} label="Refreshing" />;
  if (!query.isFromCache) return null;
  return (
    <Text variant="bodySmall" color="textSecondary" align={align}>
      Saved copy from {formatDayAndTime(query.cachedAt)}
    </Text>
  );
}
