import FileX from 'lucide-react-native/icons/file-x';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  MAX_FILE_BYTES,
  MAX_FILES_PER_UPLOAD,
} from '../../../functions/domain/limits';
import { Card } from '../ui/Card';
import { FadeInView } from '../ui/FadeInView';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { formatFileSize } from './file-labels';

const SIZE_LIMIT = `Max ${formatFileSize(MAX_FILE_BYTES)}`;

function describeRefusal({ refusal, sizeBytes }) {
  switch (refusal) {
    case 'tooLarge':
      return {
        reason: SIZE_LIMIT,
        detail: `this file is ${formatFileSize(sizeBytes)}`,
      };
    case 'documentFull':
      return {
        reason: SIZE_LIMIT,
        detail: 'start another document for the rest',
      };
    case 'tooMany':
      return {
        reason: `Max ${MAX_FILES_PER_UPLOAD} files`,
        detail: 'add it to your next upload',
      };
    case 'unsupported':
      return { reason: 'Not supported', detail: 'use PDF, JPEG, PNG or HEIC' };
    default:
      return { reason: 'Cannot read file', detail: 'try another copy' };
  }
}

/** Names a file that was left out of the upload, and says why. */
export function RefusedFileCard({ file, onDismiss }) {
  const { reason, detail } = describeRefusal(file);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      `${file.title} was not added. ${reason}.`,
    );
  }, [file.title, reason]);

  return (
    <FadeInView>
      <Card padded={false} tone="danger">
        <ListRow
          icon={FileX}
          tone="danger"
          title={file.title}
          subtitle={
            <>
              <Text weight="semibold" color="danger">
                {reason}
              </Text>
              {` · ${detail}`}
            </>
          }
          action={
            <IconButton
              icon={X}
              label={`Dismiss ${file.title}`}
              color="textSecondary"
              onPress={onDismiss}
            />
          }
        />
      </Card>
    </FadeInView>
  );
}
