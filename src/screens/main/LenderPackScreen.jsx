import FileX from 'lucide-react-native/icons/file-x';
import { getFullName } from '../../../functions/domain/applicants';
import { findEvidenceDocument } from '../../../functions/domain/reports';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { LenderPackEditor } from '../../components/reports/LenderPackEditor';
import { PageSkeleton } from '../../components/review/PageSkeleton';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallback } from '../../components/ui/QueryState';
import { useApplicantFile } from '../../hooks/use-applicant-file';
import { useEditAccess } from '../../hooks/use-edit-access';
import { useReports } from '../../hooks/use-reports';

export function LenderPackScreen({ navigation, route }) {
  const { applicantId, reportId } = route.params;
  const fileQuery = useApplicantFile(applicantId);
  const reportsQuery = useReports(applicantId);
  const file = fileQuery.data;
  const report = reportsQuery.data?.find(({ id }) => id === reportId);
  const access = useEditAccess(file?.applicant);

  if (!file || !report) {
    return (
      <Screen header={<ScreenHeader title="Lender pack" />}>
        <QueryFallback
          query={file ? reportsQuery : fileQuery}
          skeleton={<PageSkeleton />}
        />
      </Screen>
    );
  }

  const header = (
    <ScreenHeader
      title="Lender pack"
      subtitle={`${getFullName(file.applicant)} · version ${report.version}`}
    />
  );
  const documents = report.evidence.map(entry =>
    findEvidenceDocument(entry, file.documents),
  );
  if (documents.includes(undefined)) {
    return (
      <Screen header={header}>
        <EmptyState
          isCentered
          icon={FileX}
          tone="warning"
          title="This report’s evidence has changed"
          message="A document that it relies on was deleted or analysed again. Generate a new version to make a lender pack."
          action={{
            label: 'Preview a new version',
            onPress: () => navigation.replace('ReportPreview', { applicantId }),
          }}
        />
      </Screen>
    );
  }

  return (
    <LenderPackEditor
      header={header}
      applicant={file.applicant}
      report={report}
      documents={documents}
      disabledReason={
        file.applicant.consentGiven
          ? access.disabledReason
          : 'The client has withdrawn consent.'
      }
    />
  );
}
