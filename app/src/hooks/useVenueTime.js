import { formatInZone, timeInZone, zoneNameIfForeign } from '@wingcall/rules/zones.js';
import { useProduction } from './useProduction.js';

/** Instants as the production's clocks show them. `dayAndTime` names the zone if it is not ours. */
export function useVenueTime() {
  const { timeZone } = useProduction();
  return {
    time: (instant) => timeInZone(instant, timeZone),
    exactTime: (instant) => formatInZone(instant, timeZone, 'HH:mm:ss'),
    dayAndTime: (instant) =>
      `${formatInZone(instant, timeZone, 'ddd D MMM, HH:mm')} ${zoneNameIfForeign(instant, timeZone)}`.trim(),
  };
}
