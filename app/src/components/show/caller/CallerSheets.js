import { shortened } from '@wingcall/rules/cues/cueSheet.js';
import { HOLD_REASON, MARK_TEXT } from '@wingcall/rules/show/calls.js';
import Flag from 'lucide-react-native/icons/flag';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { Picker } from '../../kit/index.js';
import ShowMenu from '../ShowMenu.js';
import WordsSheet from '../WordsSheet.js';
import FollowersSheet from './FollowersSheet.js';
import JumpSheet from './JumpSheet.js';

const USUAL_REASONS = ['Technical', 'Front of house', 'Medical', 'Notes', 'Break'].map((label) => ({
  label,
  value: label,
}));

/** The caller's menu and the sheets that only a caller has. */
export default function CallerSheets({ live, calls, sheet, setSheet }) {
  const { show, outline } = live;
  const onClose = () => setSheet(null);
  const giveReason = (reason) => show.hold && calls.hold(reason);

  function handleUsualReason(reason) {
    giveReason(reason);
    onClose();
  }

  if (sheet.name === 'jump')
    return <JumpSheet live={live} beatId={sheet.beatId} onJump={calls.jump} onClose={onClose} />;
  if (sheet.name === 'followers') return <FollowersSheet onClose={onClose} />;
  if (sheet.name === 'mark') {
    return (
      <WordsSheet
        title="Mark"
        label="What happened"
        submitTitle="Save"
        schema={MARK_TEXT}
        onSubmit={(text) => calls.mark(text, sheet.markedAt)}
        onClose={onClose}
      />
    );
  }
  if (sheet.name === 'reason') {
    return (
      <WordsSheet
        title="Why are we holding?"
        label="Another reason"
        submitTitle="Save"
        schema={HOLD_REASON}
        onSubmit={giveReason}
        onClose={onClose}
      >
        <Picker
          label="Reason"
          options={USUAL_REASONS}
          value={show.hold?.reason}
          onChange={handleUsualReason}
        />
      </WordsSheet>
    );
  }

  const pickUp =
    show.pickUp?.beatId !== show.currentBeatId && outline.stepByBeatId.get(show.pickUp?.beatId);
  const lastMark = live.calls.findLast(({ type }) => type === 'mark');
  const items = [
    { label: 'Look ahead or jump', icon: Search, onPress: () => setSheet({ name: 'jump' }) },
    pickUp && {
      label: `Again from ${shortened(pickUp.beat.title, 30)}`,
      icon: Repeat,
      onPress: () => setSheet({ name: 'jump', beatId: pickUp.beat.id }),
    },
    lastMark?.text === '' && {
      label: 'Add words to the last mark',
      icon: Flag,
      onPress: () => setSheet({ name: 'mark', markedAt: lastMark.markedAt }),
    },
    { label: 'Who is following', icon: Users, onPress: () => setSheet({ name: 'followers' }) },
  ];
  return <ShowMenu live={live} sheet={sheet} setSheet={setSheet} items={items} onEnd={calls.end} />;
}
