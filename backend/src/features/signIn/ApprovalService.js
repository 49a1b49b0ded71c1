import { randomInt, randomUUID } from 'node:crypto';
import {
  APPROVAL,
  decideApproval,
  forApprover,
  forNewDevice,
  openApproval,
  pollApproval,
} from '@wingcall/rules/account/approvals.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { Op } from 'sequelize';
import { hashSecret, newSecret } from '../../services/IdentityService.js';

// Anyone can ask, so the push repeats nothing that the asker wrote.
const noticeOf = ({ id }) => ({
  kind: 'approvals',
  title: 'Is this you signing in?',
  body: 'A new device is asking to sign in to your account.',
  link: `/approve/${id}`,
});

/** Signing in a new device on the word of one that is signed in already. */
export function createApprovalService({ database, identity, hub, notifier, clock }) {
  const { SignInApproval, User, Device } = database.models;
  const windowStart = () => new Date(clock.now() - APPROVAL.windowMs);

  async function load(where, transaction) {
    const lock = Boolean(transaction);
    const approval = await SignInApproval.findOne({ where, lock, transaction, raw: true });
    if (!approval) throw new Refusal('not_found');
    return approval;
  }

  async function announce(stored, transaction) {
    const approval = forApprover(stored, clock.now());
    await hub.sendToUsers([approval.userId], { type: 'approval', approval }, transaction);
    return approval;
  }

  /** Of polls that arrive together, only the one that marks the request gets a session. */
  const collect = ({ id, userId, newDeviceName, platform }) =>
    database.transaction(async (transaction) => {
      const where = { id, isCollected: false };
      const [marked] = await SignInApproval.update({ isCollected: true }, { where, transaction });
      if (!marked) return {};
      return {
        ...(await identity.addDevice({ userId, name: newDeviceName, platform }, transaction)),
        user: await User.findByPk(userId, { transaction, raw: true }),
      };
    });

  return {
    request: ({ email, ...request }, networkAddress) =>
      database.transaction(async (transaction) => {
        const addressKey = identity.sign('approval', email);
        // Requests sent together take turns, so that all of them count against the limit.
        await database.sql('SELECT pg_advisory_xact_lock(hashtext($1))', [addressKey], transaction);
        const earlier = await SignInApproval.findAll({ where: { addressKey }, transaction });
        const user = await User.findOne({ where: { email }, transaction });
        const secret = newSecret();
        const approval = {
          ...openApproval(request, { earlier, networkAddress, randomInt, now: clock.now() }),
          id: randomUUID(),
          userId: user?.id ?? null,
          addressKey,
          secretHash: hashSecret(secret),
        };
        await SignInApproval.create(approval, { transaction });
        if (user) {
          await announce(approval, transaction);
          await notifier.push([user.id], noticeOf(approval), transaction);
        }
        return { ...forNewDevice(approval), secret };
      }),

    async poll(id, secret = '') {
      const approval = await load({ id, secretHash: hashSecret(secret) });
      const { status, signsIn } = pollApproval(approval, clock.now());
      return { status, ...(signsIn && (await collect(approval))) };
    },

    async listFor({ userId }) {
      const approvals = await SignInApproval.findAll({
        where: { userId, requestedAt: { [Op.gt]: windowStart() } },
        order: [['requestedAt', 'DESC']],
        raw: true,
      });
      return approvals.map((approval) => forApprover(approval, clock.now()));
    },

    async decide({ userId, deviceId }, id, decision) {
      const device = await Device.findByPk(deviceId, { rejectOnEmpty: new Refusal('signed_out') });
      const outcome = await database.transaction(async (transaction) => {
        const approval = await load({ id, userId }, transaction);
        const { status, refusal } = decideApproval(approval, decision, device, clock.now());
        await SignInApproval.update({ status }, { where: { id }, transaction });
        return { refusal, approval: await announce({ ...approval, status }, transaction) };
      });
      if (outcome.refusal) throw outcome.refusal;
      return outcome.approval;
    },

    forgetOld: () => SignInApproval.destroy({ where: { requestedAt: { [Op.lt]: windowStart() } } }),
  };
}
