import { NOTE_STATUS_NAMES } from '@wingcall/rules/notes/responses.js';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { Chip } from '../kit/index.js';

const LOOKS = {
  open: { icon: CircleDot, tone: 'warning' },
  acknowledged: { icon: Check, tone: 'sound' },
  done: { icon: CheckCheck, tone: 'live' },
};

/** Open, acknowledged or done. */
export default function NoteStatusChip({ status }) {
  return <Chip title={NOTE_STATUS_NAMES[status]} {...LOOKS[status]} />;
}
