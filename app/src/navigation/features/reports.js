import { COMPANY_ROUTES } from '../../constants/routes/company.js';
import { NOTE_ROUTES, REPORT_ROUTES } from '../../constants/routes/reports.js';
import NoteScreen from '../../screens/notes/NoteScreen.js';
import NotesScreen from '../../screens/notes/NotesScreen.js';
import EditReportScreen from '../../screens/reports/EditReportScreen.js';
import ReportScreen from '../../screens/reports/ReportScreen.js';
import ReportsScreen from '../../screens/reports/ReportsScreen.js';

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
    {
      name: REPORT_ROUTES.list,
      path: 'reports',
      title: 'Reports',
      component: ReportsScreen,
      keepsTabs: true,
      parent: COMPANY_ROUTES.tab,
    },
    {
      name: REPORT_ROUTES.report,
      path: 'reports/:reportId',
      title: 'Report',
      component: ReportScreen,
      inProduction: true,
      parent: REPORT_ROUTES.list,
    },
    {
      name: REPORT_ROUTES.edit,
      path: 'reports/:reportId/edit',
      title: 'Edit report',
      component: EditReportScreen,
      inProduction: true,
      parent: REPORT_ROUTES.list,
    },
  ],
};
