import { RESOURCES } from '@wingcall/rules/resources.js';
import { z } from 'zod';
import { ACCESS } from '../../http/access.js';
import { createLiveFeed } from './liveFeed.js';
import { resourceRoutes } from './routes.js';

/** REST, the pull and live changes for every kind in `RESOURCES`. */
export default function createResourcesFeature(context) {
  const { sync } = context;
  const pull = {
    method: 'GET',
    path: '/productions/:productionId/changes',
    access: ACCESS.member,
    query: z.object({ since: z.string().max(100).optional() }),
    handle: ({ viewer, query }) => sync.pull(viewer, viewer.productionId, query.since),
  };
  const nested = Object.values(RESOURCES).filter(({ kind }) => kind !== 'productions');
  return {
    routes: [pull, ...nested.flatMap((resource) => resourceRoutes(sync, resource))],
    frames: createLiveFeed(context),
  };
}
