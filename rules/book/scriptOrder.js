import { isEditor } from '../roles.js';

/**
 * Where each step is called in the Book: its anchor with that anchor's `page`, or undefined.
 * An editor's company link stands in for a `bookAnchorId` that the server has yet to set.
 */
export function placesOfSteps(steps, { anchors, pages, members }) {
  const isByEditor = ({ authorId }) => members.has(authorId) && isEditor(members.get(authorId));
  const isPlaced = (anchor) => anchor && !anchor.detached && pages.has(anchor.pageId);
  const links = [...anchors.values()].filter(
    (anchor) =>
      anchor.beatId && anchor.visibility === 'company' && isPlaced(anchor) && isByEditor(anchor)
  );
  const linkByBeat = new Map(links.map((anchor) => [anchor.beatId, anchor]));

  return steps.map(({ beat }) => {
    const anchor = [anchors.get(beat.bookAnchorId), linkByBeat.get(beat.id)].find(
      (link) => isPlaced(link) && link.beatId === beat.id
    );
    return anchor && { ...anchor, page: pages.get(anchor.pageId) };
  });
}

/** Where a loose mark's new words may be: where it was, or if that scene has gone, at the cue before. */
export function whereToLook(mark, book) {
  if (book.pages.has(mark.pageId) || !mark.beat) return mark;
  const earlier = [...book.beats.values()]
    .filter(({ runsheetId, order }) => runsheetId === mark.runsheetId && order < mark.beat.order)
    .sort((a, b) => a.order - b.order)
    .map((beat) => ({ beat }));
  return placesOfSteps(earlier, book).findLast(Boolean) ?? mark;
}

/** How far through the Book's text a place ends, from 0 to 1. */
export function shareOfBook(pages, { pageId, endOffset }) {
  const index = pages.findIndex(({ id }) => id === pageId);
  const lengthOf = (some) => some.reduce((sum, { text }) => sum + text.length, 0);
  return index < 0
    ? 1
    : Math.min(1, (lengthOf(pages.slice(0, index)) + endOffset) / lengthOf(pages));
}

const compare = (a, b) =>
  a.page.order - b.page.order || a.startOffset - b.startOffset || a.endOffset - b.endOffset;

/**
 * Where a cue made at `place` goes. If it `joins` a link on the same words, it goes on the step at
 * `index`. Otherwise it is a new beat after that step (-1 is the top), under `heading`. With no
 * step placed yet, it goes as far through the show as its `share` is through the Book.
 */
export function landingFor(place, steps, places) {
  const earlier = places.findLastIndex((other) => other && compare(other, place) <= 0);
  if (earlier >= 0 && compare(places[earlier], place) === 0)
    return { index: earlier, joins: places[earlier] };
  const later = places.findIndex((other, index) => other && index > earlier);
  const isOnPage = (index) => places[index]?.page.id === place.page.id;

  if (earlier < 0 && later < 0) return { index: Math.ceil(place.share * steps.length) - 1 };
  if (earlier >= 0 && (isOnPage(earlier) || !isOnPage(later))) return { index: earlier };
  // Ahead of a beat that starts a scene, the new beat starts it instead.
  const { act, scene } = steps[later].beat;
  return { index: later - 1, heading: { act, scene } };
}

/**
 * What the Book shows with the steps at these indexes current and next: the `place` to scroll to,
 * the last marked place that has `passed`, and the one that is `coming`.
 */
export function placeToFollow(places, currentIndex, nextIndex) {
  const coming = nextIndex < 0 ? undefined : places.slice(nextIndex).find(Boolean);
  const passed = places.slice(0, Math.max(currentIndex + 1, nextIndex)).findLast(Boolean);
  const place = places[currentIndex] ?? places[nextIndex] ?? passed ?? coming;
  return { place, passed, coming };
}
