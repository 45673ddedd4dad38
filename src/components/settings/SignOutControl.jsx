import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { formatCount } from '../../../functions/domain/text';
import { useSession } from '../../contexts/session-context';
import { useUploadQueue } from '../../contexts/upload-queue-context';
import { useToast } from '../../hooks/use-toast';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/**
 * Renders the pressable component `as` so that it signs out. Signing out wipes
 * the phone's copy of everything, so it asks first while uploads are waiting.
 */
export function SignOutControl({ as: Control, ...controlProps }) {
  const { signOut } = useSession();
  const showToast = useToast();
  const waitingCount = useUploadQueue().entries.length;
  const [isConfirming, setIsConfirming] = useState(false);

  function runSignOut() {
    signOut().catch(({ message }) =>
      showToast({ tone: 'danger', title: 'We couldn’t sign you out', message }),
    );
  }

  return (
    <>
      <Control
        {...controlProps}
        onPress={waitingCount > 0 ? () => setIsConfirming(true) : runSignOut}
      />
      <ConfirmSheet
        visible={isConfirming}
        icon={CloudUpload}
        tone="danger"
        title={`${formatCount(waitingCount, 'upload is', 'uploads are')} still waiting`}
        message="Signing out removes waiting files from this phone, and they won’t be uploaded."
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={runSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
