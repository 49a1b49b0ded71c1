import { stepsOf } from '@wingcall/rules/show/place.js';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipBack from 'lucide-react-native/icons/skip-back';
import { useFeedback } from '../../../hooks/useStore.js';
import { Stack } from '../../kit/index.js';
import DeskButton from '../DeskButton.js';

/** The row above Next. Each button acts on one tap; words can follow. */
export default function CallerControls({
  live: { show, session, outline, place },
  calls,
  setSheet,
}) {
  const { say } = useFeedback();
  const isStanding = stepsOf(outline, show.standby?.beatIds).length > 0;
  const canGoAgain = show.pickUp && show.pickUp.beatId !== show.currentBeatId;

  function handleMark() {
    const markedAt = calls.mark()?.markedAt;
    if (!markedAt) return;
    say('Moment marked', {
      action: { label: 'Add words', run: () => setSheet({ name: 'mark', markedAt }) },
    });
  }

  return (
    <Stack row>
      <DeskButton
        icon={SkipBack}
        title="Back"
        disabled={!show.currentBeatId}
        onPress={calls.back}
      />
      {isStanding ? (
        <DeskButton
          icon={BellOff}
          tone="danger"
          title="Cancel"
          label="Cancel standby"
          onPress={() => calls.standby([])}
        />
      ) : (
        <DeskButton
          icon={BellRing}
          title="Standby"
          disabled={!place.next}
          onPress={() => calls.standby([place.next])}
        />
      )}
      {show.hold ? (
        <DeskButton icon={Play} tone="warning" title="Resume" onPress={calls.resume} />
      ) : (
        <DeskButton icon={Pause} title="Hold" onPress={calls.hold} />
      )}
      <DeskButton icon={Flag} title="Mark" onPress={handleMark} />
      {session.kind === 'rehearsal' && (
        <DeskButton
          icon={Repeat}
          title="Again"
          disabled={!canGoAgain}
          onPress={() => calls.jump(show.pickUp.beatId)}
        />
      )}
    </Stack>
  );
}
