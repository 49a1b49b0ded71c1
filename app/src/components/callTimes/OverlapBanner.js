import { callHours } from '@wingcall/rules/company/callWording.js';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useOverlaps } from '../../hooks/callTimes/useCalls.js';
import { useProduction, useViewer } from '../../hooks/useProduction.js';
import { memberName } from '../../utils/wording.js';
import { Banner } from '../kit/index.js';

const MOST_NAMED = 3;

/** Says who this call needs in two places at once, if anyone. */
export default function OverlapBanner({ call }) {
  const { timeZone } = useProduction();
  const viewer = useViewer();
  const overlaps = useOverlaps(call);
  if (overlaps.length === 0) return null;

  const nameOf = (member) => (member.userId === viewer.userId ? 'you' : memberName(member));
  const lineOf = ({ other, people }) => {
    const who =
      people.length > MOST_NAMED ? `${people.length} people` : people.map(nameOf).join(', ');
    return `${other.title}, ${callHours(other, timeZone)}, also needs ${who}.`;
  };
  return (
    <Banner
      icon={TriangleAlert}
      title={`Overlaps ${overlaps.length > 1 ? `${overlaps.length} other calls` : 'another call'}`}
      message={overlaps.slice(0, MOST_NAMED).map(lineOf).join('\n')}
    />
  );
}
