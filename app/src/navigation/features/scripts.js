import { BOOK_ROUTES } from '../../constants/routes/book.js';
import { SCRIPT_ROUTES } from '../../constants/routes/scripts.js';
import EditSceneScreen from '../../screens/scripts/EditSceneScreen.js';
import ImportScriptScreen from '../../screens/scripts/ImportScriptScreen.js';
import ScenesScreen from '../../screens/scripts/ScenesScreen.js';

export default {
  routes: [
    {
      name: SCRIPT_ROUTES.import,
      path: 'script/import',
      title: 'Import a script',
      component: ImportScriptScreen,
    },
    { name: SCRIPT_ROUTES.scenes, path: 'script/scenes', title: 'Scenes', component: ScenesScreen },
    { name: SCRIPT_ROUTES.scene, path: 'script/scene', title: 'Scene', component: EditSceneScreen },
  ].map((route) => ({ ...route, inProduction: true, parent: BOOK_ROUTES.tab })),
};
