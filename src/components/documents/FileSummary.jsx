import { KIND_LABELS } from '../../../functions/domain/documents';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { formatFileSize } from '../upload/file-labels';
import { KIND_ICONS } from './kind-icons';

/** Names the file of a document or a queue entry. */
export function FileSummary({ file }) {
  return (
    <Card padded={false}>
      <ListRow
        icon={KIND_ICONS[file.kind]}
        tone="neutral"
        title={file.fileName}
        subtitle={`${KIND_LABELS[file.kind]} · ${formatFileSize(file.sizeBytes)}`}
      />
    </Card>
  );
}
