import { isAuthor, isRecipient } from '@wingcall/rules/notes/responses.js';
import { useMemo } from 'react';
import { useRows, useViewer } from '../useProduction.js';

/** The viewer's `received` and `sent` notes, newest first. */
export function useNotes() {
  const notes = useRows('notes');
  const viewer = useViewer();
  return useMemo(
    () => ({
      received: notes.filter((note) => isRecipient(viewer, note)).reverse(),
      sent: notes.filter((note) => isAuthor(viewer, note)).reverse(),
    }),
    [notes, viewer]
  );
}
