import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Send from 'lucide-react-native/icons/send';
import { StyleSheet, View } from 'react-native';
import { buildEvidenceRequest } from '../../../functions/domain/evidence';
import { useSession } from '../../contexts/session-context';
import { useIsCompactLayout } from '../../hooks/use-is-compact-layout';
import { useShareText } from '../../hooks/use-share-text';
import { createThemedStyles, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { Text } from '../ui/Text';

function ChecklistItem({ label, isComplete, style }) {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={`${label}, ${isComplete ? 'complete' : 'missing'}`}
      style={[styles.item, style]}
    >
      <Icon
        icon={isComplete ? CircleCheck : CircleDashed}
        size={16}
        color={isComplete ? 'success' : 'textSecondary'}
      />
      <Text
        variant="bodySmall"
        color={isComplete ? 'textPrimary' : 'textSecondary'}
        style={styles.flexibleText}
      >
        {label}
      </Text>
    </View>
  );
}

function MissingEvidence({ applicant, checklist, canRequest }) {
  const styles = useStyles();
  const { user } = useSession();
  const share = useShareText();
  return (
    <View style={styles.missing}>
      <View style={styles.missingTexts}>
        <Text variant="caption" weight="semibold" color="textSecondary">
          Still needed
        </Text>
        {checklist.missing.map(text => (
          <View key={text} style={styles.missingItem}>
            <Text
              aria-hidden
              variant="bodySmall"
              color="textSecondary"
              align="center"
              style={styles.bullet}
            >
              •
            </Text>
            <Text variant="bodySmall" style={styles.flexibleText}>
              {text}
            </Text>
          </View>
        ))}
      </View>
      <ErrorBanner error={share.error} />
      {canRequest && (
        <Button
          label="Request from client"
          icon={Send}
          variant="secondary"
          size="medium"
          onPress={() =>
            share.mutate(
              buildEvidenceRequest({
                applicant,
                checklist,
                senderName: user.displayName,
              }),
            )
          }
        />
      )}
    </View>
  );
}

/** Shows what a lender expects for this applicant and what is missing, with a request to share when `canRequest`. */
export function EvidenceChecklistCard({ applicant, checklist, canRequest }) {
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const { items, completeCount, missing } = checklist;
  const columnStyles = isCompactLayout
    ? [styles.onlyColumn]
    : [styles.leftColumn, styles.rightColumn];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" weight="semibold" style={styles.flexibleText}>
          Evidence checklist
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {completeCount} of {items.length}
        </Text>
      </View>
      <ProgressBar
        label="Evidence collected"
        segmentCount={items.length}
        completedCount={completeCount}
        trackColor="primarySubtle"
      />
      <View style={styles.items}>
        {items.map(({ key, label, isComplete }, index) => (
          <ChecklistItem
            key={key}
            label={label}
            isComplete={isComplete}
            style={columnStyles[index % columnStyles.length]}
          />
        ))}
      </View>
      {missing.length > 0 && (
        <MissingEvidence
          applicant={applicant}
          checklist={checklist}
          canRequest={canRequest}
        />
      )}
    </Card>
  );
}

export function EvidenceChecklistSkeleton() {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <SkeletonBlock width="45%" height={20} />
      <SkeletonBlock height={6} />
      <SkeletonBlock width="85%" height={16} />
      <SkeletonBlock width="70%" height={16} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { gap: 10 },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    flexibleText: { flex: 1 },
    items: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
    item: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingRight: spacing.xs,
    },
    onlyColumn: { width: '100%' },
    leftColumn: { flexGrow: 1, width: '48%' },
    rightColumn: { width: '51%' },
    missing: {
      gap: 10,
      paddingTop: 10,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    missingItem: { flexDirection: 'row', gap: 6 },
    bullet: { width: 16 },
    missingTexts: { gap: spacing.xs },
  }),
);
