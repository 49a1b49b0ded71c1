import { groupBy } from '@wingcall/rules/collections.js';
import { NOTHING_HEARD } from '@wingcall/rules/show/following.js';

/** Runs on the device, apart from the outbox. Each call is a key of its own, written once. */
export function createRunDisk(storage) {
  return {
    async readAll() {
      const byRun = groupBy(await storage.entries(), ([key]) => key.split('/')[0]);
      const runs = [...byRun].flatMap(([id, entries]) => {
        const [, head] = entries.find(([key]) => key === `${id}/head`) ?? [];
        const calls = entries
          .filter(([key]) => key.startsWith(`${id}/call`))
          .map(([, call]) => call);
        return head ? { ...head, calls, heard: { ...NOTHING_HEARD, ...head.heard } } : [];
      });
      return runs.sort((a, b) => a.openedAt - b.openedAt);
    },

    saveHead: ({ session, heard: { confirmed }, answeredNumber, needsStart, openedAt, epoch }) =>
      storage.set(`${session.id}/head`, {
        session,
        heard: { confirmed },
        answeredNumber,
        needsStart,
        openedAt,
        epoch,
      }),
    saveCall: (id, call) => storage.set(`${id}/call/${String(call.n).padStart(8, '0')}`, call),
    erase: (id) => storage.within(id).clear(),
  };
}
