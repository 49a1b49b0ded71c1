import { sameValue } from '@wingcall/rules/collections.js';
import { isActive } from '@wingcall/rules/company/members.js';
import { wantsNotification } from '@wingcall/rules/PushGateway.js';
import { DAY_MS, MINUTE_MS } from '@wingcall/rules/time.js';
import { isFinalRefusal, isRefusal } from '../../services/SmtpMailSender.js';
import { loadDocument } from './loadDocument.js';
import { reportMail } from './reportMail.js';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 5 * MINUTE_MS;
const GIVE_UP_AFTER_MS = 2 * DAY_MS;

/** Mails a published report to each reader once, and keeps the outcome in the report's `delivery`. */
export function createDeliveryService(context) {
  const { database, sync, jobs, clock, settings, mailSender, logger } = context;
  const { ReportMail, User } = database.models;

  function queue({ productionId, transaction }, reportId, { delayMs, ...progress } = {}) {
    const job = { productionId, reportId, since: clock.now(), round: 0, ...progress };
    return jobs.add('mail-report', job, { transaction, delayMs, key: `mail-report:${reportId}` });
  }

  async function summarise(reportId, transaction, isRetrying = false) {
    const where = { reportId };
    const copies = await ReportMail.findAll({ where, order: ['userId'], transaction, raw: true });
    const idsIn = (wanted) =>
      copies.filter(({ state }) => state === wanted).map(({ userId }) => userId);
    const waiting = idsIn('waiting').length;
    return {
      sent: idsIn('sent').length,
      waiting,
      isRetrying: isRetrying && waiting > 0,
      declinedIds: idsIn('declined'),
      failedIds: idsIn('failed'),
    };
  }

  /** Resolves to the copy's new state, or throws if the mail server takes no mail at all. */
  async function sendCopy(report, content, user) {
    const messageId = `<${report.id}.${user.id}@${new URL(settings.publicUrl).hostname}>`;
    try {
      await mailSender.send({ ...content, messageId, to: user.email });
      return 'sent';
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return isFinalRefusal(error) ? 'failed' : 'waiting';
    }
  }

  /** The mail is written afresh each round, so an incident made confidential meanwhile stays out. */
  async function sendWaiting(report) {
    const { productionId, id: reportId } = report;
    const copies = await ReportMail.findAll({ where: { reportId, state: 'waiting' }, raw: true });
    const where = { id: copies.map(({ userId }) => userId) };
    const members = await sync.tables.members.select({ ...where, productionId });
    const activeIds = new Set(members.filter(isActive).map(({ id }) => id));
    const link = `${settings.appUrl}/p/${productionId}/reports/${reportId}`;
    const content = reportMail(await loadDocument(sync, report), link);

    for (const user of await User.findAll({ where, raw: true })) {
      const { id, notificationSettings } = user;
      const wantsIt =
        activeIds.has(id) && wantsNotification(notificationSettings, 'reports', 'email');
      const state = wantsIt ? await sendCopy(report, content, user) : 'declined';
      await ReportMail.update({ state }, { where: { reportId, userId: id } });
    }
  }

  async function recordRound(change, job) {
    const { transaction } = change;
    const { reportId, since, round } = job;
    if (clock.now() - since > GIVE_UP_AFTER_MS) {
      const where = { reportId, state: 'waiting' };
      await ReportMail.update({ state: 'failed' }, { where, transaction });
    }
    const report = await change.find('reports', reportId);
    const delivery = await summarise(reportId, transaction, true);
    if (report && !sameValue(delivery, report.delivery))
      await change.update('reports', report, { delivery });
    if (delivery.waiting === 0) return;
    const delayMs = Math.min(FIRST_RETRY_MS * 2 ** round, LONGEST_RETRY_MS);
    await queue(change, reportId, { since, round: round + 1, delayMs });
  }

  jobs.define('mail-report', async ({ productionId, ...job }) => {
    const [report] = await sync.tables.reports.select({ productionId, id: job.reportId });
    if (!report) return;
    await sendWaiting(report).catch(({ name, code, responseCode }) =>
      logger.warn({ reportId: report.id, name, code, responseCode }, 'A report was not mailed')
    );
    await sync.write({ productionId }, (change) => recordRound(change, job));
  });

  return {
    /** Resolves to the report's first `delivery`. */
    async begin(change, reportId, userIds) {
      const { productionId, transaction } = change;
      const copies = userIds.map((userId) => ({
        productionId,
        reportId,
        userId,
        state: 'waiting',
      }));
      await ReportMail.bulkCreate(copies, { transaction });
      await queue(change, reportId);
      return summarise(reportId, transaction);
    },

    async retryFailed(change, report) {
      const { transaction } = change;
      // While copies wait, a job is at work on them, and a second one could send them twice.
      if (!report.delivery || report.delivery.waiting > 0) return report;
      const where = { reportId: report.id, state: 'failed' };
      const [count] = await ReportMail.update({ state: 'waiting' }, { where, transaction });
      if (count > 0) await queue(change, report.id);
      return change.update('reports', report, {
        delivery: await summarise(report.id, transaction),
      });
    },

    /** Deleting a report stops its mail, so restoring it starts that again. */
    async resumeRestored(change, pairs) {
      for (const { before, row } of pairs) {
        if (!before && row.delivery?.waiting > 0) await queue(change, row.id);
      }
    },
  };
}
