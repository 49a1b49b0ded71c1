import { randomUUID } from 'node:crypto';
import {
  invitedAs,
  isActive,
  isInvited,
  MOST_INVITATIONS,
} from '@wingcall/rules/company/members.js';
import { Refusal, refuseField } from '@wingcall/rules/errors.js';
import { members as resource } from '@wingcall/rules/productions/resources.js';
import { retryUnlessFinal } from '../../services/SmtpMailSender.js';
import { checkDepartments } from './checkRecipients.js';
import { invitationMail } from './invitationMail.js';
import { createMemberService } from './MemberService.js';

/** Invitations by email. Nothing that an admin waits for or sees here depends on `users`. */
export function createInvitationService(context) {
  const { database, sync, jobs, limits, hub, mailSender, settings } = context;
  const { User, DeclinedInvitation } = database.models;
  const members = createMemberService(context);
  const spendInvitation = limits.define('invitation', {
    points: 300,
    seconds: 86_400,
    message: 'You can send 300 invitations a day. Share the invite code instead.',
  });
  const spendRepeat = limits.define('invitation-repeat', {
    points: 5,
    seconds: 86_400,
    message: 'You can send 5 invitations a day to one address.',
  });

  async function send({ productionId, id, inviterId }) {
    const rows = await sync.tables.members.select({ productionId, id: [id, inviterId] });
    const [production] = await sync.tables.productions.select({ productionId });
    const invited = rows.find(isInvited);
    if (!invited || !production) return;
    const user = await User.findOne({ where: { email: invited.email } });
    if (user) await hub.sendToUsers([user.id], { type: 'productions' });

    const inviterName = rows.find((row) => row.id === inviterId)?.displayName;
    const link = `${settings.appUrl}/invitation/${id}`;
    const mail = invitationMail({ production, invited, inviterName, link });
    await mailSender.send({ to: invited.email, ...mail }).catch(retryUnlessFinal);
  }
  jobs.define('send-invitation', send);

  async function addressedTo({ userId }) {
    const rows = await database.sql(
      `SELECT m.id, m."productionId", m.role, m.departments, m.title,
              p.name, p.genre, p.departments AS "allDepartments",
              p."startDate"::text, p."endDate"::text, declined.id IS NOT NULL AS "isDeclined"
       FROM users JOIN memberships m ON m.email = users.email AND m.status = 'invited'
       JOIN productions p ON p.id = m."productionId" AND NOT p.archived
       LEFT JOIN declined_invitations declined ON declined.id = m.id
       WHERE users.id = $1 ORDER BY m."createdAt"`,
      [userId]
    );
    return rows.map(({ allDepartments, ...row }) => ({
      ...row,
      invitedAs: invitedAs(row, allDepartments),
    }));
  }

  async function find(actor, id) {
    const found = (await addressedTo(actor)).find((invitation) => invitation.id === id);
    if (!found) throw new Refusal('unknown_invitation');
    return found;
  }

  return {
    addressedTo,

    /** Called before the write, since the limiter needs a connection of its own. */
    async spend({ userId }, email) {
      await spendRepeat(`${userId} ${email}`);
      await spendInvitation(userId);
    },

    /** Inviting an address again changes its invitation and sends it again. */
    async invite(change, { email, ...grant }) {
      const { productionId, transaction, viewer } = change;
      await checkDepartments(change, 'departments', { values: grant });
      const everyone = await change.list('members');
      const known = everyone.filter((member) => member.email === email);
      if (known.some(isActive)) throw refuseField('email', 'They are already in the company.');
      const earlier = known.find(isInvited);
      if (!earlier && everyone.filter(isInvited).length >= MOST_INVITATIONS) {
        throw new Refusal('over_limit', {
          message: `At most ${MOST_INVITATIONS} invitations can wait. Withdraw some first.`,
        });
      }

      const id = earlier?.id ?? randomUUID();
      await DeclinedInvitation.destroy({ where: { id }, transaction });
      const job = { productionId, id, inviterId: viewer.userId };
      await jobs.add('send-invitation', job, { transaction, maxAttempts: 12 });
      if (earlier) return change.update('members', earlier, grant);
      const placeholder = { id, userId: id, displayName: '', email, accessSeq: change.seq };
      return change.insert(
        'members',
        resource.build({ ...placeholder, ...grant, status: 'invited' })
      );
    },

    /** Resolves to the production's id. */
    async accept(actor, id) {
      const { productionId } = await find(actor, id);
      await sync.write({ productionId }, async (change) => {
        if (!(await change.find('members', id))) throw new Refusal('unknown_invitation');
        await members.admit(change, actor.userId);
      });
      return productionId;
    },

    /** Not a write to the production, whose moving cursor would tell of it. */
    async decline(actor, id) {
      await find(actor, id);
      await database.sql(
        `INSERT INTO declined_invitations SELECT id, "productionId" FROM memberships
         WHERE id = $1 FOR KEY SHARE ON CONFLICT DO NOTHING`,
        [id]
      );
    },
  };
}
