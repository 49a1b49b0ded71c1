import { departmentName } from '@wingcall/rules/departments.js';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState } from 'react';
import { useCueLight } from '../../../hooks/show/useCueLight.js';
import { useDeskText } from '../../../hooks/show/useDeskText.js';
import { useOwnPlace } from '../../../hooks/show/useOwnPlace.js';
import { useDepartments } from '../../../hooks/useProduction.js';
import { departmentOptions } from '../../../utils/options.js';
import { Picker, Sheet, Stack } from '../../kit/index.js';
import AfterPaint from '../AfterPaint.js';
import DeskButton from '../DeskButton.js';
import DeskFrame from '../DeskFrame.js';
import DeskNotice from '../DeskNotice.js';
import NextBeat from '../NextBeat.js';
import Pane from '../Pane.js';
import RestoreTo from '../RestoreTo.js';
import ShowMenu from '../ShowMenu.js';
import StatusStrip from '../StatusStrip.js';
import BeforeTheShow from './BeforeTheShow.js';
import CueLight from './CueLight.js';
import FollowedBeat from './FollowedBeat.js';
import LinkNotices from './LinkNotices.js';
import OwnNextCues from './OwnNextCues.js';

function labelOf({ isAway }, hearsCaller) {
  if (isAway) return hearsCaller ? 'Looking' : 'By hand';
  return hearsCaller ? 'Now' : 'Last known';
}

/** Following the caller, with the chosen `departments` to the fore. */
export default function FollowerDesk({ live, departments, setDepartments }) {
  const { show, outline, place, hearsCaller } = live;
  const allDepartments = useDepartments();
  const view = useOwnPlace(live);
  const light = useCueLight(live, departments);
  const isStoodBy = light.standing.length > 0;
  const { isBrief } = useDeskText();
  const [sheet, setSheet] = useState(null);
  // Someone whose departments have no cues, such as an actor, sees every cue alike.
  const own = useMemo(
    () =>
      departments.filter((key) =>
        outline.steps.some(({ cards }) => cards.some((card) => card.department === key))
      ),
    [departments, outline]
  );
  const isLit = Object.values(light).some((cards) => cards.length > 0);
  const chooseDepartments = () => setSheet({ name: 'departments' });

  const strip = (
    <StatusStrip hold={show.hold}>
      <LinkNotices live={live} />
      {view.isAway && hearsCaller && (
        <DeskNotice
          icon={Eye}
          tone="title"
          title={view.shown.index > place.index ? 'Looking ahead' : 'Looking back'}
          message={place.step && `The show is on “${place.step.beat.title}”.`}
        />
      )}
    </StatusStrip>
  );
  const now = (
    <FollowedBeat
      live={live}
      place={view.shown}
      label={labelOf(view, hearsCaller)}
      own={own}
      isStoodBy={isStoodBy}
    >
      {!view.isAway && <RestoreTo live={live} own={own} />}
      {!view.isAway && !show.currentBeatId && <BeforeTheShow show={show} />}
    </FollowedBeat>
  );
  const next = !(isBrief && isStoodBy) && (
    <Pane kind="later" topic={view.shown.index}>
      {own.length > 0 ? (
        <AfterPaint>
          <OwnNextCues outline={outline} place={view.shown} own={own} />
        </AfterPaint>
      ) : (
        <NextBeat outline={outline} step={view.shown.next} />
      )}
    </Pane>
  );
  const controls = (
    <>
      <CueLight live={live} light={light} />
      <AfterPaint>
        <Stack row>
          <DeskButton
            icon={ChevronLeft}
            title={hearsCaller ? 'Look back' : 'Step back'}
            disabled={!view.stepBack}
            onPress={view.stepBack}
          />
          {view.isAway ? (
            <DeskButton
              icon={LocateFixed}
              tone="title"
              title="Back to caller"
              onPress={view.rejoin}
            />
          ) : (
            <DeskButton icon={Layers} title="Departments" onPress={chooseDepartments} />
          )}
          <DeskButton
            icon={ChevronRight}
            title={hearsCaller ? 'Look ahead' : 'Step on'}
            disabled={!view.stepOn}
            onPress={view.stepOn}
          />
        </Stack>
      </AfterPaint>
    </>
  );

  return (
    <DeskFrame
      {...{ live, strip, now, next, controls }}
      docked={isLit && <CueLight isDocked live={live} light={light} />}
      detail={
        own.map((key) => departmentName(allDepartments, key)).join(', ') || 'Following the caller'
      }
      onMenu={() => setSheet({ name: 'menu' })}
    >
      {sheet && <ShowMenu live={live} sheet={sheet} setSheet={setSheet} items={[]} />}
      {sheet?.name === 'departments' && (
        <Sheet
          title="Follow departments"
          subtitle="Their cues are shown large, with standbys and GO."
          onClose={() => setSheet(null)}
        >
          <Picker
            multiple
            label="Departments"
            options={departmentOptions(allDepartments)}
            value={departments}
            onChange={setDepartments}
          />
        </Sheet>
      )}
    </DeskFrame>
  );
}
