import FileCheck from 'lucide-react-native/icons/file-check';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, getLocalDate } from '../../../functions/domain/dates';
import { formatDollars } from '../../../functions/domain/money';
import { useShareFile } from '../../hooks/use-share-file';
import { spacing } from '../../theme';
import { BottomSheet } from '../ui/BottomSheet';
import { Card } from '../ui/Card';
import { ErrorBanner } from '../ui/ErrorBanner';
import { IconButton } from '../ui/IconButton';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { getReportFile } from './report-file';
import { ReportSummary } from './ReportSummary';

/** Every version of an applicant's report, latest first. `children` is the action that makes the next one. */
export function ReportHistory({ applicant, reports, children }) {
  const [latestReport, ...earlierReports] = reports;
  const shareFile = useShareFile();
  const [openReportId, setOpenReportId] = useState(null);
  const openIndex = reports.findIndex(({ id }) => id === openReportId);
  const closeSheet = () => setOpenReportId(null);

  return (
    <>
      <Card>
        <ReportSummary
          applicant={applicant}
          report={latestReport}
          previousReport={earlierReports[0]}
          isLatest
        />
      </Card>
      {earlierReports.length > 0 && (
        <>
          <SectionHeader title="Earlier versions" />
          <ErrorBanner error={shareFile.error} />
          <ListCard>
            {earlierReports.map(report => (
              <ListRow
                key={report.id}
                icon={FileCheck}
                tone="neutral"
                title={`Version ${report.version}`}
                subtitle={formatDate(getLocalDate(report.createdAt))}
                trailing={
                  <Text weight="semibold" tabular>
                    {formatDollars(report.annualIncomeCents)}
                  </Text>
                }
                onPress={() => setOpenReportId(report.id)}
                action={
                  <IconButton
                    icon={Share}
                    color="primary"
                    label={`Share version ${report.version}`}
                    loading={
                      shareFile.isPending &&
                      shareFile.variables.fileKey === report.pdfKey
                    }
                    onPress={() =>
                      shareFile.mutate(getReportFile(applicant, report))
                    }
                  />
                }
              />
            ))}
          </ListCard>
        </>
      )}
      <Card padded={false}>
        <ListRow
          icon={Lock}
          title="Reports can’t be edited"
          subtitle="Changes to figures or notes go into the next version. Earlier ones stay here."
        />
        {children && <View style={styles.action}>{children}</View>}
      </Card>
      {openIndex !== -1 && (
        <BottomSheet visible title="Earlier version" onClose={closeSheet}>
          <ReportSummary
            applicant={applicant}
            report={reports[openIndex]}
            previousReport={reports[openIndex + 1]}
            onNavigate={closeSheet}
          />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.card, paddingBottom: spacing.card },
});
