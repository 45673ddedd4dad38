import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import {
  describeDocument,
  isVerified,
} from '../../../functions/domain/documents';
import { formatCount } from '../../../functions/domain/text';
import { KIND_ICONS } from '../documents/kind-icons';
import { AdaptiveListRow } from '../ui/AdaptiveListRow';
import { EmptyState } from '../ui/EmptyState';
import { ListCard } from '../ui/ListCard';
import { StatusChip } from '../ui/StatusChip';

const MAX_LISTED_DOCUMENTS = 2;

function getMessage(documents, awaitingCount) {
  if (documents.some(isVerified)) {
    return 'A report gives a lender the assessed income, your verification notes and the audit trail.';
  }
  const nextStep =
    awaitingCount > 0
      ? `${formatCount(awaitingCount, 'is', 'are')} ready to check.`
      : 'Upload one to begin.';
  return `A report needs at least one verified document. ${nextStep}`;
}

/** The empty Reports tab, with the documents to review first. `children` is the action that makes a report. */
export function NoReports({ applicantId, documents, children }) {
  const navigation = useNavigation();
  const awaitingDocuments = documents.filter(
    ({ status }) => status === 'needsReview',
  );

  return (
    <EmptyState
      icon={FileCheck}
      title="No reports yet"
      message={getMessage(documents, awaitingDocuments.length)}
    >
      {awaitingDocuments.length > 0 && (
        <ListCard>
          {awaitingDocuments.slice(0, MAX_LISTED_DOCUMENTS).map(document => {
            const { title, shortPeriod } = describeDocument(document);
            return (
              <AdaptiveListRow
                key={document.id}
                icon={KIND_ICONS[document.kind]}
                title={title}
                subtitle={shortPeriod}
                trailing={<StatusChip status={document.status} />}
                onPress={() =>
                  navigation.navigate('DocumentReview', {
                    applicantId,
                    documentId: document.id,
                  })
                }
              />
            );
          })}
        </ListCard>
      )}
      {children}
    </EmptyState>
  );
}
