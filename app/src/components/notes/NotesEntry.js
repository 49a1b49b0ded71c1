import StickyNote from 'lucide-react-native/icons/sticky-note';
import { NOTE_ROUTES } from '../../constants/routes/reports.js';
import { useWaitingNotes } from '../../hooks/notes/useWaitingNotes.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { Badge, Row } from '../kit/index.js';

/** The Company tab's row for notes. */
export default function NotesEntry() {
  const navigator = useNavigator();
  const waiting = useWaitingNotes();
  return (
    <Row
      icon={StickyNote}
      tone="blocking"
      title="Notes"
      subtitle={waiting ? `${waiting} open for you` : 'Nothing new for you'}
      trailing={<Badge count={waiting} />}
      onPress={() => navigator.open(NOTE_ROUTES.list)}
    />
  );
}
