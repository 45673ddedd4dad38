import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { formatCount } from '../../../functions/domain/text';
import { useUploadQueue } from '../../contexts/upload-queue-context';
import { Banner } from '../ui/Banner';
import { BottomSheet } from '../ui/BottomSheet';
import { ListCard } from '../ui/ListCard';
import { UploadEntryRow } from './UploadEntryRow';
import { UploadEntrySheet } from './UploadEntrySheet';

/**
 * Shows the uploads of all applicants that are still on the phone. Without it, an upload
 * that stops after the user has left the applicant, or lost access to it, would go unseen.
 */
export function WaitingUploadsBanner() {
  const { entries, retry } = useUploadQueue();
  return (
    entries.length > 0 && <WaitingUploads entries={entries} onRetry={retry} />
  );
}

function WaitingUploads({ entries, onRetry }) {
  const [isListOpen, setIsListOpen] = useState(false);
  const [selectedId, setSelectedId] = useState(null);
  const selectedEntry = entries.find(({ id }) => id === selectedId);
  const failedCount = entries.filter(
    ({ status }) => status === 'failed',
  ).length;

  return (
    <>
      <Banner
        icon={CloudUpload}
        tone={failedCount > 0 ? 'danger' : 'info'}
        title={
          failedCount > 0
            ? `${formatCount(failedCount, 'upload')} stopped`
            : `${formatCount(entries.length, 'file')} waiting to upload`
        }
        onPress={() => setIsListOpen(true)}
      />
      <BottomSheet
        visible={isListOpen && !selectedEntry}
        title="Uploads on this phone"
        message="Attesta doesn’t have these files yet."
        onClose={() => setIsListOpen(false)}
      >
        <ListCard>
          {entries.map(entry => (
            <UploadEntryRow
              key={entry.id}
              entry={entry}
              onPress={() => setSelectedId(entry.id)}
              onRetry={() => onRetry(entry.id)}
            />
          ))}
        </ListCard>
      </BottomSheet>
      {selectedEntry && (
        <UploadEntrySheet
          entry={selectedEntry}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
