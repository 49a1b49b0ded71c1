import { Refusal } from '@wingcall/rules/errors.js';
import { LIMITS } from '@wingcall/rules/limits.js';
import { isEditor } from '@wingcall/rules/roles.js';
import { departmentKey, id, instant, setOf } from '@wingcall/rules/schemas.js';
import { CALLS, mayAnswerFor } from '@wingcall/rules/show/calls.js';
import { arrivalEvents } from '@wingcall/rules/show/judgeCalls.js';
import { beatFrame } from '@wingcall/rules/show/showState.js';
import { z } from 'zod';
import { ACCESS } from '../../http/access.js';

const departments = setOf(departmentKey, LIMITS.departments);

export function showFrames({ rooms, records, shows, presence }) {
  function joinedRoom(connection) {
    const room = rooms.of(connection);
    if (!room) throw new Refusal('not_joined');
    return room;
  }

  const productionOf = (frame, connection) => joinedRoom(connection).record.productionId;
  const sendState = (connection, { record }) => connection.send(beatFrame(record.id, record.show));

  const callFrame = ([type, schema]) => ({
    type,
    schema,
    access: ACCESS.editor,
    productionOf,
    async handle({ frame, connection, viewer }) {
      const room = joinedRoom(connection);
      // A numbered move may be to a beat that is still in its device's outbox.
      const requiredBeatId = frame.n ? null : frame.beatId;
      try {
        const { refusal } = await shows.call(viewer, room.id, [{ type, ...frame }], {
          requiredBeatId,
        });
        if (refusal) throw refusal;
      } catch (error) {
        sendState(connection, room);
        throw error;
      }
    },
  });

  async function join({ frame, connection, viewer }) {
    const { show } = (await rooms.open(frame.sessionId)).record;
    const mayClaim = isEditor(viewer) && (show.callerDeviceId || !frame.background);
    if (mayClaim && arrivalEvents(show, viewer).length > 0)
      await shows.arrive(viewer, frame.sessionId);
    const room = await rooms.open(frame.sessionId);
    rooms.seat(connection, room, {
      viewer,
      departments: frame.departments,
      isBackground: frame.background,
    });
    sendState(connection, room);
    presence.greet(connection, room);
    await records.rememberJoin(connection, room.id);
  }

  /** A socket that has just reconnected is in no room yet, so it gets its device's last. */
  async function roomToSync(connection) {
    const sessionId = rooms.of(connection)?.id ?? (await records.lastJoinedBy(connection));
    if (!sessionId) throw new Refusal('not_joined');
    return rooms.open(sessionId);
  }

  return [
    {
      type: 'join',
      access: ACCESS.member,
      schema: z.object({
        sessionId: id,
        departments: departments.optional(),
        background: z.boolean().optional(),
      }),
      productionOf: async ({ sessionId }) => (await rooms.open(sessionId)).record.productionId,
      handle: join,
    },
    {
      type: 'sync',
      access: ACCESS.member,
      productionOf: async (frame, connection) => (await roomToSync(connection)).record.productionId,
      async handle({ connection, viewer }) {
        const room = await roomToSync(connection);
        if (room === rooms.of(connection)) sendState(connection, room);
        else await join({ frame: { sessionId: room.id }, connection, viewer });
      },
    },
    { type: 'leave', access: ACCESS.signedIn, handle: ({ connection }) => rooms.leave(connection) },
    {
      type: 'ready',
      access: ACCESS.member,
      schema: z.object({ standbyAt: instant, departments }),
      productionOf,
      async handle({ frame, connection, viewer }) {
        if (!frame.departments.every((key) => mayAnswerFor(viewer, key)))
          throw new Refusal('forbidden');
        await shows.happen(joinedRoom(connection).id, () => [
          { type: 'ready', userId: viewer.userId, ...frame },
        ]);
      },
    },
    ...Object.entries(CALLS).map(callFrame),
  ];
}
