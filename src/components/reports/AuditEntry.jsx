import { StyleSheet, View } from 'react-native';
import { describeAuditEvent } from '../../../functions/domain/audit';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Text } from '../ui/Text';
import { formatDayAndTime } from '../ui/time-format';

const MARKER_SIZE = 10;

/** One event on the audit timeline. An automatic event is muted, so that people's actions stand out. */
export function AuditEntry({ event, isLast }) {
  const styles = useStyles();
  const isAutomatic = event.actorId === null;
  return (
    <View accessible style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.marker, isAutomatic && styles.mutedMarker]} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spacedTexts]}>
        <Text variant="bodySmall" weight={isAutomatic ? 'regular' : 'semibold'}>
          {describeAuditEvent(event)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {event.actorName} · {formatDayAndTime(event.at)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    entry: { flexDirection: 'row', gap: spacing.md },
    rail: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
    marker: {
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      borderWidth: 2,
      borderColor: colors.accent,
      borderRadius: radii.pill,
    },
    mutedMarker: { borderColor: colors.borderStrong },
    connector: {
      flex: 1,
      width: 2,
      borderRadius: 1,
      backgroundColor: colors.border,
    },
    texts: { flex: 1, gap: 1 },
    spacedTexts: { paddingBottom: 10 },
  }),
);
