import { COMPANY_ROUTES } from '../../constants/routes/company.js';
import { PRODUCTION_ROUTES } from '../../constants/routes/productions.js';
import CreateProductionScreen from '../../screens/productions/CreateProductionScreen.js';
import InvitationScreen from '../../screens/productions/InvitationScreen.js';
import JoinProductionScreen from '../../screens/productions/JoinProductionScreen.js';
import ProductionSettingsScreen from '../../screens/productions/ProductionSettingsScreen.js';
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
    {
      name: PRODUCTION_ROUTES.invitation,
      path: 'invitation/:invitationId',
      title: 'Invitation',
      component: InvitationScreen,
    },
    {
      name: PRODUCTION_ROUTES.settings,
      path: 'settings',
      title: 'Production settings',
      component: ProductionSettingsScreen,
      inProduction: true,
      parent: COMPANY_ROUTES.tab,
    },
  ],
};
