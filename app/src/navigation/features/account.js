import ApprovalWatcher from '../../components/account/ApprovalWatcher.js';
import PermissionStrip from '../../components/account/PermissionStrip.js';
import TapOpener from '../../components/account/TapOpener.js';
import { ACCOUNT_ROUTES } from '../../constants/routes/account.js';
import AccountScreen from '../../screens/account/AccountScreen.js';
import ApproveSignInScreen from '../../screens/account/ApproveSignInScreen.js';
import DeleteDataScreen from '../../screens/account/DeleteDataScreen.js';
import DevicesScreen from '../../screens/account/DevicesScreen.js';
import NotificationsScreen from '../../screens/account/NotificationsScreen.js';

export default {
  routes: [
    { name: ACCOUNT_ROUTES.account, path: 'account', title: 'Account', component: AccountScreen },
    {
      name: ACCOUNT_ROUTES.devices,
      path: 'account/devices',
      title: 'Devices',
      component: DevicesScreen,
    },
    {
      name: ACCOUNT_ROUTES.notifications,
      path: 'account/notifications',
      title: 'Notifications',
      component: NotificationsScreen,
    },
    {
      name: ACCOUNT_ROUTES.deletion,
      path: 'account/delete',
      title: 'Delete my data',
      component: DeleteDataScreen,
    },
    {
      name: ACCOUNT_ROUTES.approve,
      path: 'approve/:approvalId',
      title: 'Approve sign-in',
      component: ApproveSignInScreen,
    },
  ],
  aboveTabs: [PermissionStrip],
  overlays: [ApprovalWatcher, TapOpener],
};
