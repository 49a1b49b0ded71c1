import * as Device from 'expo-device';
import { Platform } from 'react-native';

export const device = { name: Device.modelName ?? 'Phone', platform: Platform.OS };
