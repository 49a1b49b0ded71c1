import { randomUUID } from 'node:crypto';
import { groupBy, pick } from '@wingcall/rules/collections.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { RESOURCES } from '@wingcall/rules/resources.js';
import { isEditor } from '@wingcall/rules/roles.js';
import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import { adjustAnchors } from './PlacementService.js';

export const NO_LINK = { beatId: null, cardId: null, runsheetId: null };

const idsOf = (rows) => rows.map(({ id }) => id);
const linesOf = (beats) => new Set(beats.map(({ bookAnchorId }) => bookAnchorId));
const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** The beat that this anchor could be the line of. */
const beatCalledBy = (anchor) => (anchor?.visibility === 'company' ? anchor.beatId : null);

/** Keeps cue anchors pointing at their beats and cards, and each beat at the line it is called on. */
export function createCueLinkService() {
  /** A link made offline is kept even if its cue was deleted meanwhile. */
  async function presentOrDeleted(change, kind, rowId) {
    const row = (await change.find(kind, rowId)) ?? (await change.findDeleted(kind, rowId));
    if (!row)
      throw new Refusal('not_found', { message: `There is no such ${RESOURCES[kind].noun}.` });
    return row;
  }

  const departmentsOf = async (change) =>
    (await change.find('productions', change.productionId)).departments;

  /** A placed link comes before a loose one, then one just made, then the present line, then the newest. */
  async function chooseLines(change, beatIds, { fresh = new Set(), leaving = new Set() }) {
    const id = [...new Set(beatIds.filter(Boolean))];
    if (id.length === 0) return;
    const beats = await change.list('beats', { id });
    const links = await change.list('anchors', { beatId: id, visibility: 'company' });
    const editors = new Set(
      idsOf(
        (
          await change.list('members', { id: [...new Set(links.map(({ authorId }) => authorId))] })
        ).filter(isEditor)
      )
    );
    // A line stays one on another beat, also when its author is no longer an editor.
    const lines = linesOf(beats);
    const linksByBeat = groupBy(links, ({ beatId }) => beatId);

    function lineOf({ id: beatId, bookAnchorId }) {
      const rankOf = (link) =>
        4 * !link.detached + 2 * fresh.has(link.id) + (link.id === bookAnchorId);
      const eligible = (linksByBeat.get(beatId) ?? []).filter(
        (link) => !leaving.has(link.id) && (editors.has(link.authorId) || lines.has(link.id))
      );
      return eligible.sort((a, b) => rankOf(a) - rankOf(b)).at(-1)?.id ?? null;
    }
    await setLines(change, beats, lineOf);
  }

  const setLines = (change, beats, lineOf) =>
    change.updateMany(
      'beats',
      beats
        .map((beat) => [beat, { bookAnchorId: lineOf(beat) }])
        .filter(([beat, patch]) => beat.bookAnchorId !== patch.bookAnchorId)
    );

  /** A beat's line is part of the runsheet, so its author gives it up with an editor's role. */
  async function guardLines(change, anchors) {
    const id = anchors.map(beatCalledBy).filter(Boolean);
    if (id.length === 0 || !change.viewer || isEditor(change.viewer)) return;
    const lines = linesOf(await change.list('beats', { id }));
    if (anchors.some((anchor) => lines.has(anchor.id))) throw new Refusal('forbidden');
  }

  return {
    /** The `prepare` hook of anchors. A card decides its link's beat. */
    async prepare(change, { row, values }) {
      await guardLines(change, [row]);
      const fields = ['kind', 'beatId', 'cardId'];
      if (!fields.some((field) => field in values)) return values;
      const leavesCard = 'beatId' in values && values.beatId !== row?.beatId;
      const link = {
        ...(row && pick(row, fields)),
        ...(leavesCard && { cardId: null }),
        ...values,
      };
      if (link.kind !== 'cue' || !(link.beatId || link.cardId)) return { ...link, ...NO_LINK };

      const card = link.cardId && (await presentOrDeleted(change, 'cards', link.cardId));
      const beat = await presentOrDeleted(change, 'beats', card?.beatId ?? link.beatId);
      const cueName = card ? cueLabel(card, await departmentsOf(change)) : beat.title;
      return { ...link, beatId: beat.id, runsheetId: beat.runsheetId, cueName };
    },

    onAnchorsWritten(change, pairs) {
      const relinked = pairs.filter(
        ({ before, row }) => beatCalledBy(before) !== beatCalledBy(row)
      );
      const loosened = pairs.filter(({ before, row }) => before?.detached !== row.detached);
      // A link that comes over from another beat does not displace this one's line.
      const fresh = relinked.filter(({ before }) => !beatCalledBy(before));
      return chooseLines(
        change,
        [...relinked, ...loosened].flatMap(({ before, row }) => [before, row].map(beatCalledBy)),
        { fresh: new Set(fresh.map(({ row }) => row.id)) }
      );
    },

    async onAnchorsRemoving(change, anchors) {
      await guardLines(change, anchors);
      await chooseLines(change, anchors.map(beatCalledBy), { leaving: new Set(idsOf(anchors)) });
    },

    /** A beat that returns from history may have lost or gained links meanwhile. */
    onBeatsWritten(change, pairs) {
      const restored = pairs.filter(({ before, row }) => !before && row.createdAt !== change.now);
      return chooseLines(
        change,
        restored.map(({ row }) => row.id),
        {}
      );
    },

    async onCardsWritten(change, pairs) {
      const moved = pairs.filter(({ before, row }) => before && before.beatId !== row.beatId);
      const cards = byId(moved.map(({ row }) => row));
      const links =
        cards.size > 0 ? await change.list('anchors', { cardId: [...cards.keys()] }) : [];
      if (links.length === 0) return;
      const beats = byId(await change.list('beats', { id: moved.map(({ row }) => row.beatId) }));
      const follow = ({ beatId }) => ({ beatId, runsheetId: beats.get(beatId).runsheetId });
      await adjustAnchors(
        change,
        links.map((link) => [link, follow(cards.get(link.cardId))])
      );
    },

    /** A deleted cue's links stay, and say what it was called. */
    async onCardsRemoving(change, cards) {
      const links = await change.list('anchors', { cardId: idsOf(cards) });
      if (links.length === 0) return;
      const [departments, removed] = [await departmentsOf(change), byId(cards)];
      await adjustAnchors(
        change,
        links.map((link) => [link, { cueName: cueLabel(removed.get(link.cardId), departments) }])
      );
    },

    async onBeatsRemoving(change, beats) {
      const links = await change.list('anchors', { beatId: idsOf(beats), cardId: null });
      const removed = byId(beats);
      await adjustAnchors(
        change,
        links.map((link) => [link, { cueName: removed.get(link.beatId).title }])
      );
    },

    /** Everyone's links are copied, each with its own author and visibility. */
    async onRunsheetDuplicated(change, { beats, newIds }) {
      const calledOn = linesOf(beats);
      const links = (await change.list('anchors', { beatId: idsOf(beats) })).filter(
        ({ id, cardId }) => !cardId || newIds.has(cardId) || calledOn.has(id)
      );
      if (links.length === 0) return;
      const copyIds = new Map(links.map(({ id }) => [id, randomUUID()]));
      await change.insertMany(
        'anchors',
        links.map((link) => ({
          ...link,
          id: copyIds.get(link.id),
          beatId: newIds.get(link.beatId),
          cardId: newIds.get(link.cardId) ?? null,
          runsheetId: newIds.get(link.runsheetId),
        }))
      );
      const lines = new Map(beats.map((beat) => [newIds.get(beat.id), beat.bookAnchorId]));
      const copies = await change.list('beats', { runsheetId: newIds.get(beats[0].runsheetId) });
      await setLines(change, copies, ({ id }) => copyIds.get(lines.get(id)) ?? null);
    },
  };
}
