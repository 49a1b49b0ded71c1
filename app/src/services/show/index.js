import { pedal } from './PedalService';
import { screenLight } from './ScreenLightService.js';

export const createShowServices = () => ({ pedal, screenLight });
