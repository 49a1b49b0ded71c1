import { shownCards } from '@wingcall/rules/show/place.js';
import { SHOW_TIMING } from '@wingcall/rules/show/timing.js';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useCallControl } from '../../../hooks/show/useCallControl.js';
import { useCalls } from '../../../hooks/show/useCalls.js';
import { useDeskText } from '../../../hooks/show/useDeskText.js';
import { useHasJustMoved } from '../../../hooks/show/useHasJustMoved.js';
import { useHasLasted } from '../../../hooks/show/useHasLasted.js';
import { useIsWithin } from '../../../hooks/show/useIsWithin.js';
import { useIsOffline, useStore } from '../../../hooks/useStore.js';
import { MOST_LARGE_NUMBERS } from '../../../utils/show/fitCues.js';
import { countOf } from '../../../utils/wording.js';
import { Button } from '../../kit/index.js';
import BeatTitle from '../BeatTitle.js';
import DeskFrame from '../DeskFrame.js';
import DeskNotice from '../DeskNotice.js';
import IntervalClock from '../IntervalClock.js';
import NextBeat from '../NextBeat.js';
import Pane from '../Pane.js';
import RestoreTo, { wasRepositioned } from '../RestoreTo.js';
import StatusStrip from '../StatusStrip.js';
import CallerControls from './CallerControls.js';
import CallerSheets from './CallerSheets.js';
import DeskCompanyCalls from './DeskCompanyCalls.js';
import FittedCues from './FittedCues.js';
import NextButton from './NextButton.js';
import StandbyBoard from './StandbyBoard.js';

/** The calling desk. Nothing on it waits for the network. */
export default function CallerDesk({ live }) {
  const { show, outline, place, unsent } = live;
  const calls = useCalls(live);
  const control = useCallControl(live);
  const { isSmall } = useDeskText();
  const isOffline = useIsOffline();
  const followerCount = useStore('seat', ({ following }) => Object.keys(following).length);
  const [sheet, setSheet] = useState(null);
  const oldestUnsentAt = Date.parse(unsent[0]?.at);
  const isOverdue = !useIsWithin(oldestUnsentAt, SHOW_TIMING.goFreshMs) && unsent.length > 0;
  const isUnheard = isOffline || isOverdue;
  const hasToast = useStore('feedback', ({ toast }) => Boolean(toast));
  const isArmed = useHasLasted(true, SHOW_TIMING.armingMs);
  const hasJustMoved = useHasJustMoved();
  // Next rides on the keyboard, so it can arrive under a thumb that was aiming at a key or a field.
  const handleNext = () => hasJustMoved() || calls.next();
  const nextButton = <NextButton place={place} isArmed={isArmed} onPress={handleNext} />;

  const lookAt = (beat) => setSheet({ name: 'jump', beatId: beat.id });

  function handlePressBeat(beat) {
    if (beat.id !== place.next?.beat.id) lookAt(beat);
    else if (isArmed) calls.next();
  }

  const strip = (
    <StatusStrip
      isCalling
      hold={show.hold}
      holdAction={{ label: 'Reason', run: () => setSheet({ name: 'reason' }) }}
    >
      {isUnheard && (
        <DeskNotice
          icon={WifiOff}
          title={isOffline ? 'You are offline' : 'Calls are not getting through'}
          message={`Nobody follows. ${unsent.length > 0 ? `${countOf(unsent.length, 'call')} kept to send.` : 'Keep calling.'}`}
        />
      )}
    </StatusStrip>
  );
  const isInterval = place.step?.beat.isInterval;
  const aids = [
    isInterval && <IntervalClock key="clock" show={show} beat={place.step.beat} />,
    place.step && wasRepositioned(show) && <RestoreTo key="restore" live={live} />,
    (!show.currentBeatId || isInterval) && <DeskCompanyCalls key="calls" />,
  ].filter(Boolean);
  const noticeCount = [isUnheard, show.hold, hasToast, ...aids].filter(Boolean).length;
  const hasManyNext = place.next && shownCards(place.next).length > MOST_LARGE_NUMBERS;
  const isCrowded = isSmall && hasManyNext && (Boolean(show.standby) || noticeCount > 0);
  const now = (
    <>
      <BeatTitle outline={outline} place={place} label="Now" isCrowded={isCrowded} />
      {aids.length > 0 && (
        <Pane kind="later" topic={show.currentBeatId}>
          {aids}
        </Pane>
      )}
      <FittedCues step={place.step} isCrowded={isCrowded} onOpen={() => lookAt(place.step.beat)} />
    </>
  );
  const next = (
    <Pane topic={show.currentBeatId}>
      <NextBeat
        outline={outline}
        step={place.next}
        noticeCount={noticeCount}
        hasLamps={Boolean(show.standby)}
        onOpen={() => lookAt(place.next.beat)}
      />
      {!place.next && !place.isUnknown && (
        <Button kind="danger" title="End the show" onPress={() => control.end(calls.end)} />
      )}
    </Pane>
  );
  const controls = (
    <>
      <StandbyBoard live={live} onStandby={calls.standby} />
      <CallerControls live={live} calls={calls} setSheet={setSheet} />
      {nextButton}
    </>
  );

  return (
    <DeskFrame
      {...{ live, strip, now, next, controls }}
      docked={nextButton}
      detail={live.isCurrent && `${followerCount} following`}
      onMenu={() => setSheet({ name: 'menu' })}
      onPressBeat={handlePressBeat}
    >
      {sheet && <CallerSheets live={live} calls={calls} sheet={sheet} setSheet={setSheet} />}
    </DeskFrame>
  );
}
