import { omit, pick } from '@wingcall/rules/collections.js';
import { hearBeat, leavesGap, NOTHING_HEARD } from '@wingcall/rules/show/following.js';
import { newShow } from '@wingcall/rules/show/showState.js';
import { parseCursor } from '@wingcall/rules/sync/cursor.js';
import { createStore } from 'zustand/vanilla';
import { together } from '../../utils/emitter.js';
import { createCallSender } from './callSender.js';
import { deliveredNumber, newRun, owesServer, withShow } from './run.js';
import { createRunDisk } from './runDisk.js';
import { createTapGuard } from './tapGuard.js';

// Long enough for a new beat to be painted before the disk is touched.
const SAVE_AFTER_MS = 50;

/** The shows that this device calls or follows, by session id. */
export function createRunStore(given) {
  const {
    services: { socket, clock, newId },
    stores,
    storage,
    userId,
  } = given;
  const { deviceId } = stores.auth.getState();
  const { fail } = stores.feedback.getState();
  const disk = createRunDisk(storage.within('runs'));
  const saveTimers = {};
  const isSecondTap = createTapGuard();

  return createStore((set, get) => {
    const runs = () => get().runs;
    const epochOf = ({ productionId }) =>
      parseCursor(stores.views.getState()[productionId]?.cursor)?.epoch;

    function save(id) {
      delete saveTimers[id];
      const run = runs()[id];
      const isWorthKeeping = run && !run.refusal && (owesServer(run) || !run.show?.endedAt);
      return (isWorthKeeping ? disk.saveHead(run) : disk.erase(id)).catch(fail);
    }

    const put = (run) => set({ runs: { ...runs(), [run.session.id]: withShow(run, deviceId) } });

    function change(id, patchOf) {
      if (!runs()[id]) return;
      put({ ...runs()[id], ...patchOf(runs()[id]) });
      saveTimers[id] ??= setTimeout(save, SAVE_AFTER_MS, id);
    }

    function hear(frame) {
      change(frame.sessionId, (run) => {
        if (leavesGap(run.heard, frame)) socket.send({ type: 'sync' });
        const heard = hearBeat(run.heard, frame, clock.now());
        const after = withShow({ ...run, heard }, deviceId);
        const hasLostCall =
          run.holdsCall && (!after.holdsCall || (after.show.endedAt && !run.show.endedAt));
        if (hasLostCall)
          return { heard, lostCall: run.lostCall ?? { beatId: run.show.currentBeatId } };
        return after.holdsCall && !after.show.endedAt ? { heard, lostCall: null } : { heard };
      });
    }

    /** Drops runs that ended unseen or whose production was left, and forgets a restored server's. */
    function reconcile() {
      const { productions } = stores.directory.getState();
      for (const run of Object.values(runs())) {
        const { id, productionId } = run.session;
        const isLeft =
          productions?.every((production) => production.id !== productionId) &&
          !epochOf(run.session);
        const isOver =
          stores.views.getState()[productionId]?.tables.sessions.get(id)?.endedAt &&
          !run.isOpen &&
          !owesServer(run);
        const epoch = epochOf(run.session) ?? run.epoch;
        if (isLeft || isOver) {
          set({ runs: omit(runs(), [id]) });
          save(id);
        } else if (epoch !== run.epoch) {
          change(id, () => ({
            epoch,
            ...(!run.needsStart && { heard: NOTHING_HEARD, answeredNumber: 0 }),
          }));
          sender.catchUpNow().then(() => socket.send({ type: 'sync' }));
        }
      }
    }

    const sender = createCallSender(given, { runs, change, hear });

    function open(row, rest) {
      const session = pick(row, ['id', 'productionId', 'runsheetId', 'kind']);
      put({
        ...newRun(session),
        openedAt: clock.now(),
        epoch: epochOf(session),
        ...runs()[row.id],
        isOpen: true,
        ...rest,
      });
    }

    return {
      runs: {},
      countUnsent: () => Object.values(runs()).reduce((count, run) => count + run.unsent.length, 0),
      load: async () => (await disk.readAll()).forEach(put),
      start: () =>
        together(
          socket.on('beat', hear),
          stores.views.subscribe(reconcile),
          stores.directory.subscribe(reconcile),
          sender.start()
        ),
      catchUp: sender.catchUpNow,
      open,

      /** Starts a show on this device, online or not, and returns its session's id. */
      begin(session) {
        const id = newId();
        open(
          { ...session, id },
          {
            needsStart: true,
            heard: { ...NOTHING_HEARD, confirmed: newShow({ userId, deviceId }) },
          }
        );
        save(id);
        sender.catchUpNow();
        return id;
      },

      /** Makes one of `CALLS`. Returns it, or nothing if it was a double tap or not ours to make. */
      call(id, fields) {
        const run = runs()[id];
        if (!run.holdsCall || run.show.endedAt) return undefined;
        if (isSecondTap(fields)) return undefined;
        const n = Math.max(run.calls.at(-1)?.n ?? 0, deliveredNumber(run, deviceId)) + 1;
        const call = { ...fields, n, at: new Date(clock.now()).toISOString() };
        put({ ...run, calls: [...run.calls, call] });
        sender.send(runs()[id], call);
        disk.saveCall(id, call).catch(fail);
        return call;
      },

      dismissLostCall: (id) => change(id, () => ({ lostCall: null })),
    };
  });
}
