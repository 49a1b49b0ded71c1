import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import { calledCards } from '@wingcall/rules/show/place.js';
import { SHOW_TIMING } from '@wingcall/rules/show/timing.js';
import BellOff from 'lucide-react-native/icons/bell-off';
import Play from 'lucide-react-native/icons/play';
import { useEffect } from 'react';
import { useIsWithin } from '../../../hooks/show/useIsWithin.js';
import { useDepartments } from '../../../hooks/useProduction.js';
import { useServices } from '../../../hooks/useStore.js';
import { Banner } from '../../kit/index.js';
import Alarm from '../Alarm.js';
import StandbyCard from './StandbyCard.js';

const OUTCOMES = {
  passed: { title: 'Passed', message: 'The show is past this cue. No GO reached this screen.' },
  cancelled: { title: 'Cancelled', message: 'Stand down. This is not a GO.' },
};

/** A follower's cue light: standby, and then always a word for how it ended. */
export default function CueLight({ live, own, hearsCaller }) {
  const { go, place } = live;
  const { haptics } = useServices();
  const departments = useDepartments();
  const labelsOn = (steps) =>
    steps
      .flatMap((step) => calledCards(step, own))
      .map((card) => cueLabel(card, departments))
      .join(', ');
  const standby = live.standbyFor(own);
  const outcome = OUTCOMES[standby?.status];
  const isGo =
    useIsWithin(go?.at, SHOW_TIMING.goShownMs) &&
    place.step &&
    calledCards(place.step, own).length > 0;
  // Green beside a fresh standby could be read as that cue's GO.
  const isStoodBySince = standby?.status === 'standing' && live.show.standby.at > live.show.movedAt;
  const goAt = isGo && !isStoodBySince ? go.at : null;

  useEffect(() => {
    if (goAt) haptics.thump();
  }, [haptics, goAt]);

  return (
    <>
      {goAt && (
        <Alarm icon={Play} tone="go" variant="display" title={`GO ${labelsOn([place.step])}`} />
      )}
      {outcome && (
        <Banner
          icon={BellOff}
          title={`${outcome.title} · ${labelsOn(standby.steps)}`}
          message={outcome.message}
        />
      )}
      {standby?.status === 'standing' && (
        <StandbyCard live={live} steps={standby.steps} own={own} hearsCaller={hearsCaller} />
      )}
    </>
  );
}
