import { placeToFollow } from '@wingcall/rules/book/scriptOrder.js';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useCallback, useDeferredValue, useMemo } from 'react';
import { useStepPlaces } from '../../hooks/book/useLanding.js';
import { useOutline } from '../../hooks/useOutline.js';
import { useRows } from '../../hooks/useProduction.js';
import { EmptyState, Stack } from '../kit/index.js';
import { CallContext } from './following/CallContext.js';
import FollowedScenes from './following/FollowedScenes.js';
import UnmarkedNext from './following/UnmarkedNext.js';

/**
 * The Book in performance mode, open at the line that the show has reached. With `onPressBeat(beat)`
 * the next beat's cues are a button.
 */
export default function FollowingBook({ runsheetId, currentBeatId, nextBeatId, onPressBeat }) {
  const { stepByBeatId } = useOutline(runsheetId);
  const pages = useRows('pages');
  const places = useStepPlaces(runsheetId);
  const lineOf = useCallback(
    ({ id }) => places[stepByBeatId.get(id)?.index],
    [places, stepByBeatId]
  );
  const call = useMemo(
    () => ({ currentBeatId, nextBeatId, onPressBeat }),
    [currentBeatId, nextBeatId, onPressBeat]
  );
  const nextStep = stepByBeatId.get(nextBeatId);
  // The calling desk paints a GO first, and the page turns after it.
  const currentIndex = useDeferredValue(stepByBeatId.get(currentBeatId)?.index ?? -1);
  const nextIndex = useDeferredValue(nextStep?.index ?? -1);

  if (pages.length === 0) {
    const message = 'Once the script is in the Book, it follows the show here.';
    return <EmptyState icon={BookOpen} title="No script yet" message={message} />;
  }

  // Only the scenes between the last cue and the next are set, with one more to read on into.
  const { place, passed, coming } = placeToFollow(places, currentIndex, nextIndex);
  const ends = [passed?.page ?? pages[0], coming?.page ?? pages.at(-1)].map((page) =>
    pages.indexOf(page)
  );
  const first = Math.min(...ends);
  const isNextUnmarked = nextStep && !places[nextStep.index];

  return (
    <CallContext value={call}>
      <Stack grow gap="none">
        <FollowedScenes
          runsheetId={runsheetId}
          first={first}
          last={Math.max(first + 1, ...ends)}
          place={place}
          coming={coming}
          lineOf={lineOf}
          canSkip={!isNextUnmarked}
        />
        {isNextUnmarked && <UnmarkedNext />}
      </Stack>
    </CallContext>
  );
}
