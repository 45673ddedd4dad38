import { useState } from 'react';
import {
  describeDocument,
  isVerified,
  KIND_LABELS,
  SUBTYPE_LABELS,
} from '../../../functions/domain/documents';
import { formatCount } from '../../../functions/domain/text';
import { Banner } from '../ui/Banner';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { OptionSheet } from './OptionSheet';

const KIND_PHRASES = {
  payslip: 'a payslip',
  bankStatement: 'a bank statement',
  taxReturn: 'a tax return',
  other: 'another type of document',
};

/** Above a document's figures: what the reviewer should know first, and its subtype. */
export function DocumentNotices({
  draft,
  selection,
  canEdit,
  isEmpty,
  onReanalyse,
}) {
  const [isChoosingSubtype, setIsChoosingSubtype] = useState(false);
  const { document } = draft;
  const { detectedKind } = document;
  const subtypeOptions = SUBTYPE_LABELS[document.kind];

  return (
    <>
      {detectedKind && !isVerified(document) && (
        <Banner
          tone="warning"
          title={`This looks like ${KIND_PHRASES[detectedKind]}`}
          message={`It was uploaded as “${KIND_LABELS[document.kind]}”, so its figures may be missing or wrong.`}
          actionLabel={
            canEdit ? `Re-analyse as “${KIND_LABELS[detectedKind]}”` : undefined
          }
          onAction={onReanalyse}
        />
      )}
      {isEmpty && !detectedKind && (
        <Banner
          title="No figures were found"
          message={canEdit ? 'Enter them below from the page.' : undefined}
        />
      )}
      {selection.uncertainCount > 0 && (
        <Banner
          title={`${formatCount(selection.uncertainCount, 'value')} to check against the page`}
          onPress={selection.revealUncertainItem}
        />
      )}
      {subtypeOptions && canEdit && (
        <ListCard>
          <ListRow
            size="compact"
            aria-label={`Change document type, ${describeDocument(document).title}`}
            title={describeDocument(document).title}
            trailing={
              <Text variant="bodySmall" weight="semibold" color="primary">
                Change type
              </Text>
            }
            onPress={() => setIsChoosingSubtype(true)}
          />
        </ListCard>
      )}
      {isChoosingSubtype && (
        <OptionSheet
          visible
          title="Document type"
          message="The type decides which figures count. Figures that the new type doesn’t have are removed when you save."
          options={subtypeOptions}
          value={document.subtype}
          onChange={draft.setSubtype}
          onClose={() => setIsChoosingSubtype(false)}
        />
      )}
    </>
  );
}
