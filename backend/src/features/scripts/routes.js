import { LIMITS } from '@wingcall/rules/limits.js';
import { draftSchema } from '@wingcall/rules/scripts/draft.js';
import { ACCESS } from '../../http/access.js';
import { readUpload } from '../../http/readUpload.js';
import { runIsolated } from '../../services/isolation/runIsolated.js';

const READER = new URL('./reading/readScript.js', import.meta.url);

export function scriptRoutes({ sync }, { versions, drafts }) {
  const routes = [
    {
      method: 'POST',
      path: '/book/read',
      async handle(call) {
        const limit = { maxBytes: LIMITS.scriptFileBytes, noun: 'script' };
        const { name, bytes, fields } = await readUpload(call, limit);
        // A phone names the part after a temporary copy, and sends the true name beside it.
        const file = { name: typeof fields.name === 'string' ? fields.name : name, bytes };
        return runIsolated(READER, file, { timeoutMs: 60_000, heapMb: 768 });
      },
    },
    { method: 'GET', path: '/book', handle: ({ viewer }) => drafts.describe(viewer) },
    {
      method: 'PUT',
      path: '/book',
      body: draftSchema,
      // JSON may spend several bytes on one of the text's.
      maxBytes: 3 * LIMITS.scriptTextBytes,
      handle: drafts.revise,
    },
    {
      method: 'POST',
      path: '/book/undo',
      body: draftSchema.omit({ scenes: true }),
      handle: drafts.undo,
    },
    {
      method: 'GET',
      path: '/pages/:pageId/versions',
      async handle({ viewer, params }) {
        await sync.get(viewer, 'pages', params.pageId);
        return versions.list(viewer, params.pageId);
      },
    },
    {
      method: 'GET',
      path: '/pages/:pageId/versions/:id',
      handle: ({ viewer, params }) => versions.get(viewer, params.pageId, params.id),
    },
  ];
  return routes.map(({ path, ...route }) => ({
    ...route,
    path: `/productions/:productionId${path}`,
    access: ACCESS.editor,
  }));
}
