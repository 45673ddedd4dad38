import FileCheck from 'lucide-react-native/icons/file-check';
import Lock from 'lucide-react-native/icons/lock';
import { getFullName } from '../../../functions/domain/applicants';
import { getReportBlocker } from '../../../functions/domain/reports';
import { IncomeSkeleton } from '../../components/income/IncomeSkeleton';
import { ActionFooter } from '../../components/layout/ActionFooter';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ReportContents } from '../../components/reports/ReportContents';
import { Button } from '../../components/ui/Button';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { QueryFallback } from '../../components/ui/QueryState';
import { useApplicantFile } from '../../hooks/use-applicant-file';
import { useAuditEvents } from '../../hooks/use-audit-events';
import { useEditAccess } from '../../hooks/use-edit-access';
import { useReportPreview } from '../../hooks/use-report-preview';
import { useToast } from '../../hooks/use-toast';

export function ReportPreviewScreen({ navigation, route }) {
  const { applicantId } = route.params;
  const showToast = useToast();
  const fileQuery = useApplicantFile(applicantId);
  const auditQuery = useAuditEvents(applicantId);
  const file = fileQuery.data;
  const access = useEditAccess(file?.applicant);
  const { model, generateReport, isGenerating, error } = useReportPreview(
    file,
    auditQuery.data,
  );

  if (!model) {
    return (
      <Screen header={<ScreenHeader title="Report preview" />}>
        <QueryFallback
          query={file ? auditQuery : fileQuery}
          skeleton={<IncomeSkeleton />}
        />
      </Screen>
    );
  }

  function showReport({ version }) {
    showToast({ title: `Report version ${version} is ready` });
    navigation.popTo('ApplicantDetail', { applicantId, screen: 'Reports' });
  }

  const disabledReason = getReportBlocker(file) ?? access.disabledReason;
  return (
    <Screen
      header={
        <ScreenHeader
          title="Report preview"
          subtitle={`${getFullName(file.applicant)} · will be version ${model.version}`}
        />
      }
      footer={
        <ActionFooter>
          <ErrorBanner error={error} />
          <Button
            label={isGenerating ? 'Generating' : 'Generate report'}
            icon={disabledReason ? Lock : FileCheck}
            loading={isGenerating}
            disabledReason={disabledReason}
            onPress={() => generateReport(showReport)}
          />
        </ActionFooter>
      }
    >
      <ReportContents model={model} file={file} auditEvents={auditQuery.data} />
    </Screen>
  );
}
