import { Refusal, refuseField } from '@wingcall/rules/errors.js';
import { RESOURCES } from '@wingcall/rules/resources.js';
import { mergePatch } from '@wingcall/rules/sync/merge.js';

function authorise(allowed) {
  if (!allowed) throw new Refusal('forbidden');
}

export function checkWholeRow(resource, row) {
  const [problem] = Object.entries(resource.problems(row) ?? {});
  if (problem) throw refuseField(...problem);
}

/** A person's create, update and delete: authorised by the resource's policy, and merged. */
export function createEdits({ tables, hooksOf }) {
  async function prepared(change, kind, row, values) {
    let result = values;
    for (const hook of hooksOf(kind, 'prepare'))
      result = await hook(change, { row, values: result });
    return result;
  }

  async function recordLosses(change, kind, losses) {
    await change.remember(
      kind,
      losses.map(({ row, values, userId }) => ({
        row,
        values,
        reason: 'conflict',
        authorId: userId,
      }))
    );
  }

  /** Delete wins, but the late edit is kept. The refusal is returned, so that its history commits. */
  async function loseToDelete(change, { kind, canSee, canUpdate, isAnswer }, rowId, patch) {
    const { viewer } = change;
    const row = await change.findDeleted(kind, rowId);
    if (!row || !canSee(viewer, row) || !canUpdate(viewer, row, patch))
      throw new Refusal('not_found');
    if (Object.keys(patch).length > 0 && !isAnswer?.(patch)) {
      await recordLosses(change, kind, [
        { row: { ...row, ...patch }, values: patch, userId: viewer.userId },
      ]);
    }
    return new Refusal('deleted');
  }

  return {
    async create(change, kind, { afterId, order, ...input }) {
      const resource = RESOURCES[kind];
      const draft = resource.build(input, change.viewer);
      authorise(resource.canCreate(change.viewer, draft));
      if (resource.parent) await change.load(resource.parent.kind, resource.parentIdOf(draft));
      const values = await prepared(change, kind, null, draft);
      checkWholeRow(resource, values);
      return change.insert(kind, values, { afterId, order });
    },

    async update(change, kind, id, { afterId, order, ...input }) {
      const resource = RESOURCES[kind];
      const { productionId, transaction, viewer } = change;
      const found = await tables[kind].find({ id, productionId }, transaction, {
        withStamps: true,
      });
      if (!found) return loseToDelete(change, resource, id, input);
      const { stamps, ...row } = found;
      if (!resource.canSee(viewer, row)) throw new Refusal('not_found');
      authorise(resource.canUpdate(viewer, row, input));
      if (resource.parentIdOf(input))
        await change.load(resource.parent.kind, resource.parentIdOf(input));

      const patch = await prepared(change, kind, row, input);
      const { accepted, lost } = mergePatch(resource, {
        row,
        stamps,
        patch,
        edit: { ...viewer, ...change.edit },
      });
      checkWholeRow(resource, { ...row, ...accepted });

      // A losing edit is shown only to the audience that its author meant it for.
      const asMeant = ({ wasStored }) => (wasStored ? row : { ...row, ...patch });
      await recordLosses(
        change,
        kind,
        lost.map((loss) => ({ ...loss, row: asMeant(loss) }))
      );
      const losers = new Set(lost.map(({ userId }) => userId).filter(Boolean));
      await change.insertMany(
        'conflicts',
        [...losers].map((userId) => ({ userId, rowKind: kind, rowId: id }))
      );
      return change.update(kind, row, accepted, { afterId, order });
    },

    async remove(change, kind, id) {
      const row = await change.load(kind, id);
      const { canDelete, keepInHistory } = RESOURCES[kind];
      authorise(canDelete(change.viewer, row));
      await change.remove(kind, [row], { keepInHistory });
    },
  };
}
