import { useState } from 'react';
import { Keyboard } from 'react-native';
import { listConfirmBlockers } from '../../functions/domain/review';
import { useAction } from './use-action';
import { useHaptics } from './use-haptics';
import { useToast } from './use-toast';

/**
 * Saves or confirms a review `draft`. When something must be settled first, it
 * reveals the field or sets `prompt` to earningsMismatch, uncertainValues or conflict.
 */
export function useDocumentSave({ draft, selection, onConfirmed }) {
  const haptics = useHaptics();
  const showToast = useToast();
  const saveDocument = useAction('saveDocument');
  const [prompt, setPrompt] = useState(null);
  const [hasTriedConfirm, setHasTriedConfirm] = useState(false);
  const { document } = draft;
  const blockers = listConfirmBlockers(document);
  const fieldBlockers = blockers.filter(
    ({ code }) => code !== 'earningsMismatch',
  );

  function sendChanges(confirm) {
    setPrompt(null);
    saveDocument.mutate(
      {
        applicantId: document.applicantId,
        documentId: document.id,
        expectedRevision: draft.expectedRevision,
        changes: draft.changes,
        confirm,
      },
      {
        onSuccess({ revision }) {
          draft.markSaved(revision);
          if (confirm) onConfirmed(document);
          else
            showToast({
              title: 'Changes saved',
              message: 'Confirm the document to use it in a report',
            });
        },
        onError(error) {
          haptics.playError();
          if (error.reason === 'conflict') setPrompt('conflict');
        },
      },
    );
  }

  function submitChanges(confirm) {
    if (confirm) setHasTriedConfirm(true);
    const invalidFieldName =
      Object.keys(draft.fieldErrors)[0] ??
      (confirm ? fieldBlockers[0]?.fieldName : undefined);
    if (invalidFieldName) {
      selection.revealField(invalidFieldName);
      haptics.playError();
      return;
    }

    Keyboard.dismiss();
    if (blockers.some(({ code }) => code === 'earningsMismatch'))
      setPrompt('earningsMismatch');
    else if (confirm && selection.unviewedUncertainCount > 0)
      setPrompt('uncertainValues');
    else sendChanges(confirm);
  }

  const { isPending, variables, error } = saveDocument;
  return {
    prompt,
    setPrompt,
    visibleBlockers: hasTriedConfirm ? fieldBlockers : [],
    isSaving: isPending && !variables.confirm,
    isConfirming: isPending && variables.confirm,
    error: error?.reason === 'conflict' ? null : error,
    saveChanges: () => submitChanges(false),
    confirmDocument: () => submitChanges(true),
    confirmUncertainValues: () => sendChanges(true),
  };
}
