import Constants from 'expo-constants';
import { createNotificationService } from './NotificationService';
import { screenLock } from './ScreenLockService';

export const createAccountServices = () => ({
  appVersion: Constants.expoConfig?.version,
  notifications: createNotificationService(),
  screenLock,
});
