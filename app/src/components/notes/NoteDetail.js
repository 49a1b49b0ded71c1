import { isAuthor, isClosed } from '@wingcall/rules/notes/responses.js';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useEffectEvent } from 'react';
import { useAnswerNote } from '../../hooks/notes/useAnswerNote.js';
import { useAbilities, useEditor, useViewer } from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';
import { Button, Card, Page, Stack, Text } from '../kit/index.js';
import AnswerButtons from './AnswerButtons.js';
import AuthorButtons from './AuthorButtons.js';
import NoteHeading from './NoteHeading.js';
import NoteLinks from './NoteLinks.js';
import NoteProgress from './NoteProgress.js';
import NoteResponses from './NoteResponses.js';
import NoteTie from './NoteTie.js';

const WHOLE_QUOTE = 20;

/** A whole note. Opening it counts as reading it, which keeps it out of the reminder mail. */
export default function NoteDetail({ note, onDeleted }) {
  const editor = useEditor();
  const answer = useAnswerNote();
  const { canWrite } = useAbilities();
  const { fail } = useFeedback();
  const isOwn = isAuthor(useViewer(), note);

  const markRead = useEffectEvent(() => {
    if (canWrite) editor.update('notes', note, { isRead: true }).catch(fail);
  });
  useEffect(() => markRead(), [note.id]);

  function renderButtons() {
    if (isOwn) return <AuthorButtons note={note} onDeleted={onDeleted} />;
    if (note.status !== 'done') return <AnswerButtons note={note} />;
    if (isClosed(note)) return null;
    return (
      <Button
        kind="secondary"
        icon={RotateCcw}
        title="Not done yet"
        onPress={() => answer(note, 'acknowledged')}
      />
    );
  }

  return (
    <Page footer={canWrite && renderButtons()}>
      <Card>
        <Stack gap="gap">
          <NoteHeading note={note} />
          <NoteTie note={note} quoteLines={WHOLE_QUOTE} />
          <Text selectable>{note.text}</Text>
          <NoteProgress note={note} />
        </Stack>
      </Card>
      <NoteLinks note={note} />
      {isOwn && <NoteResponses note={note} />}
    </Page>
  );
}
