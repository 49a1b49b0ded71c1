import { zoneNameIfForeign } from '@wingcall/rules/zones.js';
import { useProduction } from '../../hooks/useProduction.js';
import { SectionLabel } from '../kit/index.js';

/** The heading over timings, which says whose clocks they are on a device in another zone. */
export default function TimingsLabel({ report }) {
  const { timeZone } = useProduction();
  // The zone goes unnamed: on tour, the production's may have changed since the report was written.
  const isForeign = zoneNameIfForeign(report.createdAt, timeZone);
  return <SectionLabel title="Timings" detail={isForeign && 'The venue’s time'} />;
}
