import ScanText from 'lucide-react-native/icons/scan-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { findEarningsMismatch } from '../../../functions/domain/review';
import { formatCount } from '../../../functions/domain/text';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { EarningsMismatchSheet } from './EarningsMismatchSheet';

/** The sheet for the current `save.prompt` of `useDocumentSave`. */
export function ReviewPrompts({ draft, selection, save, onAddLine }) {
  const closePrompt = () => save.setPrompt(null);
  const mismatch = findEarningsMismatch(draft.document);

  function closeThenRun(action) {
    return (...parameters) => {
      closePrompt();
      action(...parameters);
    };
  }

  return (
    <>
      {save.prompt === 'earningsMismatch' && mismatch && (
        <EarningsMismatchSheet
          document={draft.document}
          mismatch={mismatch}
          onChangeLine={closeThenRun(draft.setLine)}
          onAddLine={closeThenRun(onAddLine)}
          onChangeGross={closeThenRun(text =>
            draft.setFieldText('grossPay', text),
          )}
          onClose={closePrompt}
        />
      )}
      <BottomSheet
        visible={save.prompt === 'uncertainValues'}
        icon={ScanText}
        tone="info"
        title={`${formatCount(selection.unviewedUncertainCount, 'value')} still to check`}
        message="Part of this document was hard to read. Confirming says that every value matches the page."
        onClose={closePrompt}
        footer={
          <>
            <Button
              label="Show me"
              onPress={closeThenRun(selection.revealUncertainItem)}
            />
            <Button
              label="I’ve checked, confirm"
              variant="text"
              size="medium"
              onPress={save.confirmUncertainValues}
            />
          </>
        }
      />
      <BottomSheet
        visible={save.prompt === 'conflict'}
        icon={TriangleAlert}
        tone="warning"
        title="Changed on another device"
        message="Nothing was saved. The figures now show the newer version, with anything you typed kept on top. Check them, then save again."
        onClose={closePrompt}
        footer={
          <>
            <Button
              label="Check the figures"
              onPress={closeThenRun(draft.rebase)}
            />
            {draft.unsavedCount > 0 && (
              <Button
                label="Discard my changes"
                variant="text"
                size="medium"
                onPress={closeThenRun(draft.discard)}
              />
            )}
          </>
        }
      >
        {draft.corrections.length > 0 && (
          <ListCard>
            {draft.corrections.map(({ name, label, from, to }) => (
              <ListRow
                key={name}
                size="compact"
                title={label}
                subtitle={`Saved: ${from ?? 'none'} · Yours: ${to ?? 'none'}`}
              />
            ))}
          </ListCard>
        )}
      </BottomSheet>
    </>
  );
}
