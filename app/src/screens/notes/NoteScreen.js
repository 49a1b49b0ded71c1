import { Header, Screen } from '../../components/kit/index.js';
import NoteDetail from '../../components/notes/NoteDetail.js';
import MissingScreen from '../../components/shell/MissingScreen.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useProduction, useRow } from '../../hooks/useProduction.js';

/** One note, on a phone or from a notification. */
export default function NoteScreen({ route }) {
  const navigator = useNavigator();
  const production = useProduction();
  const note = useRow('notes', route.params.noteId);

  if (!note) return <MissingScreen noun="note" />;
  return (
    <Screen>
      <Header title="Note" subtitle={production.name} onBack={navigator.back} />
      <NoteDetail key={note.id} note={note} onDeleted={navigator.back} />
    </Screen>
  );
}
