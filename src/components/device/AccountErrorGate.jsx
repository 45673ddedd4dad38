import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useSession } from '../../contexts/session-context';
import { useUploadQueue } from '../../contexts/upload-queue-context';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FullScreenMessage } from './FullScreenMessage';

/** Replaces its children while a signed-in user's record is neither cached nor readable. */
export function AccountErrorGate({ children }) {
  const { error } = useSession();
  return error ? <AccountError /> : children;
}

function AccountError() {
  const { error, refetch, signOut } = useSession();
  const hasWaitingUploads = useUploadQueue().entries.length > 0;
  return (
    <FullScreenMessage>
      <EmptyState
        icon={CloudOff}
        tone="danger"
        title="We couldn’t load your account"
        message={error.message}
        action={{ label: 'Retry', icon: RotateCw, onPress: refetch }}
      >
        {!hasWaitingUploads && (
          <Button
            label="Sign out"
            variant="text"
            size="medium"
            onPress={signOut}
          />
        )}
      </EmptyState>
    </FullScreenMessage>
  );
}
