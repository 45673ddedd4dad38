import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileX from 'lucide-react-native/icons/file-x';
import { useUploadQueue } from '../../contexts/upload-queue-context';
import { useToast } from '../../hooks/use-toast';
import { Banner } from '../ui/Banner';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { FileSummary } from './FileSummary';

/** Explains an upload queue `entry` and offers to cancel it. */
export function UploadEntrySheet({ entry, onClose }) {
  const { cancel } = useUploadQueue();
  const showToast = useToast();
  const heading =
    entry.status === 'failed'
      ? {
          icon: FileX,
          tone: 'danger',
          title: 'Upload stopped',
          message: entry.failureReason,
        }
      : {
          icon: CloudUpload,
          title: 'Not uploaded yet',
          message:
            'This file stays on your phone until it has uploaded, even if you close the app.',
        };

  function cancelUpload() {
    cancel(entry.id).catch(() =>
      showToast({
        tone: 'danger',
        title: 'Couldn’t cancel the upload',
        message: 'Try again.',
      }),
    );
  }

  return (
    <BottomSheet
      visible
      {...heading}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Cancel upload"
            variant="destructive"
            onPress={cancelUpload}
          />
          <Button
            label="Keep it"
            variant="text"
            size="medium"
            onPress={onClose}
          />
        </>
      }
    >
      <FileSummary file={entry} />
      {entry.mimeType.startsWith('image/') && (
        <Banner
          tone="warning"
          message="Photos taken in Attesta aren’t in your photo library. Cancelling deletes them."
        />
      )}
    </BottomSheet>
  );
}
