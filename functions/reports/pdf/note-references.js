const MAX_LISTED_NOTES = 3;

/** "note 2", "notes 2, 5" or "12 notes from 2". */
export function formatNoteNumbers(noteNumbers) {
  if (noteNumbers.length > MAX_LISTED_NOTES)
    return `${noteNumbers.length} notes from ${noteNumbers[0]}`;
  return `${noteNumbers.length === 1 ? 'note' : 'notes'} ${noteNumbers.join(', ')}`;
}
