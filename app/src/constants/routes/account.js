export const ACCOUNT_ROUTES = {
  account: 'Account',
  devices: 'Devices',
  notifications: 'NotificationSettings',
  deletion: 'DeleteData',
  approve: 'ApproveSignIn',
};
