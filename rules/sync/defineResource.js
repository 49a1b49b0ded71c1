import { z } from 'zod';
import { everyone } from '../roles.js';

/**
 * Describes one kind of production row to the write path, the pull and the app's outbox.
 * A verb without a policy has no route.
 *
 * @param {object} resource
 * @param {string} resource.kind Its name in routes and changes.
 * @param {string} resource.noun What people call one.
 * @param {(row) => string} [resource.describe] A few words that identify a row to people.
 * @param {object} [resource.fields] A zod schema for each field that clients write.
 * @param {(input, viewer) => object} [resource.initial] A new row's values before the input is laid
 *   over them. A field named here is optional.
 * @param {string[]} [resource.fixed] Fields that only a create may set.
 * @param {string[][]} [resource.groups] Fields that win or lose a conflict together.
 * @param {(row) => object | undefined} [resource.problems] Messages by field, for the whole row.
 * @param {{ kind: string, field: string }} [resource.parent] Must exist; deleting it cascades.
 * @param {number} [resource.maxPerParent]
 * @param {boolean} [resource.ordered] Rows have an `order` within their parent, or the production.
 * @param {boolean} [resource.keepsPlace] A deleted row stays a position in the order.
 * @param {string[]} [resource.audience] Every field that `canSee` reads. Without one, devices are
 *   never told that a row has gone.
 * @param {(viewer, row) => boolean} [resource.canSee]
 * @param {(viewer, row) => object} [resource.redact] Returns the row itself if nothing is withheld.
 *   It also gets the partial rows in history.
 * @param {(viewer, row) => boolean} [resource.canCreate]
 * @param {(viewer, row, patch) => boolean} [resource.canUpdate] Also governs moves.
 * @param {(patch) => boolean} [resource.isAnswer] The edit holds no words, so a refused one is not kept.
 * @param {(viewer, row) => boolean} [resource.canDelete]
 * @param {boolean} [resource.keepInHistory] False if a row that a person deletes is not worth keeping.
 */
export function defineResource(resource) {
  const complete = {
    describe: (row) => row.title ?? row.name ?? '',
    fields: {},
    initial: () => ({}),
    fixed: [],
    groups: [],
    problems: () => undefined,
    audience: [],
    canSee: everyone,
    redact: (viewer, row) => row,
    ...resource,
  };
  const optional = complete.initial({}, { departments: [] });
  const fields = Object.entries(complete.fields);
  const onCreate = fields.map(([name, type]) => [name, name in optional ? type.optional() : type]);
  const onUpdate = fields.filter(([name]) => !complete.fixed.includes(name));

  return {
    ...complete,
    isSameForEveryone: !resource.canSee && !resource.redact,
    createSchema: z.object(Object.fromEntries(onCreate)),
    patchSchema: z.object(Object.fromEntries(onUpdate)).partial(),
    build: (input, viewer) => ({ ...complete.initial(input, viewer), ...input }),
    parentIdOf: (row) => (complete.parent ? row[complete.parent.field] : null),
  };
}
