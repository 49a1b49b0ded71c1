import CheckCheck from 'lucide-react-native/icons/check-check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useAnswerNote } from '../../hooks/notes/useAnswerNote.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useEditor } from '../../hooks/useProduction.js';
import { Button, IconButton, Stack } from '../kit/index.js';
import NoteSheet from './NoteSheet.js';

const REOPEN = {
  title: 'Reopen this note?',
  message: 'Everyone it is for will be asked to acknowledge it again.',
  confirmLabel: 'Reopen',
  isDestructive: false,
};
const DELETE = {
  title: 'Delete this note?',
  message: 'It goes for everyone it was sent to.',
  confirmLabel: 'Delete',
};

/** What the author can do with a note. */
export default function AuthorButtons({ note, onDeleted }) {
  const editor = useEditor();
  const answer = useAnswerNote();
  const ask = useConfirmedAction();
  const [isEditing, setIsEditing] = useState(false);

  const handleReopen = () => ask(REOPEN, () => answer(note, 'open'));
  const handleDelete = () =>
    ask(DELETE, () => editor.remove('notes', note).then(() => onDeleted?.()));

  return (
    <Stack row>
      {note.status === 'done' ? (
        <Button grow kind="secondary" icon={RotateCcw} title="Reopen" onPress={handleReopen} />
      ) : (
        <Button grow icon={CheckCheck} title="Mark done" onPress={() => answer(note, 'done')} />
      )}
      <IconButton icon={Pencil} label="Edit note" onPress={() => setIsEditing(true)} />
      <IconButton icon={Trash} tone="danger" label="Delete note" onPress={handleDelete} />
      {isEditing && <NoteSheet note={note} onClose={() => setIsEditing(false)} />}
    </Stack>
  );
}
