import { fold } from '../runsheets/search.js';
import { isTimeZone, zoneName } from '../zones.js';

// Hermes cannot list its zones, so phones offer these, and any other that is typed in full.
const WELL_KNOWN = {
  Africa: 'Accra Cairo Casablanca Johannesburg Lagos Nairobi',
  America:
    'Anchorage Argentina/Buenos_Aires Bogota Chicago Denver Halifax Lima Los_Angeles Mexico_City New_York Phoenix Santiago Sao_Paulo St_Johns Toronto Vancouver',
  Asia: 'Bangkok Dhaka Dubai Hong_Kong Jakarta Jerusalem Karachi Kolkata Manila Riyadh Seoul Shanghai Singapore Taipei Tehran Tokyo',
  Atlantic: 'Reykjavik',
  Australia: 'Adelaide Brisbane Darwin Melbourne Perth Sydney',
  Europe:
    'Amsterdam Athens Berlin Brussels Budapest Copenhagen Dublin Helsinki Istanbul Kyiv Lisbon London Madrid Moscow Oslo Paris Prague Rome Stockholm Vienna Warsaw Zurich',
  Pacific: 'Auckland Honolulu',
};

const knownZones = () => [
  ...Object.entries(WELL_KNOWN).flatMap(([region, places]) =>
    places.split(' ').map((place) => `${region}/${place}`)
  ),
  ...(Intl.supportedValuesOf?.('timeZone') ?? []),
  'UTC',
];

const byName = (a, b) => (zoneName(a) < zoneName(b) ? -1 : 1);

/** The zones whose names hold what was typed, with the `favourites` first. */
export function searchZones(query, favourites) {
  const typed = query.trim().replaceAll(' ', '_');
  const zones = [...new Set([...favourites, ...knownZones().sort(byName)])];
  const found = zones.filter((zone) => fold(zone).includes(fold(typed)));
  return found.length === 0 && typed.includes('/') && isTimeZone(typed) ? [typed] : found;
}
