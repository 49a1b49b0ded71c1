import { PRODUCTION_ROUTES } from '../../constants/routes/productions.js';
import CreateProductionScreen from '../../screens/productions/CreateProductionScreen.js';
import JoinProductionScreen from '../../screens/productions/JoinProductionScreen.js';
import ProductionsScreen from '../../screens/productions/ProductionsScreen.js';

export default {
  routes: [
    { name: PRODUCTION_ROUTES.list, path: '', title: 'Productions', component: ProductionsScreen },
    {
      name: PRODUCTION_ROUTES.create,
      path: 'new',
      title: 'New production',
      component: CreateProductionScreen,
    },
    {
      name: PRODUCTION_ROUTES.join,
      path: 'join/:code?',
      title: 'Join',
      component: JoinProductionScreen,
    },
  ],
};
