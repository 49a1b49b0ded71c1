import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';

export const DEVICE_ICONS = { ios: Smartphone, android: Smartphone, web: Monitor };
