import { ACCOUNT_ROUTES } from '../../constants/routes/account.js';
import AccountScreen from '../../screens/account/AccountScreen.js';

export default {
  routes: [
    { name: ACCOUNT_ROUTES.account, path: 'account', title: 'Account', component: AccountScreen },
  ],
};
