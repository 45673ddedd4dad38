import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Banner } from './Banner';
import { FadeInView } from './FadeInView';

/** Shows and announces why an action failed. It renders nothing without an `error`. */
export function ErrorBanner({
  error,
  title,
  networkMessage = 'Check your connection, then try again.',
  onRetry,
  style,
}) {
  const message = error?.isNetworkError ? networkMessage : error?.message;

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!error) return null;
  return (
    <FadeInView role="alert" style={style}>
      <Banner
        tone="danger"
        icon={error.isNetworkError ? CloudOff : CircleAlert}
        title={error.isNetworkError ? 'We couldn’t reach Attesta' : title}
        message={message}
        actionLabel={onRetry ? 'Retry' : undefined}
        onAction={() => onRetry()}
      />
    </FadeInView>
  );
}
