import { COMPANY_ROUTES } from '../../constants/routes/company.js';
import { NOTE_ROUTES } from '../../constants/routes/reports.js';
import NoteScreen from '../../screens/notes/NoteScreen.js';
import NotesScreen from '../../screens/notes/NotesScreen.js';

export default {
  routes: [
    {
      name: NOTE_ROUTES.list,
      path: 'notes',
      title: 'Notes',
      component: NotesScreen,
      keepsTabs: true,
      parent: COMPANY_ROUTES.tab,
    },
    {
      name: NOTE_ROUTES.note,
      path: 'notes/:noteId',
      title: 'Note',
      component: NoteScreen,
      inProduction: true,
      parent: NOTE_ROUTES.list,
    },
  ],
};
