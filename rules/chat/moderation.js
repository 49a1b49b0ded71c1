import { groupBy } from '../collections.js';
import { isActive } from '../company/members.js';
import { Refusal, refuseField } from '../errors.js';
import { isAdmin } from '../roles.js';
import { CHAT_LIMITS } from './limits.js';
import { isVisible } from './messages.js';

export const REASON_NAMES = { spam: 'Spam', abuse: 'Abuse', other: 'Other' };

/** What a reporter is told of each outcome. */
export const OUTCOMES = {
  upheld: {
    title: 'Your report was upheld',
    body: 'An admin removed the message. Thank you for speaking up.',
  },
  dismissed: {
    title: 'Your report was reviewed',
    body: 'An admin decided not to remove the message. You can still block its sender.',
  },
};

export const isOpen = (report) => report.status === 'open';

/**
 * The report to add, with its own copy of the evidence. It is null if this person's earlier report
 * is still open, or was about the same words.
 */
export function draftReport(message, earlier, { reporterId, reason, comment }) {
  if (message.authorId === reporterId)
    throw refuseField('messageId', 'You cannot report your own message. Delete it instead.');
  const { id: messageId, roomId, authorId, text, fileId, createdAt: sentAt } = message;
  const isGone = !isVisible(message) && message.state !== 'hidden';
  const own = earlier.filter((report) => report.reporterId === reporterId);
  if (own.some((report) => isGone || isOpen(report) || report.text === text)) return null;
  if (isGone) throw new Refusal('message_withdrawn');
  const evidence = { messageId, roomId, authorId, text, fileId, sentAt };
  return { ...evidence, reporterId, reason, comment, status: 'open' };
}

/** Someone whose report of a message was dismissed no longer counts towards hiding it. */
export function shouldHide(message, reports) {
  const overruled = new Set(
    reports.filter(({ status }) => status === 'dismissed').map(({ reporterId }) => reporterId)
  );
  const counted = reports.filter((report) => isOpen(report) && !overruled.has(report.reporterId));
  return isVisible(message) && counted.length >= CHAT_LIMITS.reportsToHide;
}

/** The admins who may decide about a person: the others, unless there are none. */
export function judgesOf(subjectId, members) {
  const admins = members.filter((member) => isActive(member) && isAdmin(member));
  const others = admins.filter(({ userId }) => userId !== subjectId);
  return (others.length > 0 ? others : admins).map(({ userId }) => userId);
}

/** The moderation queue: open reports by message, the most reported first. */
export const openCases = (reports) =>
  [...groupBy(reports.filter(isOpen), ({ messageId }) => messageId)]
    .map(([id, own]) => ({ id, reports: own }))
    .sort((a, b) => b.reports.length - a.reports.length);

export function assertMayBlock({ userId }, blockedId) {
  if (blockedId === userId) throw refuseField('blockedId', 'You cannot block yourself.');
}
