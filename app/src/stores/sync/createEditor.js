import { parseOrRefuse, Refusal } from '@wingcall/rules/errors.js';
import { RESOURCES } from '@wingcall/rules/resources.js';
import { changedFields } from '@wingcall/rules/sync/merge.js';

/**
 * Edits of one production, online or not. Each resolves once it is safe on the device.
 * `afterId` places an ordered row: null is the top, and leaving it out is last or unmoved.
 */
export function createEditor({ services: { newId, clock }, stores, productionId, userId }) {
  const tables = () => stores.views.getState()[productionId].tables;

  function queue(verb, kind, row, details) {
    if (tables().productions.get(productionId).archived && kind !== 'productions')
      throw new Refusal('archived');
    const label = RESOURCES[kind].describe(row);
    return stores.outbox
      .getState()
      .add({ productionId, verb, kind, rowId: row.id, label, ...details });
  }

  const place = (afterId) => (afterId === undefined ? {} : { afterId });

  const editor = {
    /** Resolves to the new row. */
    async create(kind, { id = newId(), ...values }, { afterId } = {}) {
      const resource = RESOURCES[kind];
      const input = parseOrRefuse(resource.createSchema, values);
      const now = new Date(clock.now()).toISOString();
      const built = resource.build(input, tables().members.get(userId));
      const row = { ...built, id, productionId, seq: 0, createdAt: now, updatedAt: now };
      await queue('create', kind, row, { row, body: { id, ...input, ...place(afterId) } });
      return row;
    },

    /** `row` is as it was when the form opened. Only the fields that differ from it are sent. */
    async update(kind, row, values, { afterId } = {}) {
      const resource = RESOURCES[kind];
      const patch = changedFields(resource, row, parseOrRefuse(resource.patchSchema, values));
      const body = { ...patch, ...place(afterId) };
      if (Object.keys(body).length > 0)
        await queue('update', kind, row, { body, baseSeq: row.seq });
    },

    move: (kind, row, afterId) => editor.update(kind, row, {}, { afterId }),
    remove: async (kind, row) => queue('delete', kind, row),
  };
  return editor;
}
