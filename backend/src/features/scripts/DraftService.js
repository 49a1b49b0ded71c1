import { randomUUID } from 'node:crypto';
import { anchors as anchorRules } from '@wingcall/rules/book/resources.js';
import { pick, sameValue } from '@wingcall/rules/collections.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { isEditor } from '@wingcall/rules/roles.js';
import { createPlacer } from '@wingcall/rules/scripts/carry/createPlacer.js';
import { describeRevision } from '@wingcall/rules/scripts/describeRevision.js';
import { PLACE_FIELDS, versionOf } from '@wingcall/rules/scripts/places.js';
import { checkTextSize } from './checkTextSize.js';
import { bookVersionOf } from './ComparisonService.js';
import { adjustAnchors, firstPlace, LOOSE } from './PlacementService.js';

const MOST_ATTEMPTS = 3;
const PAGE_NAMES = ['id', 'scene', 'version'];

const placeIn = (anchor) => pick(anchor, PLACE_FIELDS);

/**
 * Replaces the whole Book, or takes that back. The slow comparison makes a plan without the
 * production's lock: `{ targets, placeOf, record }`. The write then checks that the Book is unchanged.
 */
export function createDraftService({ database, sync }, { versions, comparisons }) {
  const { BookPage, BookDraft, DraftMove } = database.models;
  const applying = new WeakSet();

  const pageNamesIn = ({ productionId, transaction }) =>
    BookPage.findAll({
      where: { productionId },
      attributes: PAGE_NAMES,
      order: ['order'],
      raw: true,
      transaction,
    });

  /** Anchors that are loose already get another chance, from the Book as it was when they were not. */
  async function withSecondChances(scope, placeOf, targets) {
    const placers = [];
    for (const { seq } of await versions.looseningChanges(scope))
      placers.push(await comparisons.placerBetween(await versions.bookBefore(scope, seq), targets));
    return (anchor) => (anchor.detached ? firstPlace(placers, anchor) : placeOf(anchor));
  }

  async function planDraft(scope, pages, scenes) {
    const texts = scenes.map((scene) => ({ ...scene, version: versionOf(scene.text) }));
    const comparison = pages.length > 0 ? await comparisons.compare(pages, texts) : null;
    // A scene that lives on keeps its id, and with it its earlier versions and people's places.
    const ids = new Map(
      [...(comparison?.successors ?? [])].map(([was, is]) => [is, pages[was].id])
    );
    const targets = texts.map((text, index) => ({ ...text, id: ids.get(index) ?? randomUUID() }));
    const placeOf = comparison ? createPlacer(pages, targets, comparison) : () => null;

    async function record({ productionId, transaction, viewer, now }, moves) {
      const version = bookVersionOf(targets);
      if (version === bookVersionOf(pages)) return;
      const pagesBefore = pages.map((page) => pick(page, PAGE_NAMES));
      await BookDraft.destroy({ where: { productionId }, transaction });
      await BookDraft.create(
        { productionId, version, pagesBefore, authorId: viewer.userId, createdAt: now },
        { transaction, returning: false }
      );
      const rows = moves.map(([anchor, after]) => ({
        anchorId: anchor.id,
        productionId,
        before: placeIn(anchor),
        after,
      }));
      await database.sql(
        'INSERT INTO draft_moves SELECT * FROM jsonb_populate_recordset(NULL::draft_moves, $1)',
        [JSON.stringify(rows)],
        transaction
      );
    }
    return { targets, placeOf: await withSecondChances(scope, placeOf, targets), record };
  }

  async function planUndo(scope, pages, { dryRun, baseVersion }) {
    const where = { productionId: scope.productionId };
    const draft = await BookDraft.findOne({ where, raw: true });
    if (!draft) throw new Refusal('nothing_to_undo');
    // Edits since the draft are undone with it, but only for someone who has seen them.
    if (!dryRun && (baseVersion ?? draft.version) !== bookVersionOf(pages))
      throw new Refusal('book_changed');

    const targets = await versions.withTexts(scope, draft.pagesBefore);
    const carry = await withSecondChances(
      scope,
      await comparisons.placerBetween(pages, targets),
      targets
    );
    const moves = await DraftMove.findAll({ where, raw: true });
    const moveOf = new Map(moves.map((move) => [move.anchorId, move]));

    function placeOf(anchor) {
      const { before, after } = moveOf.get(anchor.id) ?? {};
      return sameValue(after, placeIn(anchor)) ? before : (carry(anchor) ?? before);
    }
    return {
      targets,
      placeOf,
      record: ({ transaction }) => BookDraft.destroy({ where, transaction }),
    };
  }

  async function writePages(change, pages, targets) {
    const targetOf = new Map(targets.map((target) => [target.id, target]));
    const existing = new Set(pages.map(({ id }) => id));
    const edits = pages.flatMap((page) => {
      const target = targetOf.get(page.id) ?? page;
      const changed = ['scene', 'text', 'version'].filter((field) => page[field] !== target[field]);
      return changed.length > 0 ? [[page, pick(target, changed)]] : [];
    });
    applying.add(change);
    await change.updateMany('pages', edits);
    await change.remove(
      'pages',
      pages.filter(({ id }) => !targetOf.has(id))
    );
    await change.insertMany(
      'pages',
      targets.filter(({ id }) => !existing.has(id))
    );
    await change.reorder('pages', null, [...targetOf.keys()]);
  }

  async function attempt(call, makePlan) {
    const { productionId } = call.viewer;
    const { dryRun, baseVersion } = call.body;
    const pages = await sync.tables.pages.select({ productionId });
    const version = bookVersionOf(pages);
    if ((baseVersion ?? version) !== version) throw new Refusal('book_changed');
    const { targets, placeOf, record } = await makePlan({ productionId }, pages);

    function outcomeFor(viewer, anchors) {
      const moves = anchors.map((one) => [one, placeOf(one) ?? { ...placeIn(one), ...LOOSE }]);
      const seen = moves.filter(([anchor]) => anchorRules.canSee(viewer, anchor));
      return {
        moves: moves.filter(([anchor, place]) => !sameValue(placeIn(anchor), place)),
        answer: {
          ...describeRevision(pages, targets, seen),
          baseVersion: version,
          version: dryRun ? version : bookVersionOf(targets),
        },
      };
    }

    if (dryRun)
      return outcomeFor(call.viewer, await sync.tables.anchors.select({ productionId })).answer;
    return sync.writeFor(call, {}, async (change) => {
      if (!isEditor(change.viewer)) throw new Refusal('forbidden');
      if (bookVersionOf(await pageNamesIn(change)) !== version) throw new Refusal('book_changed');
      const { moves, answer } = outcomeFor(change.viewer, await change.list('anchors'));
      await writePages(change, pages, targets);
      await adjustAnchors(change, moves);
      await record(change, moves);
      return answer;
    });
  }

  return {
    /** A draft places the anchors itself, across the whole Book. */
    isApplying: (change) => applying.has(change),

    async describe({ productionId }) {
      const pages = await pageNamesIn({ productionId });
      const version = bookVersionOf(pages);
      const draft = await BookDraft.findByPk(productionId, { raw: true });
      const lastDraft = draft && {
        ...pick(draft, ['authorId', 'createdAt']),
        isFirst: draft.pagesBefore.length === 0,
        isEditedSince: draft.version !== version,
      };
      return { version, sceneCount: pages.length, lastDraft };
    },

    /** Without a `baseVersion` a draft simply applies, so an edit that slips in means comparing again. */
    async revise(call) {
      const { scenes, baseVersion = null } = call.body;
      checkTextSize(scenes.map(({ text }) => text));
      for (let count = 1; ; count += 1) {
        try {
          return await attempt(call, (scope, pages) => planDraft(scope, pages, scenes));
        } catch (error) {
          if (error.code !== 'book_changed' || baseVersion !== null || count === MOST_ATTEMPTS)
            throw error;
        }
      }
    },

    undo: (call) => attempt(call, (scope, pages) => planUndo(scope, pages, call.body)),
  };
}
