import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Files from 'lucide-react-native/icons/files';
import Share from 'lucide-react-native/icons/share';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { formatDate, getLocalDate } from '../../../functions/domain/dates';
import { formatDollars } from '../../../functions/domain/money';
import { compareReports } from '../../../functions/domain/reports';
import { formatCount } from '../../../functions/domain/text';
import { useEditAccess } from '../../hooks/use-edit-access';
import { useIsCompactLayout } from '../../hooks/use-is-compact-layout';
import { useShareFile } from '../../hooks/use-share-file';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Icon } from '../ui/Icon';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { getReportFile, getReportViewerParams } from './report-file';
import { ReportThumbnail } from './ReportThumbnail';

/** One report version: its total, its actions, and what changed since `previousReport`. `onNavigate` runs before a screen opens. */
export function ReportSummary({
  applicant,
  report,
  previousReport,
  isLatest = false,
  onNavigate,
}) {
  const navigation = useNavigation();
  const isCompactLayout = useIsCompactLayout();
  const { isOwner } = useEditAccess(applicant);
  const shareFile = useShareFile();

  function openScreen(routeName, params) {
    onNavigate?.();
    navigation.navigate(routeName, params);
  }

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        {!isCompactLayout && <ReportThumbnail />}
        <View accessible style={styles.texts}>
          <View style={styles.spacedRow}>
            <Text weight="semibold">Version {report.version}</Text>
            {isLatest && <StatusChip tone="primary" label="Latest" />}
          </View>
          <Text variant="titleLarge">
            {formatDollars(report.annualIncomeCents)}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {formatDate(getLocalDate(report.createdAt))} ·{' '}
            {report.createdByName}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {report.policy.name} policy
          </Text>
          {report.openRiskCount > 0 && (
            <View style={styles.risk}>
              <Icon icon={ShieldAlert} size={14} color="danger" />
              <Text variant="bodySmall" weight="semibold" color="danger">
                {formatCount(report.openRiskCount, 'open risk')} listed
              </Text>
            </View>
          )}
        </View>
      </View>
      <ErrorBanner error={shareFile.error} />
      <View style={styles.buttons}>
        <Button
          label="Share PDF"
          size="medium"
          icon={Share}
          loading={shareFile.isPending}
          onPress={() => shareFile.mutate(getReportFile(applicant, report))}
          style={styles.button}
        />
        <Button
          label="Open"
          variant="outline"
          size="medium"
          icon={Eye}
          onPress={() =>
            openScreen('PdfViewer', getReportViewerParams(applicant, report))
          }
          style={isCompactLayout ? styles.narrowButton : styles.button}
        />
        {isOwner && (
          <Button
            label="Lender pack"
            variant="secondary"
            size="medium"
            icon={Files}
            onPress={() =>
              openScreen('LenderPack', {
                applicantId: applicant.id,
                reportId: report.id,
              })
            }
            style={styles.button}
          />
        )}
      </View>
      {previousReport && (
        <ReportChanges previousReport={previousReport} report={report} />
      )}
    </View>
  );
}

function ReportChanges({ previousReport, report }) {
  const { differenceCents, changes } = compareReports(previousReport, report);
  return (
    <>
      <Divider bold />
      <View style={styles.changes}>
        <View accessible style={styles.change}>
          <Text variant="bodySmall" weight="semibold" style={styles.texts}>
            Change since version {previousReport.version}
          </Text>
          <Text variant="bodySmall" weight="semibold" tabular>
            {differenceCents === 0
              ? 'Same total'
              : formatDollars(differenceCents, { isSigned: true })}
          </Text>
        </View>
        {changes.map((change, index) => (
          <View key={index} accessible style={styles.change}>
            <Text
              variant="bodySmall"
              color="textSecondary"
              style={styles.texts}
            >
              {change.label}
            </Text>
            {change.differenceCents !== null && (
              <Text variant="bodySmall" weight="semibold" tabular>
                {formatDollars(change.differenceCents, { isSigned: true })}
              </Text>
            )}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  heading: { flexDirection: 'row', gap: spacing.lg },
  texts: { flex: 1 },
  spacedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  risk: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: 2,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%' },
  narrowButton: { flexGrow: 1 },
  changes: { gap: 6 },
  change: { flexDirection: 'row', gap: spacing.md },
});
