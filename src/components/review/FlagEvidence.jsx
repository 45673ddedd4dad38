import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { isAnalysed } from '../../../functions/domain/documents';
import { formatCents } from '../../../functions/domain/money';
import { useIsCompactLayout } from '../../hooks/use-is-compact-layout';
import { spacing, useTheme } from '../../theme';
import { KIND_ICONS } from '../documents/kind-icons';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const SEVERITY_TONES = { info: 'info', warning: 'warning', risk: 'danger' };
const CHEVRON_COLUMN_WIDTH = 30;

/** The values behind a flag. Each opens its document's page, and the difference follows them. */
export function FlagEvidence({ flag, documents, onOpen }) {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const tone = SEVERITY_TONES[flag.severity];
  if (flag.evidence.length === 0) return null;

  const findDocument = ({ documentId }) =>
    documents.filter(isAnalysed).find(({ id }) => id === documentId);

  return (
    <ListCard>
      {flag.evidence.map((evidence, index) => {
        const document = findDocument(evidence);
        return (
          <ListRow
            key={index}
            size="compact"
            icon={isCompact ? undefined : (KIND_ICONS[document?.kind] ?? Info)}
            tone="neutral"
            title={evidence.label}
            subtitle={evidence.detail}
            trailing={
              evidence.valueCents !== null && (
                <Text weight="semibold" tabular>
                  {formatCents(evidence.valueCents)}
                </Text>
              )
            }
            showChevron={Boolean(document)}
            accessibilityHint="Opens the page"
            onPress={document && (() => onOpen(evidence))}
          />
        );
      })}
      {flag.differenceCents != null && (
        <View
          accessible
          style={[
            styles.difference,
            flag.evidence.some(findDocument) && styles.alignedWithValues,
            { backgroundColor: colors[`${tone}Subtle`] },
          ]}
        >
          <Text weight="semibold" color={tone}>
            Difference
          </Text>
          <Text weight="semibold" color={tone} tabular>
            {formatCents(flag.differenceCents, { isSigned: true })}
          </Text>
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  difference: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  alignedWithValues: { paddingRight: spacing.card + CHEVRON_COLUMN_WIDTH },
});
