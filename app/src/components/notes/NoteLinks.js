import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { BOOK_ROUTES } from '../../constants/routes/book.js';
import { REPORT_ROUTES } from '../../constants/routes/reports.js';
import { RUNSHEET_ROUTES } from '../../constants/routes/runsheets.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useRow } from '../../hooks/useProduction.js';
import { Row } from '../kit/index.js';

/** Rows that lead to whatever a note is tied to, where that is still here. */
export default function NoteLinks({ note }) {
  const { open } = useNavigator();
  const card = useRow('cards', note.cardId);
  const beat = useRow('beats', card?.beatId ?? note.beatId);
  const report = useRow('reports', note.reportId);
  const page = useRow('pages', note.pageId);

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
      {page && (
        <Row
          icon={BookOpen}
          title="Open in the Book"
          subtitle={page.scene}
          onPress={() => open(BOOK_ROUTES.tab, { pageId: page.id })}
        />
      )}
      {report && (
        <Row
          icon={ClipboardList}
          title="Open the report"
          subtitle={report.title}
          onPress={() => open(REPORT_ROUTES.report, { reportId: report.id })}
        />
      )}
    </>
  );
}
