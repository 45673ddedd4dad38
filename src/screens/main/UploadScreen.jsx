import ShieldOff from 'lucide-react-native/icons/shield-off';
import { getFullName } from '../../../functions/domain/applicants';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { UploadForm } from '../../components/upload/UploadForm';
import { useApplicant } from '../../hooks/use-applicant';
import { useEditAccess } from '../../hooks/use-edit-access';

export function UploadScreen({ navigation, route }) {
  const applicantQuery = useApplicant(route.params.applicantId);
  const applicant = applicantQuery.data;
  const { canUpload, disabledReason } = useEditAccess(applicant);
  const header = (
    <ScreenHeader
      title="Upload documents"
      subtitle={applicant && getFullName(applicant)}
      leading="close"
    />
  );

  if (canUpload) {
    return <UploadForm applicant={applicant} header={header} />;
  }
  return (
    <Screen header={header}>
      <QueryState query={applicantQuery}>
        {({ consentGiven }) => (
          <EmptyState
            isCentered
            icon={ShieldOff}
            tone="warning"
            title="Uploads are off"
            message={
              consentGiven
                ? disabledReason
                : 'The client has withdrawn consent. Record it again to add documents.'
            }
            action={{
              label: 'Back to documents',
              variant: 'secondary',
              onPress: () => navigation.goBack(),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
