import { randomUUID } from 'node:crypto';
import { isEditor } from '@wingcall/rules/roles.js';
import { SHOW_TIMING } from '@wingcall/rules/show/timing.js';

const GLANCE_MS = 250;
const ROUND_MS = 1_000;
const FOLLOWER_AWAY_MS = 4_000;

const since = (moment) => performance.now() - moment;

/**
 * Who is in each show. Every second, each process tells the others whom it has, and pauses shows
 * whose caller no process has heard. Durations use the monotonic clock.
 */
export function createPresence({ bus, hub, clock, logger }, { rooms, records, shows }) {
  const origin = randomUUID();
  let running = null;

  /** How long ago the calling device was last known to be here, judged by a round trip. */
  function callerAgeHere({ record, seats }) {
    let age = Infinity;
    for (const connection of hub.inChannel(`device:${record.show.callerDeviceId}`)) {
      const seat = seats.get(connection);
      if (!seat || !isEditor(seat.viewer)) continue;
      age = Math.min(age, since(connection.watchClosely()));
    }
    return age;
  }

  const callerAge = (room) =>
    Math.min(
      callerAgeHere(room),
      ...[...room.elsewhere.values()].map((news) => (news.callerAge ?? Infinity) + since(news.at))
    );

  const peopleHere = ({ seats }) =>
    [...seats]
      .filter(
        ([connection, seat]) => !seat.isBackground && since(connection.heardAt) < FOLLOWER_AWAY_MS
      )
      .map(([{ userId, deviceId }, seat]) => ({
        userId,
        deviceId,
        departments: seat.departments ?? seat.viewer.departments,
      }));

  const peopleIn = (room) => [
    ...peopleHere(room),
    ...[...room.elsewhere.values()].flatMap((news) =>
      since(news.at) < FOLLOWER_AWAY_MS ? news.people : []
    ),
  ];

  /** Each person once, with the departments that any of their devices follow. */
  function following(room) {
    const people = {};
    for (const { userId, deviceId, departments } of peopleIn(room)) {
      if (deviceId !== room.record.show.callerDeviceId)
        people[userId] = [...new Set([...(people[userId] ?? []), ...departments])];
    }
    return people;
  }

  /** Followers hear only whether the caller is there, so that a full house costs no more to tell. */
  function tellIfCallerChanged(room) {
    const callerHere = callerAge(room) < SHOW_TIMING.callerAwayMs;
    if (room.callerHere === callerHere) return;
    room.callerHere = callerHere;
    const frame = hub.encode({ type: 'presence', sessionId: room.id, callerHere });
    for (const connection of room.seats.keys()) connection.send(frame);
  }

  function tellCallerWhoFollows(room) {
    for (const connection of hub.inChannel(`device:${room.record.show.callerDeviceId}`)) {
      const seat = room.seats.get(connection);
      const frame =
        seat && hub.encode({ type: 'presence', sessionId: room.id, following: following(room) });
      if (seat && !seat.lastTold?.equals(frame)) connection.send((seat.lastTold = frame));
    }
  }

  async function round() {
    rooms.tidy();
    const live = rooms.all().filter(({ record }) => !record.show.endedAt);
    live.forEach(tellCallerWhoFollows);
    const news = live.map((room) => ({
      id: room.id,
      callerAge: callerAgeHere(room),
      people: peopleHere(room),
    }));
    if (news.length > 0) await bus.publish('show-presence', { origin, news });

    const called = live.filter((room) => callerAgeHere(room) < SHOW_TIMING.callerAwayMs);
    if (called.length > 0)
      await records.hearCallers(
        called.map(({ id }) => id),
        clock.now()
      );
    for (const { id, record } of called.filter((room) => room.record.show.linkLost)) {
      await shows.arrive(
        { userId: record.show.callerId, deviceId: record.show.callerDeviceId },
        id
      );
    }
    for (const id of await records.withCallerSilentSince(clock.now() - SHOW_TIMING.linkLostMs)) {
      // A caller whose moves still get through is slow, not lost.
      const isSilent = ({ endedAt, movedAt }) =>
        !endedAt && !(clock.now() - Date.parse(movedAt) < SHOW_TIMING.linkLostMs);
      await shows.happen(id, ({ show }) => (isSilent(show) ? [{ type: 'linkLost' }] : []));
    }
  }

  function startRound() {
    running ??= round()
      .catch((err) => logger.warn({ err }, 'Presence could not be checked'))
      .finally(() => (running = null));
  }

  bus.subscribe('show-presence', ({ origin: sender, news }) => {
    if (sender === origin) return;
    for (const { id, ...told } of news)
      rooms.get(id)?.elsewhere.set(sender, { ...told, at: performance.now() });
  });

  const timers = [
    setInterval(() => rooms.all().forEach(tellIfCallerChanged), GLANCE_MS),
    setInterval(startRound, ROUND_MS),
  ];

  return {
    greet(connection, room) {
      const before = room.callerHere;
      tellIfCallerChanged(room);
      if (before === room.callerHere)
        connection.send({ type: 'presence', sessionId: room.id, callerHere: before });
    },

    /** The device on which a person is following a show, or null. */
    async deviceOf(sessionId, userId) {
      return (
        peopleIn(await rooms.open(sessionId)).findLast((person) => person.userId === userId)
          ?.deviceId ?? null
      );
    },

    async stop() {
      timers.forEach(clearInterval);
      await running;
    },
  };
}
