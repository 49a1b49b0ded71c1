import { zoneNameIfForeign } from '@wingcall/rules/zones.js';
import { useProduction } from '../../hooks/useProduction.js';
import { SectionLabel } from '../kit/index.js';

/** The heading over timings, which names the venue's zone on a device that is in another. */
export default function TimingsLabel({ report }) {
  const { timeZone } = useProduction();
  return <SectionLabel title="Timings" detail={zoneNameIfForeign(report.createdAt, timeZone)} />;
}
