import Radio from 'lucide-react-native/icons/radio';
import RadioOff from 'lucide-react-native/icons/radio-off';
import { useKnowsLivePlace } from '../../hooks/show/useLivePlace.js';
import { Chip } from '../kit/index.js';

/** Marks the beat that a live show is on, and admits it when the show may have moved on unheard. */
export default function LivePlaceChip({ beatId }) {
  return useKnowsLivePlace(beatId) ? (
    <Chip icon={Radio} tone="live" title="Now" />
  ) : (
    <Chip icon={RadioOff} tone="warning" title="Last known" />
  );
}
