import { usualDepartments } from '@wingcall/rules/company/members.js';
import { randomUUID } from 'node:crypto';
import { Refusal } from '@wingcall/rules/errors.js';
import { productions } from '@wingcall/rules/productions/resources.js';
import { checkWholeRow } from '../../sync/edits.js';
import { createMemberService } from '../members/MemberService.js';
import { newInviteCode } from './inviteCodes.js';

export function createProductionService(context) {
  const { database, sync, limits, hub } = context;
  const { Membership, ProductionCounter } = database.models;
  const members = createMemberService(context);
  const spendGuess = limits.define('invite-guess', {
    points: 20,
    seconds: 600,
    message: 'Too many invite codes tried. Wait a few minutes.',
  });

  /** A person's productions, each with their `role` in it. */
  async function listFor({ userId }, where) {
    const memberships = await Membership.findAll({
      where: { ...where, id: userId, status: 'active' },
      raw: true,
    });
    const viewers = new Map(memberships.map((membership) => [membership.productionId, membership]));
    const rows = await sync.tables.productions.select({ id: [...viewers.keys()] });
    return rows.map((row) => ({
      ...productions.redact(viewers.get(row.id), row),
      role: viewers.get(row.id).role,
    }));
  }

  const findFor = async (actor, productionId) => (await listFor(actor, { productionId }))[0];

  return {
    listFor,
    findFor,

    /** Repeating a create with the same `id` answers with the first one's production. */
    async create(actor, { id = randomUUID(), ...input }) {
      checkWholeRow(productions, input);
      const existing = await findFor(actor, id);
      if (existing) return existing;

      await database.transaction(async (transaction) => {
        await ProductionCounter.create({ id }, { transaction });
        await sync.write({ productionId: id, transaction }, async (change) => {
          const own = { id, ownerId: actor.userId, inviteCode: newInviteCode() };
          await change.insert('productions', { ...productions.build(input), ...own });
          await members.admit(change, actor.userId, { role: 'admin', departments: [] });
        });
      });
      return findFor(actor, id);
    },

    /** Archiving would leave a running show that nobody could end. */
    async prepare(change, { values }) {
      if (values.archived && (await change.list('sessions', { endedAt: null })).length > 0)
        throw new Refusal('show_is_live', { message: 'A show is running. End it first.' });
      return values;
    },

    /** Devices do not follow an archived production, so they would not notice it reopening. */
    async announceReopening(change, [{ before, row }]) {
      if (!before?.archived || row.archived) return;
      const company = await change.list('members', { status: 'active' });
      const userIds = company.map(({ userId }) => userId);
      await hub.sendToUsers(userIds, { type: 'productions' }, change.transaction);
    },

    async join(actor, inviteCode) {
      await spendGuess(actor.userId);
      const [found] = await sync.tables.productions.select({ inviteCode });
      if (!found) throw new Refusal('unknown_invite');
      await sync.write({ productionId: found.id }, async (change) => {
        const production = await change.load('productions', found.id);
        if (production.inviteCode !== inviteCode) throw new Refusal('unknown_invite');
        if (production.archived) throw new Refusal('archived');
        const departments = usualDepartments('cast', production.departments);
        await members.admit(change, actor.userId, { role: 'cast', departments });
      });
      return findFor(actor, found.id);
    },
  };
}
