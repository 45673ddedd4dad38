import { AdaptiveListRow } from '../ui/AdaptiveListRow';
import { StatusChip } from '../ui/StatusChip';
import { formatFileSize, formatFileType } from '../upload/file-labels';
import { FailedRow } from './FailedRow';
import { KIND_ICONS } from './kind-icons';
import { RowProgress } from './RowProgress';

/** The row of an upload queue `entry`, which the server does not hold yet. */
export function UploadEntryRow({ entry, onPress, onRetry }) {
  if (entry.status === 'failed') {
    return (
      <FailedRow
        fileName={entry.fileName}
        reason={entry.failureReason}
        retry={{ onPress: onRetry }}
        onPress={onPress}
      />
    );
  }

  const rowProps = {
    title: entry.fileName,
    icon: KIND_ICONS[entry.kind],
    badge: <StatusChip status={entry.status} />,
    onPress,
  };
  if (entry.status === 'uploading') {
    return (
      <AdaptiveListRow {...rowProps}>
        <RowProgress
          label="Upload progress"
          color="info"
          progress={entry.progress}
          text={`${Math.floor(entry.progress * 100)}%`}
        />
      </AdaptiveListRow>
    );
  }
  return (
    <AdaptiveListRow
      {...rowProps}
      tone="neutral"
      subtitle={
        entry.isRetrying
          ? 'Trying again soon'
          : `${formatFileType(entry)} · ${formatFileSize(entry.sizeBytes)}`
      }
    />
  );
}
