import { groupBy } from '@wingcall/rules/collections.js';
import { isActive } from '@wingcall/rules/company/members.js';
import { isRecipient, isUnreadBy } from '@wingcall/rules/notes/responses.js';
import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import { MINUTE_MS } from '@wingcall/rules/time.js';
import { Op } from 'sequelize';
import { reminderMail } from './reminderMail.js';

const REMIND_AFTER_MS = 15 * MINUTE_MS;
const oldestFirst = (a, b) => a.createdAt.localeCompare(b.createdAt);

/** Once a note has gone unread for a quarter of an hour, mails a person all their unread ones. */
export function createReminderService({ database, sync, jobs, notifier, settings }) {
  const { NoteReminder } = database.models;

  async function loadSubjects(productionId, reminders, transaction) {
    async function byId(kind, where) {
      const rows = await sync.tables[kind].select({ ...where, productionId }, transaction);
      return new Map(rows.map((row) => [row.id, row]));
    }
    const notes = await byId('notes', { id: [...new Set(reminders.map(({ noteId }) => noteId))] });
    const tied = (field) => ({ id: [...notes.values()].flatMap((note) => note[field] ?? []) });
    return {
      notes,
      production: (await byId('productions')).get(productionId),
      members: await byId('members'),
      cards: await byId('cards', tied('cardId')),
      beats: await byId('beats', tied('beatId')),
    };
  }

  function mailOf(notes, { production, members, cards, beats }) {
    const entries = notes.map(({ authorId, cardId, beatId, quote, text }) => ({
      author: members.get(authorId)?.displayName,
      cue: cards.has(cardId) && cueLabel(cards.get(cardId), production.departments),
      beat: beats.get(beatId)?.title,
      quote,
      text,
    }));
    return reminderMail(production, entries, `${settings.appUrl}/p/${production.id}/notes`);
  }

  async function remind({ productionId, seq }, transaction) {
    // The locks make two jobs take turns, so that no note is in two mails.
    const reminders = await NoteReminder.findAll({
      where: { productionId },
      order: ['noteId', 'userId'],
      lock: true,
      transaction,
      raw: true,
    });
    if (!reminders.some((reminder) => reminder.seq <= seq)) return;
    const subjects = await loadSubjects(productionId, reminders, transaction);
    const noteOf = ({ noteId }) => subjects.notes.get(noteId);

    const mailedIds = [];
    for (const [userId, own] of groupBy(reminders, (reminder) => reminder.userId)) {
      const member = subjects.members.get(userId);
      const isWaiting = (note) => isRecipient(member, note) && isUnreadBy(member, note);
      const unread = isActive(member) ? own.filter((one) => isWaiting(noteOf(one))) : [];
      if (!unread.some((reminder) => reminder.seq <= seq)) continue;
      const mail = mailOf(unread.map(noteOf).sort(oldestFirst), subjects);
      const senderId = unread.map((reminder) => noteOf(reminder).authorId);
      await notifier.email(userId, { kind: 'notes', senderId, ...mail }, transaction);
      mailedIds.push(userId);
    }
    const isSettled = { [Op.or]: [{ userId: mailedIds }, { seq: { [Op.lte]: seq } }] };
    const noteId = [...subjects.notes.keys()];
    await NoteReminder.destroy({ where: { noteId, ...isSettled }, transaction });
  }

  jobs.define('remind-of-notes', (payload) =>
    database.transaction((transaction) => remind(payload, transaction))
  );

  return {
    /** Takes the `{ noteId, userId }` pairs that this write gave out. */
    async schedule({ productionId, seq, transaction }, given) {
      if (given.length === 0) return;
      const inLockOrder = given.toSorted((a, b) => (a.userId < b.userId ? -1 : 1));
      await NoteReminder.bulkCreate(
        inLockOrder.map((pair) => ({ ...pair, productionId, seq })),
        { updateOnDuplicate: ['seq'], transaction }
      );
      const later = { transaction, delayMs: REMIND_AFTER_MS };
      await jobs.add('remind-of-notes', { productionId, seq }, later);
    },
  };
}
