import { id } from '@wingcall/rules/schemas.js';
import { z } from 'zod';
import { ACCESS } from '../../http/access.js';

/** The routes of one kind. Every member may ask; the resource's policy decides row by row. */
export function resourceRoutes(sync, resource) {
  const { kind, ordered, canCreate, canUpdate, canDelete } = resource;
  const { edits } = sync;
  const place = ordered
    ? { afterId: id.nullable().optional(), order: z.int().min(0).optional() }
    : {};
  const references = sync.tables[kind].columns.filter((column) => column.endsWith('Id'));

  const writing = (work) => (call) => sync.writeFor(call, { kind }, (change) => work(change, call));
  const update = writing((change, { params, body }) => edits.update(change, kind, params.id, body));

  const routes = [
    {
      method: 'GET',
      query: z.object(Object.fromEntries(references.map((column) => [column, id]))).partial(),
      handle: ({ viewer, query }) => sync.list(viewer, kind, query),
    },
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
