import DetailScreen from '../../components/company/DetailScreen.js';
import NoteDetail from '../../components/notes/NoteDetail.js';

/** One note, on a phone or from a notification. */
export default function NoteScreen({ route }) {
  return (
    <DetailScreen kind="notes" id={route.params.noteId} noun="note">
      {(note, goBack) => <NoteDetail note={note} onDeleted={goBack} />}
    </DetailScreen>
  );
}
