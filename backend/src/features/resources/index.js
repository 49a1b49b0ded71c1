import { RESOURCES } from '@wingcall/rules/resources.js';
import { DAY_MS } from '@wingcall/rules/time.js';
import { Op } from 'sequelize';
import { z } from 'zod';
import { ACCESS } from '../../http/access.js';
import { createLiveFeed } from './liveFeed.js';
import { resourceRoutes } from './routes.js';

const RECEIPT_LIFE_MS = 180 * DAY_MS;

/** REST, the pull and live changes for every kind in `RESOURCES`. */
export default function createResourcesFeature(context) {
  const { sync, jobs, database, clock } = context;

  function forgetOldReceipts() {
    const createdAt = { [Op.lt]: new Date(clock.now() - RECEIPT_LIFE_MS) };
    return database.models.Receipt.destroy({ where: { createdAt } });
  }
  jobs.define('forget-receipts', forgetOldReceipts, { cron: '17 4 * * *' });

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
