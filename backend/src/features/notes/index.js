import { createNoteService } from './NoteService.js';

export default function createNotesFeature(context) {
  const notes = createNoteService(context);
  context.sync.hook('notes', { prepare: notes.prepare, written: notes.onWritten });
  context.sync.hook('members', { erasing: notes.erasePrivate });
  return {};
}
