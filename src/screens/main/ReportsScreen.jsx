import FileCheck from 'lucide-react-native/icons/file-check';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import { getReportBlocker } from '../../../functions/domain/reports';
import { Screen } from '../../components/layout/Screen';
import { NoReports } from '../../components/reports/NoReports';
import { ReportHistory } from '../../components/reports/ReportHistory';
import { ReportsSkeleton } from '../../components/reports/ReportsSkeleton';
import { Button } from '../../components/ui/Button';
import { CacheNote } from '../../components/ui/CacheNote';
import { QueryState } from '../../components/ui/QueryState';
import { useApplicant } from '../../hooks/use-applicant';
import { useDocuments } from '../../hooks/use-documents';
import { useEditAccess } from '../../hooks/use-edit-access';
import { useReports } from '../../hooks/use-reports';

export function ReportsScreen({ navigation, route }) {
  const { applicantId } = route.params;
  const applicant = useApplicant(applicantId).data;
  const documentsQuery = useDocuments(applicantId);
  const reportsQuery = useReports(applicantId);
  const access = useEditAccess(applicant);

  function renderGenerateButton(documents, buttonProps) {
    if (!access.isOwner) return null;
    const disabledReason =
      getReportBlocker({ applicant, documents }) ?? access.disabledReason;
    return (
      <Button
        {...buttonProps}
        icon={disabledReason ? Lock : buttonProps.icon}
        disabledReason={disabledReason}
        onPress={() => navigation.navigate('ReportPreview', { applicantId })}
      />
    );
  }

  function renderReports(reports, documents) {
    return (
      <>
        {reports.length === 0 ? (
          <NoReports applicantId={applicantId} documents={documents}>
            {renderGenerateButton(documents, {
              label: 'Generate report',
              icon: FileCheck,
            })}
          </NoReports>
        ) : (
          <ReportHistory applicant={applicant} reports={reports}>
            {renderGenerateButton(documents, {
              label: 'Generate a new version',
              variant: 'secondary',
              size: 'medium',
            })}
          </ReportHistory>
        )}
        <Button
          label="View audit trail"
          variant="text"
          size="medium"
          icon={History}
          onPress={() => navigation.navigate('AuditTrail', { applicantId })}
        />
        <CacheNote query={reportsQuery} align="center" />
      </>
    );
  }

  if (!applicant) return null;
  return (
    <Screen onRefresh={reportsQuery.refetch}>
      <QueryState query={reportsQuery} skeleton={<ReportsSkeleton />}>
        {reports => (
          <QueryState query={documentsQuery} skeleton={<ReportsSkeleton />}>
            {documents => renderReports(reports, documents)}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
