import { anchors as resource } from '@wingcall/rules/book/resources.js';
import { groupBy, omit, pick } from '@wingcall/rules/collections.js';
import { Refusal, refuseField } from '@wingcall/rules/errors.js';
import { LIMITS } from '@wingcall/rules/limits.js';
import { holdsQuote, PLACE_FIELDS, placeOn } from '@wingcall/rules/scripts/places.js';
import { checkWholeRow } from '../../sync/edits.js';

export const LOOSE = { detached: true };

export const firstPlace = (placers, anchor) =>
  placers.map((placeOf) => placeOf(anchor)).find(Boolean);

/** Updates anchors as the result of another change, so that it is no rival to anyone's own edit. */
export const adjustAnchors = (change, pairs) =>
  change.updateMany('anchors', pairs, { isEdit: false });

/** Keeps every anchor on its words, or marks it as loose. */
export function createPlacementService({ database }, { versions, comparisons }) {
  /** Carries from the Book as it was before a change to the Book as it is. */
  const placerSince = async (change, seq) =>
    comparisons.placerBetween(
      await versions.bookBefore(change, seq, { onlyReplaced: true }),
      await versions.writtenSince(change, seq)
    );

  async function placerFrom(change, source) {
    if (source.untilSeq === null) return (place) => place;
    if (source.untilSeq) return placerSince(change, source.untilSeq);
    return comparisons.placerBetween([source], await change.list('pages', { id: source.id }));
  }

  /** The text that a person was looking at, going by its version first and by their quote next. */
  async function sourceOf(change, place, atSeq) {
    const { pageId, pageVersion: version, quote } = place;
    const named = await versions.find(change, pageId, { version, atSeq });
    if (named && (!quote || holdsQuote(named.text, place))) return named;

    const recent = await versions.recent(change, pageId);
    if (recent.length === 0) throw new Refusal('not_found', { message: 'There is no such scene.' });
    return (
      (!named && recent.find((page) => page.version === version)) ||
      recent.find(({ text }) => !quote || holdsQuote(text, place)) ||
      (version && named)
    );
  }

  return {
    /** The `prepare` hook: turns the place that a person chose into one in today's text. */
    async prepare(change, { row, values }) {
      const range = ['pageId', 'startOffset', 'endOffset'];
      if (!range.some((field) => field in values)) return omit(values, PLACE_FIELDS);
      const chosen = { pageVersion: null, quote: '', ...(row && pick(row, range)), ...values };
      checkWholeRow(resource, chosen);

      const atSeq = row ? null : Math.min(change.edit.baseSeq, change.seq);
      const source = await sourceOf(change, chosen, atSeq);
      if (!source) return { ...chosen, ...LOOSE };
      if (chosen.endOffset > source.text.length)
        throw refuseField('endOffset', 'That is past the end of the scene.');

      const place = placeOn(source, chosen.startOffset, chosen.endOffset, source.version);
      const placeOf = await placerFrom(change, source);
      return { ...values, ...place, ...(placeOf(place) ?? LOOSE) };
    },

    /** An anchor that returns from history may be on a text that has changed since. */
    async catchUp(change, pairs) {
      const placed = pairs.flatMap(({ before, row }) => (before || row.detached ? [] : row));
      if (placed.length === 0) return;
      const pages = await database.models.BookPage.findAll({
        where: { id: [...new Set(placed.map(({ pageId }) => pageId))] },
        ...{ attributes: ['id', 'version'], raw: true, transaction: change.transaction },
      });
      const current = new Map(pages.map(({ id, version }) => [id, version]));
      const stale = placed.filter(({ pageId, pageVersion }) => current.get(pageId) !== pageVersion);

      for (const group of groupBy(stale, (one) => one.pageId + one.pageVersion).values()) {
        const [{ pageId, pageVersion: version }] = group;
        const placeOf = await placerFrom(change, await versions.find(change, pageId, { version }));
        await adjustAnchors(
          change,
          group.map((anchor) => [anchor, placeOf(pick(anchor, PLACE_FIELDS)) ?? LOOSE])
        );
      }
    },

    /** Carries everyone's anchors over `{ before, row }` edits of pages. */
    async followEdits(change, edits) {
      const anchors = await change.list('anchors', { pageId: edits.map(({ row }) => row.id) });
      const byPage = groupBy(anchors, ({ pageId }) => pageId);
      const moves = [];
      for (const { before, row } of edits.filter((edit) => byPage.has(edit.row.id))) {
        const placeOf = await comparisons.placerBetween(before ? [before] : [], [row]);
        for (const anchor of byPage.get(row.id)) {
          if (anchor.pageVersion === row.version)
            moves.push([anchor, { detached: !holdsQuote(row.text, anchor) }]);
          else if (!anchor.detached) moves.push([anchor, placeOf(anchor) ?? LOOSE]);
        }
      }
      await adjustAnchors(change, moves);
    },

    /** Words that were cut a moment ago may now have been pasted, here or in another scene. */
    async retryLoose(change, edits) {
      const hasReturned = ({ quote }) =>
        edits.some(({ before, row }) => row.text.includes(quote) && !before?.text.includes(quote));
      const loose = await change.list('anchors', LOOSE);
      if (!loose.some(hasReturned)) return;

      const placers = [];
      for (const { seq, changedLength } of await versions.looseningChanges(change)) {
        // This holds the production's lock, so it leaves whole drafts alone.
        if (changedLength <= LIMITS.sceneChars) placers.push(await placerSince(change, seq));
      }
      const found = loose.map((anchor) => [anchor, firstPlace(placers, anchor)]);
      await adjustAnchors(
        change,
        found.filter(([, place]) => place)
      );
    },

    async loosenOn(change, pages) {
      const pageId = pages.map(({ id }) => id);
      const placed = await change.list('anchors', { pageId, detached: false });
      await adjustAnchors(
        change,
        placed.map((anchor) => [anchor, LOOSE])
      );
    },
  };
}
