import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import BellOff from 'lucide-react-native/icons/bell-off';
import Play from 'lucide-react-native/icons/play';
import { useDepartments } from '../../../hooks/useProduction.js';
import Alarm from '../Alarm.js';
import DeskNotice from '../DeskNotice.js';
import StandbyCard from './StandbyCard.js';

/** Draws `useCueLight`: a standby, and then always a word for how it ended. */
export default function CueLight({ light, ...standbyProps }) {
  const { standing, going, gone, passed, cancelled } = light;
  const departments = useDepartments();
  const labels = (cards) => cards.map((card) => cueLabel(card, departments)).join(', ');

  return (
    <>
      {passed.length > 0 && (
        <DeskNotice
          icon={BellOff}
          title={`Passed · ${labels(passed)}`}
          message="No GO reached this screen in time."
        />
      )}
      {cancelled.length > 0 && (
        <DeskNotice
          icon={BellOff}
          title={`Cancelled · ${labels(cancelled)}`}
          message="Stand down. This is not a GO."
        />
      )}
      {going.length > 0 && (
        <Alarm isGo icon={Play} title={`GO ${labels(going)}`}>
          {gone.length > 0 && `Straight after ${labels(gone)}`}
        </Alarm>
      )}
      {standing.length > 0 && (
        <StandbyCard
          cards={standing}
          isUnderNotice={passed.length + cancelled.length + going.length > 0}
          {...standbyProps}
        />
      )}
    </>
  );
}
