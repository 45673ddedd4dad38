import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { DocumentList } from '../../components/documents/DocumentList';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { useApplicant } from '../../hooks/use-applicant';
import { useDailyReassessment } from '../../hooks/use-daily-reassessment';
import { useDocuments } from '../../hooks/use-documents';
import { useEditAccess } from '../../hooks/use-edit-access';

function NoDocuments({ canUpload, onUpload }) {
  return (
    <EmptyState
      icon={Upload}
      title="No documents yet"
      message={
        canUpload
          ? 'Add one and Attesta reads the figures.'
          : 'Uploaded documents appear here.'
      }
      action={
        canUpload && {
          label: 'Upload documents',
          icon: Plus,
          onPress: onUpload,
        }
      }
    />
  );
}

/** The Documents tab. ApplicantTabs draws the states in which the applicant itself is unavailable. */
export function DocumentsScreen({ navigation, route }) {
  const { applicantId } = route.params;
  const applicantQuery = useApplicant(applicantId);
  const documentsQuery = useDocuments(applicantId);
  const access = useEditAccess(applicantQuery.data);
  useDailyReassessment(applicantQuery);

  // Waiting uploads are listed even when the documents cannot be loaded, so that state goes inside the list.
  const emptyState = (
    <QueryState query={documentsQuery}>
      {() => (
        <NoDocuments
          canUpload={access.canUpload}
          onUpload={() => navigation.navigate('Upload', { applicantId })}
        />
      )}
    </QueryState>
  );

  return (
    <Screen scrollable={false}>
      {applicantQuery.data && (
        <DocumentList
          applicant={applicantQuery.data}
          documentsQuery={documentsQuery}
          access={access}
          emptyState={emptyState}
          onReview={documentId =>
            navigation.navigate('DocumentReview', { applicantId, documentId })
          }
        />
      )}
    </Screen>
  );
}
