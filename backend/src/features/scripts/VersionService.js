import { pick } from '@wingcall/rules/collections.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { versionOf } from '@wingcall/rules/scripts/places.js';
import { Op } from 'sequelize';

const MOST_LISTED = 200;
const MOST_SEARCHED = 20;
const MOST_RETRIED_CHANGES = 3;

const NEWEST_FIRST = [['fromSeq', 'DESC']];
const AS_PAGE = [['pageId', 'id'], 'scene', 'text', 'version', 'untilSeq'];
const AS_ENTRY = ['id', 'pageId', 'version', 'length', 'authorId', 'createdAt'];

/** Every text that a page has had. A `scope` is `{ productionId, transaction? }`, as a change is. */
export function createVersionService({ database }) {
  const { PageVersion, HistoryEntry } = database.models;

  const select = ({ productionId, transaction }, where, options) =>
    PageVersion.findAll({
      ...{ attributes: AS_PAGE, order: NEWEST_FIRST, raw: true, transaction, ...options },
      where: { ...where, productionId },
    });

  return {
    /** Ends the current versions of these pages. */
    close: ({ seq, transaction }, pages) =>
      database.sql(
        `UPDATE page_versions SET "untilSeq" = $2, scene = page.scene, "order" = page."order"
         FROM jsonb_populate_recordset(NULL::pages, $1) AS page
         WHERE "pageId" = page.id AND "untilSeq" IS NULL`,
        [JSON.stringify(pages.map((page) => pick(page, ['id', 'scene', 'order']))), seq],
        transaction
      ),

    open: ({ seq, viewer, now, transaction }, pages) =>
      database.sql(
        `INSERT INTO page_versions (id, "productionId", "pageId", version, scene, "order", text,
           length, "fromSeq", "authorId", "createdAt")
         SELECT gen_random_uuid(), "productionId", id, version, scene, "order", text,
           length(text), $2, $3, $4
         FROM pages WHERE id = ANY($1)`,
        [pages.map(({ id }) => id), seq, viewer?.userId ?? null, now],
        transaction
      ),

    list: (scope, pageId) =>
      select(scope, { pageId }, { attributes: AS_ENTRY, limit: MOST_LISTED }),

    async get(scope, pageId, id) {
      const [entry] = await select(scope, { pageId, id }, { attributes: [...AS_ENTRY, 'text'] });
      if (!entry) throw new Refusal('not_found');
      return entry;
    },

    /** A page's latest text, or the one with this `version`, or the one that it had `atSeq`. */
    async find(scope, pageId, { version, atSeq } = {}) {
      const which = version ? { version } : atSeq && { fromSeq: { [Op.lte]: atSeq } };
      return (await select(scope, { pageId, ...which }, { limit: 1 }))[0];
    },

    /** A page's recent texts, and those that lost a conflict and so were never its own. */
    async recent(scope, pageId) {
      const losses = await HistoryEntry.findAll({
        where: {
          productionId: scope.productionId,
          kind: 'pages',
          rowId: pageId,
          reason: 'conflict',
        },
        ...{ order: [['seq', 'DESC']], limit: MOST_SEARCHED, raw: true },
        transaction: scope.transaction,
      });
      const lost = losses.flatMap(({ values: { text } }) =>
        text ? { id: pageId, scene: '', text, version: versionOf(text) } : []
      );
      return [...(await select(scope, { pageId }, { limit: MOST_SEARCHED })), ...lost];
    },

    /** Gives each `{ id, version }` its text. */
    async withTexts({ productionId }, pages) {
      const found = await database.sql(
        `SELECT DISTINCT ON (page.id) page.id, kept.text
         FROM jsonb_populate_recordset(NULL::pages, $2) AS page
         JOIN page_versions AS kept ON kept."pageId" = page.id AND kept.version = page.version
         WHERE kept."productionId" = $1`,
        [productionId, JSON.stringify(pages)]
      );
      const texts = new Map(found.map(({ id, text }) => [id, text]));
      return pages.map((page) => ({ ...page, text: texts.get(page.id) }));
    },

    /** The Book just before a change, or with `onlyReplaced` its pages that have changed since. */
    bookBefore(scope, seq, { onlyReplaced = false } = {}) {
      const untilSeq = { [Op.or]: [{ [Op.gte]: seq }, ...(onlyReplaced ? [] : [null])] };
      return select(scope, { fromSeq: { [Op.lt]: seq }, untilSeq }, { order: ['order', 'id'] });
    },

    writtenSince: ({ productionId, transaction }, seq) =>
      database.sql(
        `SELECT id, scene, text, version FROM pages WHERE id IN (
           SELECT "pageId" FROM page_versions
           WHERE "productionId" = $1 AND "untilSeq" IS NULL AND "fromSeq" >= $2
         ) ORDER BY "order"`,
        [productionId, seq],
        transaction
      ),

    /** The last few changes that left anchors loose, each with the text rewritten since. */
    looseningChanges: ({ productionId, transaction }) =>
      database.sql(
        `SELECT seq, (
           SELECT sum(length)::int FROM page_versions WHERE "productionId" = $1 AND
             ("fromSeq" < seq AND "untilSeq" >= seq OR "fromSeq" >= seq AND "untilSeq" IS NULL)
         ) AS "changedLength"
         FROM (
           SELECT DISTINCT max("untilSeq") AS seq FROM anchors
           JOIN page_versions USING ("productionId", "pageId")
           WHERE "productionId" = $1 AND detached AND version = "pageVersion" AND "untilSeq" > 0
           GROUP BY "pageId", version ORDER BY 1 DESC LIMIT ${MOST_RETRIED_CHANGES}
         ) AS changes ORDER BY seq DESC`,
        [productionId],
        transaction
      ),
  };
}
