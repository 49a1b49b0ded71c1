import { randomUUID } from 'node:crypto';
import { Refusal } from '../../rules/errors.js';
import { isEditor } from '../../rules/roles.js';
import { CALLS } from '../../rules/show/calls.js';
import { applyEvents, arrivalEvents, judgeCalls } from '../../rules/show/judgeCalls.js';
import { beatFrame, newShow } from '../../rules/show/showState.js';
import { SHOW_TIMING } from '../../rules/show/timing.js';

/** Performance sessions for the realtime stand-in. */
export function showEvents({ clock, connections }) {
  const sessions = new Map();
  const lastJoined = new Map();
  const now = () => new Date(clock.now()).toISOString();
  const seatedIn = (session) =>
    [...connections].filter((connection) => connection.session === session);

  function save(session, { show, numbers = session.numbers }) {
    const before = session.show;
    Object.assign(session, { show, numbers });
    if (show.revision === before.revision) return;
    for (const { send } of seatedIn(session)) send(beatFrame(session.id, show, before));
  }

  function sendState({ session, send }) {
    send(beatFrame(session.id, session.show));
  }

  function join({ sessionId }, connection) {
    const session = sessions.get(sessionId);
    if (!session) throw new Refusal('not_found');
    save(session, applyEvents(session.show, arrivalEvents(session.show, connection.viewer, now())));
    lastJoined.set(connection.viewer.deviceId, sessionId);
    sendState(Object.assign(connection, { session }));
  }

  function sync(frame, connection) {
    const sessionId = lastJoined.get(connection.viewer.deviceId);
    if (!sessionId) throw new Refusal('not_joined');
    join({ sessionId }, connection);
  }

  const calling = (type) => (frame, connection) => {
    const { session, viewer } = connection;
    if (!session) throw new Refusal('not_joined');
    if (!isEditor(viewer)) throw new Refusal('forbidden');
    try {
      save(
        session,
        judgeCalls(session, { actor: viewer, calls: [{ type, ...frame }], now: now() })
      );
    } catch (refusal) {
      sendState(connection);
      throw refusal;
    }
  };

  return {
    handlers: {
      join: { handle: join },
      sync: { handle: sync },
      ...Object.fromEntries(
        Object.entries(CALLS).map(([type, schema]) => [type, { schema, handle: calling(type) }])
      ),
    },

    startSession(caller) {
      const id = randomUUID();
      sessions.set(id, { id, show: newShow(caller), numbers: {}, silentMs: 0 });
      return id;
    },

    passTime(ms) {
      clock.advance(ms);
      for (const session of sessions.values()) {
        const hasCaller = seatedIn(session).some(
          ({ viewer }) => viewer.deviceId === session.show.callerDeviceId
        );
        session.silentMs = hasCaller || session.show.endedAt ? 0 : session.silentMs + ms;
        if (session.silentMs >= SHOW_TIMING.linkLostMs)
          save(session, applyEvents(session.show, [{ type: 'linkLost' }]));
      }
    },
  };
}
