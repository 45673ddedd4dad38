import {
  describeDocument,
  getCents,
  isAnalysed,
  KIND_LABELS,
} from '../../../functions/domain/documents';
import { formatCents } from '../../../functions/domain/money';
import { formatCount, lowerFirst } from '../../../functions/domain/text';
import { useAction } from '../../hooks/use-action';
import { useToast } from '../../hooks/use-toast';
import { AdaptiveListRow } from '../ui/AdaptiveListRow';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { FailedRow } from './FailedRow';
import { KIND_ICONS } from './kind-icons';
import { RowProgress } from './RowProgress';

const FLAG_COLORS = { risk: 'danger', warning: 'warning', info: 'info' };

function DocumentDetail({ document, openFlags }) {
  if (document.status === 'needsReview' && document.detectedKind) {
    const kindName =
      document.detectedKind === 'other'
        ? 'another type'
        : `a ${lowerFirst(KIND_LABELS[document.detectedKind])}`;
    return (
      <Text weight="semibold" color="warning">
        Looks like {kindName}
      </Text>
    );
  }
  const highestSeverity = Object.keys(FLAG_COLORS).find(severity =>
    openFlags.some(flag => flag.severity === severity),
  );
  if (highestSeverity) {
    return (
      <Text weight="semibold" color={FLAG_COLORS[highestSeverity]}>
        {formatCount(openFlags.length, 'flag')}
      </Text>
    );
  }
  const grossCents = getCents(document, 'grossPay');
  return grossCents === null
    ? formatCount(document.lastPage - document.firstPage + 1, 'page')
    : formatCents(grossCents);
}

function FailedDocumentRow({ document, access, onPress }) {
  const showToast = useToast();
  const retryAction = useAction('retryDocument');

  function retryDocument() {
    retryAction.mutate(
      { applicantId: document.applicantId, documentId: document.id },
      {
        onError: error =>
          showToast({
            tone: 'danger',
            title: 'Couldn’t retry',
            message: error.message,
          }),
      },
    );
  }

  return (
    <FailedRow
      fileName={document.fileName}
      reason={document.failureReason}
      retry={
        access.isOwner && {
          disabled: !access.canEdit || !access.canUpload,
          loading: retryAction.isPending,
          onPress: retryDocument,
        }
      }
      onPress={onPress}
    />
  );
}

/** The row of a document that the server holds. `access` is the result of `useEditAccess`. */
export function DocumentRow({ document, openFlags, access, onPress }) {
  if (document.status === 'failed') {
    // The key keeps a recycled row from inheriting another document's request.
    return (
      <FailedDocumentRow
        key={document.id}
        document={document}
        access={access}
        onPress={onPress}
      />
    );
  }

  // Until a file has been read, only its name tells it from the others.
  const rowProps = {
    title: document.fileName,
    icon: KIND_ICONS[document.kind],
    badge: <StatusChip status={document.status} />,
    onPress,
  };
  if (isAnalysed(document)) {
    const { title, shortPeriod } = describeDocument(document);
    return (
      <AdaptiveListRow
        {...rowProps}
        title={title}
        subtitle={
          <>
            {shortPeriod && `${shortPeriod} · `}
            <DocumentDetail document={document} openFlags={openFlags} />
          </>
        }
      />
    );
  }

  const { completedPageCount, totalPageCount } = document.progress ?? {};
  if (totalPageCount > 1) {
    return (
      <AdaptiveListRow {...rowProps}>
        <RowProgress
          label="Analysis progress"
          progress={completedPageCount / totalPageCount}
          text={`Page ${Math.min(completedPageCount + 1, totalPageCount)} of ${totalPageCount}`}
        />
      </AdaptiveListRow>
    );
  }
  return (
    <AdaptiveListRow
      {...rowProps}
      subtitle={
        document.status === 'analysing'
          ? 'Reading the figures'
          : 'Waiting to be read'
      }
    />
  );
}
