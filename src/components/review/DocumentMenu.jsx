import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import ScanText from 'lucide-react-native/icons/scan-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import {
  describeDocument,
  isAnalysed,
  KIND_LABELS,
} from '../../../functions/domain/documents';
import { lowerFirst } from '../../../functions/domain/text';
import { Banner } from '../ui/Banner';
import { BottomSheet } from '../ui/BottomSheet';
import { ConfirmActionSheet } from '../ui/ConfirmActionSheet';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { OptionList } from './OptionList';

/** The actions on a whole document. `sheet` is menu, reanalyse, delete or null. */
export function DocumentMenu({
  sheet,
  onChangeSheet,
  document,
  access,
  onOpenOriginal,
  onDeleted,
}) {
  const { title, name } = describeDocument(document);
  const closeSheet = () => onChangeSheet(null);

  return (
    <>
      <BottomSheet
        visible={sheet === 'menu'}
        title={name}
        message={document.fileName}
        onClose={closeSheet}
      >
        {(onOpenOriginal || access.canEdit) && (
          <ListCard>
            {onOpenOriginal && (
              <ListRow
                size="compact"
                icon={FileText}
                title="Open original PDF"
                showChevron
                onPress={onOpenOriginal}
              />
            )}
            {access.canEdit && isAnalysed(document) && (
              <ListRow
                size="compact"
                icon={ScanText}
                title="Re-analyse as another type"
                showChevron
                onPress={() => onChangeSheet('reanalyse')}
              />
            )}
            {access.canEdit && (
              <ListRow
                size="compact"
                icon={Trash2}
                tone="danger"
                title="Delete document"
                titleColor="danger"
                onPress={() => onChangeSheet('delete')}
              />
            )}
          </ListCard>
        )}
        {!access.canEdit && (
          <Banner tone="neutral" icon={Lock} message={access.disabledReason} />
        )}
      </BottomSheet>
      {sheet === 'reanalyse' && (
        <ReanalyseSheet document={document} onClose={closeSheet} />
      )}
      {sheet === 'delete' && (
        <ConfirmActionSheet
          actionName="deleteDocument"
          payload={{
            applicantId: document.applicantId,
            documentId: document.id,
          }}
          icon={Trash2}
          tone="danger"
          title={`Delete this ${lowerFirst(title)}?`}
          message="Its figures and flags are removed and the income is worked out again. Earlier reports don’t change. This can’t be undone."
          confirmLabel="Delete document"
          successToast={{ title: `${title} deleted` }}
          onSuccess={onDeleted}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function ReanalyseSheet({ document, onClose }) {
  const [kind, setKind] = useState(document.detectedKind ?? document.kind);

  return (
    <ConfirmActionSheet
      actionName="reanalyseDocument"
      payload={{
        applicantId: document.applicantId,
        documentId: document.id,
        kind,
      }}
      title="Re-analyse as"
      message="The file is read again from the start. Your corrections to it are replaced, and it will need confirming."
      confirmLabel="Re-analyse"

      onClose={onClose}
    >
      <OptionList options={KIND_LABELS} value={kind} onChange={setKind} />
    </ConfirmActionSheet>
  );
}
