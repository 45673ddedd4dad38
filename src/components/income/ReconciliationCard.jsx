import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { formatDollars } from '../../../functions/domain/money';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';
import { spacing } from '../../theme';
import { Card } from '../ui/Card';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { CardHeading } from './CardHeading';

const CHIP_WIDTH = 82;

function getChipProps({ key, status, differenceText }) {
  if (status === 'baseline') return { label: 'Baseline' };
  if (status === 'notRun') return { icon: CircleDashed, label: 'Not run' };
  if (status === 'agrees')
    return { tone: 'success', icon: Check, label: differenceText ?? 'Agrees' };
  return {
    status: key === 'deposits' ? 'risk' : 'warning',
    label: differenceText ?? 'Differs',
  };
}

/** Whether one employer's payslips, year-to-date figure and bank deposits agree. */
export function ReconciliationCard({ agreement, isNamed }) {
  return (
    <Card style={styles.card}>
      <CardHeading
        title="Do the sources agree?"
        detail={isNamed && agreement.name}
      />
      {agreement.rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          <AgreementRow row={row} />
        </Fragment>
      ))}
    </Card>
  );
}

function AgreementRow({ row }) {
  const isLargeText = useIsLargeText();
  const isDetailBelow = useIsNarrowWindow() && !isLargeText;
  const detail = (
    <Text variant="caption" color="textSecondary">
      {row.detail}
    </Text>
  );
  return (
    <View accessible>
      <View style={styles.row}>
        <View style={isLargeText ? styles.stackedTexts : styles.texts}>
          <Text variant="bodySmall" weight="semibold">
            {row.label}
          </Text>
          {!isDetailBelow && detail}
        </View>
        {row.valueCents !== null && (
          <Text weight="semibold" tabular>
            {formatDollars(row.valueCents)}
          </Text>
        )}
        <View style={styles.chip}>
          <StatusChip {...getChipProps(row)} />
        </View>
      </View>
      {isDetailBelow && detail}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  texts: { flex: 1 },
  stackedTexts: { width: '100%' },
  chip: { alignItems: 'flex-end', minWidth: CHIP_WIDTH },
});
