import { placesOfSteps, placeToFollow } from '@wingcall/rules/book/scriptOrder.js';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useDeferredValue, useMemo } from 'react';
import { useAnchors } from '../../hooks/scripts/useAnchors.js';
import { useOutline } from '../../hooks/useOutline.js';
import { useRows, useTable } from '../../hooks/useProduction.js';
import { EmptyState, Stack } from '../kit/index.js';
import { CallContext } from './following/CallContext.js';
import FollowedScenes from './following/FollowedScenes.js';

/**
 * The Book in performance mode, open at the line that the show has reached. With `onPressBeat(beat)`
 * the next beat's cues are a button.
 */
export default function FollowingBook({ runsheetId, currentBeatId, nextBeatId, onPressBeat }) {
  const { steps, stepByBeatId } = useOutline(runsheetId);
  const anchors = useAnchors();
  const pageById = useTable('pages');
  const pages = useRows('pages');
  const places = useMemo(() => placesOfSteps(steps, anchors, pageById), [steps, anchors, pageById]);
  const call = useMemo(
    () => ({ currentBeatId, nextBeatId, onPressBeat }),
    [currentBeatId, nextBeatId, onPressBeat]
  );
  // The calling desk paints a GO first, and the page turns after it.
  const currentIndex = useDeferredValue(stepByBeatId.get(currentBeatId)?.index ?? -1);
  const nextIndex = useDeferredValue(stepByBeatId.get(nextBeatId)?.index ?? -1);

  if (pages.length === 0) {
    const message = 'Once the script is in the Book, it follows the show here.';
    return <EmptyState icon={BookOpen} title="No script yet" message={message} />;
  }

  const followed = placeToFollow(places, currentIndex, nextIndex);
  const first = followed.place ? pages.indexOf(followed.place.page) : 0;
  const last = followed.coming ? pages.indexOf(followed.coming.page) : pages.length - 1;

  return (
    <CallContext value={call}>
      <Stack grow gap="none">
        <FollowedScenes
          runsheetId={runsheetId}
          first={first}
          last={Math.max(first + 1, last)}
          {...followed}
        />
      </Stack>
    </CallContext>
  );
}
