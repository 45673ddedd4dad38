import { useMemo, useState } from 'react';
import {
  formatFieldValue,
  listFieldDefinitions,
  parseFieldInput,
} from '../../functions/domain/documents';
import { applyChanges, listLineTypes } from '../../functions/domain/review';

const NO_EDITS = {
  subtype: null,
  fieldTexts: {},
  lines: {},
  transactions: {},
  baseRevision: null,
  savedRevision: null,
};

/** Splits `edits` into the changes that can be saved and the errors of fields that cannot. */
function parseEdits(storedDocument, edits) {
  const type = {
    kind: storedDocument.kind,
    subtype: edits.subtype ?? storedDocument.subtype,
  };
  const fields = {};
  const fieldErrors = {};
  for (const { name } of listFieldDefinitions(type)) {
    if (!(name in edits.fieldTexts)) continue;
    const { value, error } = parseFieldInput(name, edits.fieldTexts[name]);
    if (error) fieldErrors[name] = error;
    else fields[name] = value.valueText;
  }

  const changes = {
    ...(edits.subtype && { subtype: edits.subtype }),
    fields,
    lines: Object.values(edits.lines).filter(line =>
      listLineTypes(type).includes(line.type),
    ),
    transactions: Object.values(edits.transactions),
  };
  return { changes, fieldErrors };
}

/**
 * Holds a reviewer's unsaved edits as an overlay on the live `storedDocument`, so
 * that a change from another device never replaces typed text. `document` is the
 * result of saving `changes`; `expectedRevision` is the revision that they began from.
 */
export function useDocumentDraft(storedDocument) {
  const [editState, setEditState] = useState(NO_EDITS);
  // A save can return before its snapshot arrives; the overlay stays until then.
  const isStored =
    editState.savedRevision !== null &&
    storedDocument.revision >= editState.savedRevision;
  const edits = isStored ? NO_EDITS : editState;

  const draft = useMemo(() => {
    const { changes, fieldErrors } = parseEdits(storedDocument, edits);
    return { changes, fieldErrors, ...applyChanges(storedDocument, changes) };
  }, [storedDocument, edits]);

  const unsavedCount =
    edits.savedRevision === null
      ? draft.corrections.length + Object.keys(draft.fieldErrors).length
      : 0;
  const expectedRevision =
    unsavedCount > 0
      ? edits.baseRevision
      : (edits.savedRevision ?? storedDocument.revision);

  function addEdits(newEdits) {
    setEditState({
      ...edits,
      ...newEdits,
      baseRevision: expectedRevision,
      savedRevision: null,
    });
  }

  return {
    ...draft,
    unsavedCount,
    expectedRevision,
    /** The text of a field when it is not being typed in: formatted if valid, otherwise as typed. */
    getFieldText: name =>
      name in draft.fieldErrors
        ? edits.fieldTexts[name]
        : formatFieldValue(name, draft.document.fields[name]?.valueText),
    setFieldText: (name, text) =>
      addEdits({ fieldTexts: { ...edits.fieldTexts, [name]: text } }),
    setSubtype: subtype => addEdits({ subtype }),
    setLine: line => addEdits({ lines: { ...edits.lines, [line.id]: line } }),
    setTransaction: transaction =>
      addEdits({
        transactions: { ...edits.transactions, [transaction.id]: transaction },
      }),
    // Edits made while the save was in flight stay unsaved, on top of the new revision.
    markSaved: revision =>
      setEditState(current =>
        current === editState
          ? { ...edits, savedRevision: revision }
          : { ...current, baseRevision: revision },
      ),
    rebase: () =>
      setEditState({ ...edits, baseRevision: storedDocument.revision }),
    discard: () => setEditState(NO_EDITS),
  };
}
