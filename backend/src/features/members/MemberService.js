import { pick, sameValue } from '@wingcall/rules/collections.js';
import { accessOf, isActive, isInvited } from '@wingcall/rules/company/members.js';
import { findDepartment } from '@wingcall/rules/departments.js';
import { Refusal, refuseField } from '@wingcall/rules/errors.js';
import { members } from '@wingcall/rules/productions/resources.js';
import { isAdmin } from '@wingcall/rules/roles.js';
import { checkDepartments } from './checkRecipients.js';
import { renewInviteCode } from '../productions/inviteCodes.js';

const isActiveAdmin = (member) => isActive(member) && isAdmin(member);

export function createMemberService({ database, bus }) {
  async function keepAnAdmin(change, formerAdmin) {
    const admins = await change.list('members', { role: 'admin', status: 'active' });
    if (admins.length === 0) throw new Refusal('last_admin');
    const { ownerId } = await change.load('productions', change.productionId);
    if (ownerId === formerAdmin.userId) throw new Refusal('owner_stays');
  }

  return {
    /**
     * Makes a person a member. One who is already active keeps their role, and an invitation to
     * their address is used up and outranks `usualGrant`.
     */
    async admit(change, userId, usualGrant) {
      const existing = await change.find('members', userId);
      if (isActive(existing)) return existing;
      const { displayName, email } = await database.models.User.findByPk(userId, {
        transaction: change.transaction,
      });
      const [invited] = await change.list('members', { email, status: 'invited' });
      if (invited) await change.remove('members', [invited], { keepInHistory: false });
      const grant = invited ? pick(invited, ['role', 'departments', 'title']) : usualGrant;

      if (existing) return change.update('members', existing, { ...grant, status: 'active' });
      const person = { id: userId, userId, displayName, email, accessSeq: change.seq };
      return change.insert('members', members.build({ ...person, ...grant }));
    },

    /** Leaves, removes someone else, or withdraws an invitation. */
    async remove(change, userId) {
      const member = await change.load('members', userId);
      if (userId !== change.viewer.userId && !isAdmin(change.viewer))
        throw new Refusal('forbidden');
      if (isInvited(member)) await change.remove('members', [member], { keepInHistory: false });
      else await change.update('members', member, { status: 'removed' });
    },

    async prepare(change, { row, values }) {
      const { status = row.status } = values;
      if (status !== row.status && !(isActive(row) && status === 'removed'))
        throw refuseField('status', 'Only an active member’s status can be changed, to removed.');
      await checkDepartments(change, 'departments', { row, values });
      return values;
    },

    /** Whoever changes a membership, the person's devices start afresh and an admin remains. */
    async onWritten(change, pairs) {
      const { productionId, viewer, transaction } = change;
      const changed = pairs.filter(
        ({ before, row }) => !isInvited(row) && !sameValue(accessOf(before), accessOf(row))
      );
      await change.updateMany(
        'members',
        changed.filter(({ before }) => before).map(({ row }) => [row, { accessSeq: change.seq }])
      );
      for (const { before, row } of changed) {
        if (isActiveAdmin(before) && !isActiveAdmin(row)) await keepAnAdmin(change, row);
        const isPutOut = isActive(before) && !isActive(row) && viewer && viewer.userId !== row.id;
        if (isPutOut) await renewInviteCode(change);
        await bus.publish('access-changed', { productionId, userId: row.userId }, transaction);
      }
    },

    /** Takes everyone out of the departments that a production no longer has. */
    async onProductionWritten(change, [{ before, row }]) {
      const remains = (key) => findDepartment(row.departments, key);
      if (!before || before.departments.every(({ key }) => remains(key))) return;
      const affected = (await change.list('members')).filter(
        ({ departments }) => !departments.every(remains)
      );
      await change.updateMany(
        'members',
        affected.map((member) => [member, { departments: member.departments.filter(remains) }])
      );
    },
  };
}
