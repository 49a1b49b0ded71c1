import { pick } from '@wingcall/rules/collections.js';
import { Refusal, refuseField } from '@wingcall/rules/errors.js';
import { isEditor } from '@wingcall/rules/roles.js';
import { mayHandOver, mayTakeCall } from '@wingcall/rules/show/calls.js';
import { applyEvents, arrivalEvents, judgeCalls } from '@wingcall/rules/show/judgeCalls.js';
import { sessions } from '@wingcall/rules/show/resources.js';
import { applyEvent, newShow } from '@wingcall/rules/show/showState.js';
import { leftRunningSince } from '@wingcall/rules/show/timing.js';
import { createShowWriter } from './showWriter.js';

/** Everything that starts, moves, hands over or ends a show. */
export function createShowService(context, { records, rooms }) {
  const { sync, clock } = context;
  const write = createShowWriter(context, { records, rooms });
  const now = () => new Date(clock.now()).toISOString();

  /** Applies the events that `eventsFor(record)` gives, which the server makes rather than the caller. */
  const happen = (sessionId, eventsFor) =>
    write(sessionId, (record) => {
      const { show, log } = applyEvents(
        record.show,
        eventsFor(record).map((event) => ({ at: now(), ...event }))
      );
      return {
        show: { ...show, lastNumber: record.numbers[show.callerDeviceId] ?? 0 },
        numbers: record.numbers,
        log,
      };
    });

  /**
   * A show that was started offline may find another one live, or its runsheet deleted. It is then
   * stored as ended, to keep its log.
   */
  async function start(change, input, { keepIfLate = false } = {}) {
    const { runsheetId } = input;
    const deleted =
      keepIfLate &&
      !(await change.find('runsheets', runsheetId)) &&
      (await change.findDeleted('runsheets', runsheetId));
    const { title } = deleted || (await change.load('runsheets', runsheetId));
    const [live] = await change.list('sessions', { runsheetId, endedAt: null });
    if (live && !keepIfLate) throw new Refusal('show_is_live', { sessionId: live.id });
    const ready = newShow(change.viewer);
    const show = live || deleted ? applyEvent(ready, { type: 'end', at: change.now }) : ready;
    const row = await change.insert('sessions', {
      ...sessions.build(input),
      title,
      ...pick(show, ['callerId', 'state', 'revision', 'endedAt']),
    });
    await records.begin(row.id, show, change.transaction);
    await records.hearCallers([row.id], change.now, change.transaction);
    return row;
  }

  /** A show that nobody ended gives way to one that is being called. */
  async function endIfLeftRunning(viewer, runsheetId, { except }) {
    const [live] = await sync.list(viewer, 'sessions', { runsheetId, endedAt: null });
    if (!live || live.id === except) return;
    await happen(live.id, ({ show }) =>
      leftRunningSince(show, now()) ? [{ type: 'end', userId: viewer.userId }] : []
    );
  }

  const call = (actor, sessionId, calls, options) =>
    write(
      sessionId,
      (record) => judgeCalls(record, { actor, calls, now: now(), isBatch: options.caughtUp }),
      options
    );

  return {
    start,
    happen,
    call,

    async arrive(actor, sessionId) {
      await records.hearCallers([sessionId], now());
      await happen(sessionId, ({ show }) => arrivalEvents(show, actor, now()));
    },

    /** What a device called without the server, in one piece. */
    async catchUp(viewer, id, { start: started, calls }) {
      const { productionId } = viewer;
      if (started) {
        await endIfLeftRunning(viewer, started.runsheetId, { except: id });
        await sync.write(
          { productionId, actor: viewer },
          async (change) =>
            (await change.find('sessions', id)) ??
            start(change, { id, ...started }, { keepIfLate: true })
        );
      } else await sync.get(viewer, 'sessions', id);
      const { record, refusal } = await call(viewer, id, calls, { caughtUp: true });
      return { show: record.show, ignoredBecause: refusal?.code ?? null };
    },

    async handOver(viewer, sessionId, callerId, deviceFollowing) {
      const isTaking = callerId === viewer.userId;
      const [heir] = await sync.list(viewer, 'members', { id: callerId, status: 'active' });
      await happen(sessionId, ({ show }) => {
        if (!(isTaking ? mayTakeCall : mayHandOver)(viewer, show, now())) {
          throw new Refusal('forbidden', {
            message: 'While the caller is connected, only they or an admin can pass the call on.',
          });
        }
        if (!heir || !isEditor(heir))
          throw refuseField('callerId', 'Only an admin or a stage manager can call a show.');
        if (!isTaking && callerId === show.callerId) return [];
        return [
          {
            type: 'handover',
            userId: viewer.userId,
            callerId,
            callerDeviceId: isTaking ? viewer.deviceId : deviceFollowing,
          },
        ];
      });
    },

    /** For a show that its caller left running. */
    close: (viewer, sessionId) =>
      happen(sessionId, ({ show }) => {
        if (!mayTakeCall(viewer, show, now())) throw new Refusal('not_caller');
        return [{ type: 'end', userId: viewer.userId }];
      }),
  };
}
