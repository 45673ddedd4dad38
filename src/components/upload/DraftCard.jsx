import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { sumBy } from '../../../functions/domain/collections';
import { KIND_LABELS } from '../../../functions/domain/documents';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { formatFileSize, formatFileType } from './file-labels';

const SHORT_KIND_LABELS = { ...KIND_LABELS, bankStatement: 'Statement' };

function useKindOptions() {
  const labels = useIsNarrowWindow() ? SHORT_KIND_LABELS : KIND_LABELS;
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

function DraftThumbnail({ draft }) {
  const styles = useStyles();
  if (draft.isFromCamera) {
    return <IconTile icon={Camera} />;
  }
  if (draft.mimeType === 'application/pdf') {
    return <IconTile icon={FileText} />;
  }
  return (
    <Image
      aria-hidden
      source={{ uri: draft.parts[0].uri }}
      resizeMethod="resize"
      style={styles.thumbnail}
    />
  );
}

/** A chosen file and its document type. `children` are the pages of a camera draft. */
export function DraftCard({
  draft,
  disabled,
  onKindChange,
  onRemove,
  children,
}) {
  const styles = useStyles();
  const kindOptions = useKindOptions();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const pageCount = draft.parts.length;
  const size = formatFileSize(sumBy(draft.parts, part => part.sizeBytes));
  return (
    <Card padded={false}>
      <ListRow
        leading={<DraftThumbnail draft={draft} />}
        title={draft.title}
        subtitle={`${formatFileType(draft)} · ${draft.isCompressed ? `compressed to ${size}` : size}`}
        action={
          <IconButton
            icon={X}
            label={`Remove ${draft.title}`}
            color="textSecondary"
            disabled={disabled}
            onPress={
              pageCount > 1 ? () => setIsConfirmingRemoval(true) : onRemove
            }
          />
        }
      />
      {children}
      <SegmentedControl
        label={`Type of ${draft.title}`}
        options={kindOptions}
        value={draft.kind}
        disabled={disabled}
        onChange={onKindChange}
        style={styles.kinds}
      />
      <ConfirmSheet
        visible={isConfirmingRemoval}
        icon={Trash}
        tone="danger"
        title={`Remove ${pageCount} pages?`}
        message="These photos aren’t saved anywhere else."
        confirmLabel="Remove pages"
        cancelLabel="Keep pages"
        onConfirm={onRemove}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    thumbnail: {
      width: 40,
      height: 40,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceMuted,
    },
    kinds: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  }),
);
