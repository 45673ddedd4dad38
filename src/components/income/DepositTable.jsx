import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Info from 'lucide-react-native/icons/info';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { sortBy } from '../../../functions/domain/collections';
import { formatDate } from '../../../functions/domain/dates';
import { formatCents } from '../../../functions/domain/money';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { createThemedStyles, heights, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';

const ICON_SIZE = 16;

const STATUSES = {
  matched: { icon: CircleCheck, tone: 'success', label: 'Matched' },
  missing: { icon: ShieldAlert, tone: 'danger', label: 'No match' },
  partial: { icon: ShieldAlert, tone: 'danger', label: 'Part found' },
  notCovered: { icon: ShieldAlert, tone: 'danger', label: 'Not covered' },
  uncertain: { icon: Info, tone: 'info', label: 'Check value' },
  noStatement: { icon: CircleDashed, tone: 'neutral', label: 'Not run' },
};

/** Each payslip's net pay beside its bank deposit, latest first. A row opens the payslip. */
export function DepositTable({ matches, onOpenDocument }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  if (matches.every(({ status }) => status === 'noStatement')) return null;
  const matchedCount = matches.filter(
    ({ status }) => status === 'matched',
  ).length;

  return (
    <>
      <SectionHeader
        title="Bank deposits"
        detail={`${matchedCount} of ${matches.length} match`}
      />
      <ListCard>
        {!isLargeText && (
          <View aria-hidden style={[styles.row, styles.header]}>
            <Text
              variant="caption"
              weight="semibold"
              color="textSecondary"
              style={styles.date}
            >
              Pay date
            </Text>
            <Text
              variant="caption"
              weight="semibold"
              color="textSecondary"
              style={styles.amount}
            >
              Net pay
            </Text>
            <Text
              variant="caption"
              weight="semibold"
              color="textSecondary"
              style={styles.amount}
            >
              Deposit
            </Text>
          </View>
        )}
        {sortBy(matches, match => match.payDate)
          .reverse()
          .map(match => (
            <DepositRow
              key={match.documentId}
              match={match}
              isStacked={isLargeText}
              onPress={() => onOpenDocument(match.documentId)}
            />
          ))}
      </ListCard>
    </>
  );
}

function DepositRow({ match, isStacked, onPress }) {
  const styles = useStyles();
  const status = STATUSES[match.status];
  const isRisk = status.tone === 'danger';
  const dateText = formatDate(match.payDate, { hasYear: false });
  const netText = formatCents(match.netCents);
  const depositText =
    match.depositCents === null ? null : formatCents(match.depositCents);
  const description = `Net pay ${netText}, deposit ${depositText ?? 'not found'}`;

  if (isStacked) {
    return (
      <ListRow
        title={dateText}
        subtitle={description}
        trailing={<StatusChip {...status} />}
        onPress={onPress}
      />
    );
  }
  return (
    <TouchableRipple
      role="button"
      aria-label={`${dateText}. ${description}. ${status.label}`}
      onPress={onPress}
      style={isRisk && styles.risk}
    >
      <View style={styles.row}>
        <Text variant="bodySmall" style={styles.date}>
          {dateText}
        </Text>
        <Text variant="bodySmall" tabular style={styles.amount}>
          {netText}
        </Text>
        <Text
          variant="bodySmall"
          weight={isRisk ? 'semibold' : 'regular'}
          color={isRisk ? 'danger' : 'textPrimary'}
          tabular
          style={styles.amount}
        >
          {depositText ?? status.label}
        </Text>
        <Icon
          icon={status.icon}
          size={ICON_SIZE}
          color={status.tone}
          style={styles.icon}
        />
      </View>
    </TouchableRipple>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: heights.touchTarget,
      paddingHorizontal: spacing.card,
    },
    header: { minHeight: 34, marginRight: ICON_SIZE + spacing.md },
    risk: { backgroundColor: colors.dangerSubtle },
    date: { flex: 2 },
    amount: { flex: 3, textAlign: 'right' },
    icon: { marginLeft: spacing.md },
  }),
);
