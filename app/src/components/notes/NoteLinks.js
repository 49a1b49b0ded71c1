import BookOpen from 'lucide-react-native/icons/book-open';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { BOOK_ROUTES } from '../../constants/routes/book.js';
import { RUNSHEET_ROUTES } from '../../constants/routes/runsheets.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useRow } from '../../hooks/useProduction.js';
import { Row } from '../kit/index.js';

/** Rows that lead to whatever a note is tied to, where that is still here. */
export default function NoteLinks({ note }) {
  const { open } = useNavigator();
  const card = useRow('cards', note.cardId);
  const beat = useRow('beats', card?.beatId ?? note.beatId);

  return (
    <>
      {beat && (
        <Row
          icon={ListOrdered}
          title="Open the beat"
          subtitle={beat.title}
          onPress={() => open(RUNSHEET_ROUTES.beat, { beatId: beat.id })}
        />
      )}
      {note.pageId && (
        <Row
          icon={BookOpen}
          title="Open in the Book"
          onPress={() => open(BOOK_ROUTES.tab, { pageId: note.pageId })}
        />
      )}
    </>
  );
}
