export const MAX_NOTE_LENGTH = 80;

/** Measures the trimmed `note` in code points. */
export function isNoteTooLong(note: string): boolean {
  return [...note.trim()].length > MAX_NOTE_LENGTH;
}
