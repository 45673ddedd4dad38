import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { describeDocument } from '../../../functions/domain/documents';
import { formatCount } from '../../../functions/domain/text';
import { spacing } from '../../theme';
import { KIND_ICONS } from '../documents/kind-icons';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';

function isTaxDocument({ kind, subtype }) {
  return kind === 'taxReturn' || subtype === 'incomeStatement';
}

/** True for a document that usually prints a tax file number, when none was located in it. */
export function isMissingRedaction(document) {
  return isTaxDocument(document) && document.taxFileNumberBoxes.length === 0;
}

function describeRedaction(document) {
  const foundCount = document.taxFileNumberBoxes.length;
  if (foundCount > 0) {
    return {
      icon: EyeOff,
      tone: 'success',
      text: `${formatCount(foundCount, 'tax file number')} removed`,
    };
  }
  return isMissingRedaction(document)
    ? {
        icon: TriangleAlert,
        tone: 'warning',
        text: 'No tax file number found. Check each page',
      }
    : null;
}

/** One document of a lender pack, with what is removed from it. */
export function PackDocumentRow({
  document,
  ownBoxCount,
  isSelected,
  onPress,
}) {
  const { title, shortPeriod } = describeDocument(document);
  const redaction = describeRedaction(document);
  const details = [
    shortPeriod,
    formatCount(document.pages.length, 'page'),
    ownBoxCount > 0 && `${formatCount(ownBoxCount, 'box', 'boxes')} added`,
  ];

  return (
    <ListRow
      aria-selected={isSelected}
      icon={KIND_ICONS[document.kind]}
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}
      badge={isSelected && <StatusChip tone="primary" label="Shown" />}
    >
      {redaction && (
        <View style={styles.status}>
          <Icon icon={redaction.icon} size={13} color={redaction.tone} />
          <Text
            variant="caption"
            weight="semibold"
            color={redaction.tone}
            style={styles.statusText}
          >
            {redaction.text}
          </Text>
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusText: { flex: 1 },
});
