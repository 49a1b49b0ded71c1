import { randomUUID } from 'node:crypto';
import { isInRoom } from '@wingcall/rules/chat/rooms.js';
import { sameValue } from '@wingcall/rules/collections.js';
import { isActive } from '@wingcall/rules/company/members.js';
import { findDepartment, newDepartmentKey } from '@wingcall/rules/departments.js';
import { Refusal, refuseField } from '@wingcall/rules/errors.js';
import { Op } from 'sequelize';
import { blockedBySql } from './BlockService.js';

function newRoom(values) {
  const id = randomUUID();
  return { id, remoteSid: `room:${id}`, department: null, memberIds: [], closed: false, ...values };
}

export function createRoomService({ database, hub }, { log }) {
  /** A removed department's room goes if it is empty. Otherwise it is closed, and can still be read. */
  async function retire(change, rooms) {
    if (rooms.length === 0) return;
    await log.takeTurn(change);
    const used = await database.sql(
      `SELECT room FROM unnest($1::uuid[]) AS room
       WHERE EXISTS (SELECT FROM messages WHERE "roomId" = room)`,
      [rooms.map(({ id }) => id)],
      change.transaction
    );
    // A renamed department's room is also what keeps its key from passing to a new department.
    const isKept = ({ id, name, department }) =>
      used.some(({ room }) => room === id) || newDepartmentKey([], name) !== department;
    const closing = rooms.filter(isKept).map((room) => [room, { closed: true }]);
    await change.updateMany('rooms', closing);
    const empty = rooms.filter((room) => !isKept(room));
    await change.remove('rooms', empty, { keepInHistory: false });
  }

  async function followDepartments(change, departments) {
    const rooms = await change.list('rooms', { kind: 'department' });
    const added = [];
    const changed = [];
    for (const { key, name } of departments) {
      const room = rooms.find(({ department }) => department === key);
      if (!room) added.push(newRoom({ kind: 'department', department: key, name }));
      else if (room.closed || room.name !== name) changed.push([room, { name, closed: false }]);
    }
    await change.insertMany('rooms', added);
    await change.updateMany('rooms', changed);
    const isLeftOver = (room) => !room.closed && !findDepartment(departments, room.department);
    await retire(change, rooms.filter(isLeftOver));
  }

  return {
    /** Gives a production its company room, and keeps one for each department. */
    async onProductionWritten(change, [{ before, row }]) {
      if (!before) {
        const { transaction } = change;
        await database.models.ChatCounter.create({ id: row.id }, { transaction });
        await change.insert('rooms', newRoom({ kind: 'company', name: 'Company' }));
      }
      if (!sameValue(before?.departments, row.departments))
        await followDepartments(change, row.departments);
    },

    /** Two people have one conversation in a production, whoever asks for it first. */
    async openDirect(change, partnerId) {
      const { userId } = change.viewer;
      if (partnerId === userId) throw refuseField('userId', 'Choose someone else to write to.');
      const memberIds = [userId, partnerId].sort();
      const [existing] = await change.list('rooms', { memberIds: { [Op.contains]: memberIds } });
      if (existing) return existing;
      if (!isActive(await change.find('members', partnerId))) throw new Refusal('not_found');
      return change.insert('rooms', newRoom({ kind: 'direct', name: 'Direct message', memberIds }));
    },

    /** The `room`, with all that `whyNotSpeak` asks about a person in it, in one query. */
    async standingIn(roomId, { userId, productionId }, transaction) {
      const [standing] = await database.sql(
        `SELECT to_json(room) AS room, member."userId", member.role, member.departments,
           (SELECT archived FROM productions WHERE id = $3),
           (SELECT max(until) FROM silences WHERE "productionId" = $3 AND "userId" = $2) AS "silencedUntil",
           ${blockedBySql('$2')} AS "blockedIds",
           cardinality(room."memberIds") > (
             SELECT count(*) FROM memberships
             WHERE "productionId" = $3 AND id = ANY (room."memberIds") AND status = 'active'
           ) AS "partnerLeft"
         FROM chat_rooms room JOIN memberships member USING ("productionId")
         WHERE room.id = $1 AND member.id = $2 AND "productionId" = $3 AND member.status = 'active'`,
        [roomId, userId, productionId],
        transaction
      );
      if (!standing || !isInRoom(standing, standing.room)) throw new Refusal('not_found');
      return standing;
    },

    /** A production's active members as they are now, each with their `blockedIds`. */
    listeners: (productionId) =>
      database.sql(
        `SELECT "userId", role, departments, ${blockedBySql('memberships.id')} AS "blockedIds"
         FROM memberships WHERE "productionId" = $1 AND status = 'active'`,
        [productionId]
      ),

    /** Moves a person's place on, or mutes the room, and tells their other devices. */
    async mark(viewer, { roomId, readPosition = 0, isMuted = null }) {
      const { userId, productionId } = viewer;
      await this.standingIn(roomId, viewer);
      const [stored] = await database.sql(
        `INSERT INTO room_marks ("roomId", "userId", "readPosition", "isMuted")
         SELECT $1, $2, least($3, revision), coalesce($4, false) FROM chat_counters WHERE id = $5
         ON CONFLICT ("roomId", "userId") DO UPDATE SET
           "readPosition" = greatest(room_marks."readPosition", excluded."readPosition"),
           "isMuted" = coalesce($4, room_marks."isMuted")
         RETURNING "roomId", "readPosition", "isMuted"`,
        [roomId, userId, readPosition, isMuted, productionId]
      );
      const mark = { productionId, ...stored };
      await hub.sendToUsers([userId], { type: 'room-mark', ...mark });
      return mark;
    },
  };
}
