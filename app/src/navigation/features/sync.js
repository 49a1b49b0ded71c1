import SyncBar from '../../components/sync/SyncBar.js';
import { RUNSHEET_ROUTES } from '../../constants/routes/runsheets.js';
import { SYNC_ROUTES } from '../../constants/routes/sync.js';
import HistoryScreen from '../../screens/sync/HistoryScreen.js';
import UnsentEditsScreen from '../../screens/sync/UnsentEditsScreen.js';

const inProduction = { inProduction: true, parent: RUNSHEET_ROUTES.tab };

export default {
  routes: [
    {
      name: SYNC_ROUTES.unsent,
      path: 'edits',
      title: 'Your edits',
      component: UnsentEditsScreen,
      ...inProduction,
    },
    {
      name: SYNC_ROUTES.history,
      path: 'history/:rowId',
      title: 'History',
      component: HistoryScreen,
      ...inProduction,
    },
  ],
  aboveTabs: [SyncBar],
};
