import { pick, sameValue } from '@wingcall/rules/collections.js';
import { excerpt } from '@wingcall/rules/excerpt.js';
import {
  isAuthor,
  isRecipient,
  isUnreadBy,
  recipientsOf,
  UNANSWERED,
  withoutResponses,
  withResponse,
} from '@wingcall/rules/notes/responses.js';
import { checkDepartments, checkPeople } from '../members/checkRecipients.js';
import { createReminderService } from './ReminderService.js';

const PUSH_CHARS = 180;
const askingOf = (note) => note && pick(note, ['askedSeq', 'toUserIds', 'toDepartments']);

export function createNoteService(context) {
  const { database, notifier } = context;
  const reminders = createReminderService(context);

  const askAgain = (change, note) =>
    change.update('notes', note, { ...UNANSWERED, askedSeq: change.seq });

  /** Written apart from the field merge, where two people's answers would be a conflict. */
  async function answer(change, note, status) {
    const { viewer, edit } = change;
    if (!isAuthor(viewer, note) && edit.baseSeq < note.askedSeq) return;
    const at = new Date(edit.at).toISOString();
    const answered = withResponse(note, { userId: viewer.userId, status, at });
    if (answered !== UNANSWERED) await change.update('notes', note, answered);
    else if (note.status !== 'open') await askAgain(change, note);
  }

  /** Otherwise a note handed on to someone else would still read as done. */
  async function dropAnswersOfThoseTakenOff(change, { before, row }) {
    const answerers = await change.list('members', { id: Object.keys(row.responses) });
    const takenOff = answerers
      .filter((one) => !isAuthor(one, row) && isRecipient(one, before) && !isRecipient(one, row))
      .map(({ userId }) => userId);
    if (takenOff.length > 0) await change.update('notes', row, withoutResponses(row, takenOff));
  }

  async function announce(change, pairs) {
    const { productionId, transaction } = change;
    const members = await change.list('members');
    const given = [];
    for (const { before, row: note } of pairs) {
      const hadIt = (member) => before?.askedSeq === note.askedSeq && isRecipient(member, before);
      const userIds = recipientsOf(note, members)
        .filter((member) => isUnreadBy(member, note) && !hadIt(member))
        .map(({ userId }) => userId);
      const author = members.find(({ userId }) => userId === note.authorId);
      const notice = {
        kind: 'notes',
        senderId: note.authorId,
        title: author?.displayName ? `Note from ${author.displayName}` : 'A note for you',
        body: excerpt(note.text, PUSH_CHARS),
        link: `/p/${productionId}/notes/${note.id}`,
      };
      await notifier.push(userIds, notice, transaction);
      given.push(...userIds.map((userId) => ({ noteId: note.id, userId })));
    }
    await reminders.schedule(change, given);
  }

  return {
    async prepare(change, edit) {
      const { status, isRead, ...values } = edit.values;
      await checkPeople(change, 'toUserIds', edit);
      await checkDepartments(change, 'toDepartments', edit);
      if (!edit.row) return { ...values, ...UNANSWERED };
      if (status || isRead) await answer(change, edit.row, status);
      return values;
    },

    async onWritten(change, pairs) {
      const asked = [];
      for (const { before, row } of pairs) {
        const isReworded = before && before.text !== row.text && row.askedSeq !== change.seq;
        if (isReworded) await askAgain(change, row);
        else if (!sameValue(askingOf(before), askingOf(row))) asked.push({ before, row });
      }
      for (const pair of asked) if (pair.before) await dropAnswersOfThoseTakenOff(change, pair);
      if (asked.length > 0) await announce(change, asked);
    },

    /** Notes that a person wrote only to themselves go with them. The rest are the company's. */
    async erasePrivate(change, userId) {
      const audience = { authorId: userId, toUserIds: [userId], toDepartments: [] };
      const written = await change.list('notes', { authorId: userId });
      const isPrivate = (note) => sameValue(pick(note, Object.keys(audience)), audience);
      await change.remove('notes', written.filter(isPrivate), { keepInHistory: false });
      await database.sql(
        `DELETE FROM history_entries WHERE "productionId" = $1 AND kind = 'notes' AND audience = $2`,
        [change.productionId, JSON.stringify(audience)],
        change.transaction
      );
    },
  };
}
