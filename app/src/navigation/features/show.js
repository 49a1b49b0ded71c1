import CompanyCallOverlay from '../../components/show/CompanyCallOverlay.js';
import LiveShowBar from '../../components/show/LiveShowBar.js';
import { RUNSHEET_ROUTES } from '../../constants/routes/runsheets.js';
import { SHOW_ROUTES } from '../../constants/routes/show.js';
import PerformanceScreen from '../../screens/show/PerformanceScreen.js';
import RunScreen from '../../screens/show/RunScreen.js';
import RunsScreen from '../../screens/show/RunsScreen.js';

const inShowTab = { inProduction: true, parent: RUNSHEET_ROUTES.tab };
// A stray swipe must not take the caller out of the show.
const options = { gestureEnabled: false, animation: 'none' };

export default {
  routes: [
    {
      name: SHOW_ROUTES.performance,
      path: 'live/:sessionId',
      title: 'Performance',
      component: PerformanceScreen,
      options,
      isUnique: true,
      ...inShowTab,
    },
    {
      name: SHOW_ROUTES.runs,
      path: 'runs',
      title: 'Past runs',
      component: RunsScreen,
      ...inShowTab,
    },
    {
      name: SHOW_ROUTES.run,
      path: 'runs/:sessionId',
      title: 'Run',
      component: RunScreen,
      ...inShowTab,
    },
  ],
  aboveTabs: [LiveShowBar],
  overlays: [CompanyCallOverlay],
};
