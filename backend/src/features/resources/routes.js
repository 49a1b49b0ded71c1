import { groupBy } from '@wingcall/rules/collections.js';
import { RESOURCES } from '@wingcall/rules/resources.js';
import { id } from '@wingcall/rules/schemas.js';
import { z } from 'zod';
import { ACCESS } from '../../http/access.js';

/** A list is filtered by any of its kind's references, or by its parent's parent. */
function listRoute(sync, { kind, parent }) {
  const references = sync.tables[kind].columns.filter((column) => column.endsWith('Id'));
  const above = RESOURCES[parent?.kind]?.parent?.field;
  const filters = references.concat(above ?? []);
  return {
    method: 'GET',
    query: z.object(Object.fromEntries(filters.map((field) => [field, id]))).partial(),
    async handle({ viewer, query: { [above]: aboveId, ...where } }) {
      // Matching on a field that is withheld from the viewer would give its value away.
      const showsFilters = (row) => Object.keys(where).every((field) => field in row);
      const rows = (await sync.list(viewer, kind, where)).filter(showsFilters);
      if (!aboveId) return rows;
      const parents = await sync.list(viewer, parent.kind, { [above]: aboveId });
      const byParent = groupBy(rows, (row) => row[parent.field]);
      return parents.flatMap((row) => byParent.get(row.id) ?? []);
    },
  };
}

/** The routes of one kind. Every member may ask; the resource's policy decides row by row. */
export function resourceRoutes(sync, resource) {
  const { kind, ordered, canCreate, canUpdate, canDelete } = resource;
  const { edits } = sync;
  const place = ordered
    ? { afterId: id.nullable().optional(), order: z.int().min(0).optional() }
    : {};

  const writing = (work) => (call) => sync.writeFor(call, { kind }, (change) => work(change, call));
  const update = writing((change, { params, body }) => edits.update(change, kind, params.id, body));

  const routes = [
    listRoute(sync, resource),
    {
      method: 'GET',
      path: '/:id',
      handle: ({ viewer, params }) => sync.get(viewer, kind, params.id),
    },
    canCreate && {
      method: 'POST',
      status: 201,
      body: resource.createSchema.extend({ id: id.optional(), ...place }),
      handle: writing((change, { body }) => edits.create(change, kind, body)),
    },
    canUpdate && {
      method: 'PATCH',
      path: '/:id',
      body: resource.patchSchema.extend(place),
      handle: update,
    },
    canUpdate &&
      ordered && {
        method: 'POST',
        path: '/:id/move',
        body: z.object({ afterId: id.nullable() }),
        handle: update,
      },
    canDelete && {
      method: 'DELETE',
      path: '/:id',
      handle: writing((change, { params }) => edits.remove(change, kind, params.id)),
    },
  ];
  return routes.filter(Boolean).map(({ path = '', ...route }) => ({
    ...route,
    path: `/productions/:productionId/${kind}${path}`,
    access: ACCESS.member,
  }));
}
