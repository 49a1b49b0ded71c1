import {
  draftReport,
  isOpen,
  judgesOf,
  OUTCOMES,
  shouldHide,
} from '@wingcall/rules/chat/moderation.js';
import { isActive } from '@wingcall/rules/company/members.js';
import { Refusal, refuseField } from '@wingcall/rules/errors.js';
import { MINUTE_MS } from '@wingcall/rules/time.js';

const REPORTS = 'content-reports';

/** Reports and what admins do about them. Each step runs inside a `change` made by its viewer. */
export function createModerationService({ notifier }, { log, messages }) {
  /** These notices name nobody and quote nothing, since a locked screen shows them. */
  const notify = ({ productionId, transaction }, userIds, notice, screen) =>
    notifier.push(
      userIds,
      { ...notice, kind: 'moderation', link: `/p/${productionId}/${screen}` },
      transaction
    );

  const judgesFor = async (change, subjectId) =>
    judgesOf(subjectId, await change.list('members', { role: 'admin' }));

  /** Every decision starts here, so none goes unlogged or is made in an admin's own case. */
  async function record(change, entry) {
    const adminId = change.viewer.userId;
    if (!(await judgesFor(change, entry.subjectId)).includes(adminId))
      throw new Refusal('own_case');
    await change.insert('moderation-log', { ...entry, adminId });
  }

  async function settle(change, turn, message, action) {
    const messageId = message.id;
    await record(change, { action, messageId, subjectId: message.authorId });
    const status = action === 'dismissed' ? action : 'upheld';
    if (status === 'upheld') await messages.withdraw(change, turn, message, 'removed');
    else if (message.state === 'hidden') await log.revise(turn, messageId, { state: 'visible' });

    const open = await change.list(REPORTS, { messageId, status: 'open' });
    const outcomes = open.map((report) => [report, { status, decidedBy: change.viewer.userId }]);
    await change.updateMany(REPORTS, outcomes);
    const id = open.flatMap(({ reporterId }) => reporterId ?? []);
    const reporters = await change.list('members', { id, status: 'active' });
    const reporterIds = reporters.map(({ userId }) => userId);
    await notify(change, reporterIds, OUTCOMES[status], 'chat');
  }

  const endSilences = (change, rows) => change.remove('silences', rows, { keepInHistory: false });

  return {
    async report(change, { messageId, ...form }) {
      const reporterId = change.viewer.userId;
      const turn = await log.takeTurn(change);
      const { message } = await messages.load(messageId, change.viewer, turn);
      const earlier = await change.list(REPORTS, { messageId });
      const draft = draftReport(message, earlier, { ...form, reporterId });
      if (!draft) return earlier.findLast((report) => report.reporterId === reporterId);

      const report = await change.insert(REPORTS, draft);
      const hides = shouldHide(message, [...earlier, report]);
      if (hides) await log.revise(turn, messageId, { state: 'hidden' });
      if (hides || !earlier.some(isOpen)) {
        const title = hides ? 'A reported message is now hidden' : 'A message was reported';
        const notice = { title, body: 'It is waiting in the moderation queue.' };
        await notify(change, await judgesFor(change, message.authorId), notice, 'moderation');
      }
      return report;
    },

    /** Decides every open report of the same message. */
    async decide(change, reportId, status) {
      const report = await change.load(REPORTS, reportId);
      if (report.status === status) return report;
      if (!isOpen(report))
        throw new Refusal('already_decided', {
          message: 'An admin has already decided this report.',
        });
      const turn = await log.takeTurn(change);
      await settle(change, turn, await log.find(report.messageId, change.transaction), status);
      return change.load(REPORTS, reportId);
    },

    async acknowledge(change, reportId) {
      const report = await change.load(REPORTS, reportId);
      if (report.reporterId !== change.viewer.userId) throw new Refusal('forbidden');
      return change.update(REPORTS, report, { outcomeSeen: !isOpen(report) });
    },

    async remove(change, messageId) {
      const turn = await log.takeTurn(change);
      const { message } = await messages.load(messageId, change.viewer, turn);
      if (message.state !== 'removed') await settle(change, turn, message, 'removed');
    },

    async silence(change, { userId, minutes }) {
      if (userId === change.viewer.userId)
        throw refuseField('userId', 'You cannot silence yourself.');
      if (!isActive(await change.find('members', userId))) throw new Refusal('not_found');
      const until = new Date(Date.parse(change.now) + minutes * MINUTE_MS).toISOString();
      await record(change, { action: 'silenced', subjectId: userId, until });
      await endSilences(change, await change.list('silences', { userId }));
      return change.insert('silences', { userId, until });
    },

    async lift(change, silenceId) {
      const silence = await change.load('silences', silenceId);
      await record(change, { action: 'lifted', subjectId: silence.userId });
      await endSilences(change, [silence]);
    },
  };
}
