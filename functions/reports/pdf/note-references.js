import { formatRanges } from '../../domain/text.js';

/** "note 2" or "notes 2–5, 9". */
export function formatNoteNumbers(noteNumbers) {
  return `${noteNumbers.length === 1 ? 'note' : 'notes'} ${formatRanges(noteNumbers)}`;
}
