import { mayHandOver } from '@wingcall/rules/show/calls.js';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Hand from 'lucide-react-native/icons/hand';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Square from 'lucide-react-native/icons/square';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import SunDim from 'lucide-react-native/icons/sun-dim';
import { useCallControl } from '../../hooks/show/useCallControl.js';
import { useStartAnother } from '../../hooks/show/useStartAnother.js';
import { useAbilities, useViewer } from '../../hooks/useProduction.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import { Menu } from '../kit/index.js';
import NoteSheet from '../notes/NoteSheet.js';
import CompanyCallSheet from './CompanyCallSheet.js';
import FixSheet from './FixSheet.js';
import HandoverSheet from './HandoverSheet.js';
import LightSheet from './LightSheet.js';

/** The menu that caller and followers share, after their own `items`, and the sheets it leads to. */
export default function ShowMenu({ live, sheet, setSheet, items, onEnd }) {
  const { session, show, place, isCalling, isCurrent } = live;
  const viewer = useViewer();
  const { canEdit, canWrite } = useAbilities();
  const startAnother = useStartAnother(session);
  const control = useCallControl(live);
  const onClose = () => setSheet(null);

  if (sheet.name === 'light') return <LightSheet onClose={onClose} />;
  if (sheet.name === 'note') return <NoteSheet beatId={sheet.beatId} onClose={onClose} />;
  if (sheet.name === 'fix') return <FixSheet live={live} onClose={onClose} />;
  if (sheet.name === 'company') return <CompanyCallSheet onClose={onClose} />;
  if (sheet.name === 'handover')
    return <HandoverSheet show={show} onChoose={control.handTo} onClose={onClose} />;
  if (sheet.name !== 'menu') return null;

  const opens = (name) => () => setSheet({ name, beatId: place.step?.beat.id });
  const online = { disabled: !isCurrent, hint: !isCurrent && NEEDS_CONNECTION };
  const mayTake = canEdit && !isCalling && control.mayTake();
  const shared = [
    canEdit && { label: 'Call the company', icon: Megaphone, ...online, onPress: opens('company') },
    canEdit && { label: 'Fix a cue or add a beat', icon: Pencil, onPress: opens('fix') },
    canWrite && { label: 'Write a note', icon: StickyNote, onPress: opens('note') },
    { label: 'Dimmer and colours', icon: SunDim, onPress: opens('light') },
    mayTake && {
      label: 'Take the call on this device',
      icon: Hand,
      ...online,
      onPress: control.take,
    },
    !isCalling && startAnother,
    canEdit &&
      mayHandOver(viewer, show) && {
        label: 'Hand over the call',
        icon: ArrowRightLeft,
        ...online,
        onPress: opens('handover'),
      },
    (isCalling || mayTake) && {
      label: 'End the show',
      icon: Square,
      isDestructive: true,
      ...(mayTake && online),
      onPress: () => control.end(onEnd),
    },
  ];
  return <Menu title="Show options" items={[...items, ...shared]} onClose={onClose} />;
}
