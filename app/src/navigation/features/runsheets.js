import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { RUNSHEET_ROUTES } from '../../constants/routes/runsheets.js';
import ImportCuesScreen from '../../screens/cueSheets/ImportCuesScreen.js';
import BeatScreen from '../../screens/runsheets/BeatScreen.js';
import RunsheetScreen from '../../screens/runsheets/RunsheetScreen.js';
import RunsheetsScreen from '../../screens/runsheets/RunsheetsScreen.js';

const { tab, runsheet, beat } = RUNSHEET_ROUTES;

export default {
  routes: [
    {
      name: tab,
      path: 'show',
      component: RunsheetsScreen,
      tab: { label: 'Show', icon: ListOrdered },
    },
    {
      name: runsheet,
      path: 'show/:runsheetId',
      title: 'Runsheet',
      component: RunsheetScreen,
      keepsTabs: true,
      parent: tab,
    },
    {
      name: beat,
      path: 'beats/:beatId',
      title: 'Beat',
      component: BeatScreen,
      inProduction: true,
      parent: tab,
    },
    {
      name: RUNSHEET_ROUTES.import,
      path: 'import-cues/:runsheetId',
      title: 'Import cues',
      component: ImportCuesScreen,
      inProduction: true,
      parent: tab,
    },
  ],
};
