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
  const [lastAttempt, setLastAttempt] = useState(null);
  const { document } = draft;
  const blockers = listConfirmBlockers(document);

  /** The `{ fieldName, message }` of each field that stops a save, or a confirmation. */
  function listFieldProblems({ confirm }) {
    return [
      ...Object.entries(draft.fieldErrors).map(([fieldName, message]) => ({
        fieldName,
        message,
      })),
      ...blockers.filter(({ code }) => confirm && code !== 'earningsMismatch'),
    ];
  }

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
    setLastAttempt({ confirm });
    const [fieldProblem] = listFieldProblems({ confirm });
    if (fieldProblem) {
      selection.revealField(fieldProblem.fieldName);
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
    fieldProblems: lastAttempt ? listFieldProblems(lastAttempt) : [],
    isSaving: isPending && !variables.confirm,
    isConfirming: isPending && variables.confirm,
    error: error?.reason === 'conflict' ? null : error,
    saveChanges: () => submitChanges(false),
    confirmDocument: () => submitChanges(true),
    confirmUncertainValues: () => sendChanges(true),
  };
}
