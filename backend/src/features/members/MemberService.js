import { pick, sameValue } from '@wingcall/rules/collections.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { members } from '@wingcall/rules/productions/resources.js';
import { isAdmin } from '@wingcall/rules/roles.js';

const accessOf = (member) => member && pick(member, ['role', 'departments', 'status']);
const isActiveAdmin = (member) => member?.status === 'active' && isAdmin(member);

export function createMemberService({ database, bus }) {
  async function keepAnAdmin(change, formerAdmin) {
    const admins = await change.list('members', { role: 'admin', status: 'active' });
    if (admins.length === 0) throw new Refusal('last_admin');
    const { ownerId } = await change.load('productions', change.productionId);
    if (ownerId === formerAdmin.userId) throw new Refusal('owner_stays');
  }

  return {
    /** Makes a person a member. One who is already active keeps their role. */
    async admit(change, userId, grant) {
      const existing = await change.find('members', userId);
      if (existing?.status === 'active') return existing;
      if (existing) return change.update('members', existing, { ...grant, status: 'active' });
      const { displayName, email } = await database.models.User.findByPk(userId, {
        transaction: change.transaction,
      });
      const person = { id: userId, userId, displayName, email, accessSeq: change.seq };
      return change.insert('members', members.build({ ...person, ...grant }));
    },

    /** Whoever changes a membership, the person's devices start afresh and an admin remains. */
    async onWritten(change, pairs) {
      for (const { before, row } of pairs) {
        if (sameValue(accessOf(before), accessOf(row))) continue;
        if (isActiveAdmin(before) && !isActiveAdmin(row)) await keepAnAdmin(change, row);
        if (before) await change.update('members', row, { accessSeq: change.seq });
        await bus.publish(
          'access-changed',
          { productionId: change.productionId, userId: row.userId },
          change.transaction
        );
      }
    },
  };
}
