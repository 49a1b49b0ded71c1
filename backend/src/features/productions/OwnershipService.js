import { isActive } from '@wingcall/rules/company/members.js';
import { Refusal, refuseField } from '@wingcall/rules/errors.js';
import { isAdmin } from '@wingcall/rules/roles.js';
import { notifySql } from '../../realtime/bus.js';

function checkOwner(production, viewer) {
  if (!production) throw new Refusal('not_found');
  if (production.ownerId !== viewer.userId) throw new Refusal('owner_only');
}

/** What only a production's owner may do. */
export function createOwnershipService({ database, sync, bus, jobs }) {
  const { ProductionCounter } = database.models;

  function dismiss(members, transaction) {
    const events = members.map(({ productionId, userId }) => ({ productionId, userId }));
    database.afterCommit(transaction, () =>
      events.forEach((event) => bus.deliver('access-changed', event))
    );
    const parts = events.flatMap((event) => bus.pack('access-changed', event));
    return database.sql(`SELECT ${notifySql('$1')}`, [parts], transaction);
  }

  return {
    async transfer(change, userId) {
      const production = await change.load('productions', change.productionId);
      checkOwner(production, change.viewer);
      const heir = await change.find('members', userId);
      if (!isActive(heir) || !isAdmin(heir) || userId === production.ownerId)
        throw refuseField('userId', 'Choose another admin of this production.');
      return change.update('productions', production, { ownerId: userId });
    },

    /** Every table of a production cascades from its counter, whose lock also keeps writers out. */
    destroy: (viewer) =>
      database.transaction(async (transaction) => {
        const { productionId } = viewer;
        const counter = await ProductionCounter.findByPk(productionId, { lock: true, transaction });
        const [production] = await sync.tables.productions.select({ productionId }, transaction);
        checkOwner(production, viewer);
        const where = { productionId, status: 'active' };
        await dismiss(await sync.tables.members.select(where, transaction), transaction);
        await counter.destroy({ transaction });
        await jobs.add('remove-production-files', { productionId }, { transaction });
      }),
  };
}
