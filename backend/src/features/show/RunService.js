import { isEditor } from '@wingcall/rules/roles.js';
import { outlineRunsheet } from '@wingcall/rules/runsheets/outline.js';
import { plotOf, summariseRun } from '@wingcall/rules/show/summary.js';

export const readPlot = async (sync, runsheetId, transaction) =>
  plotOf(outlineRunsheet(await sync.tables.beats.select({ runsheetId }, transaction), new Map()));

/** What happened in a run, whether it is over or not. */
export function createRunService({ sync, clock }, records) {
  async function read(viewer, id) {
    const session = await sync.get(viewer, 'sessions', id);
    // Beats that were added offline can arrive after the End that kept the plot.
    const plot = { ...(await readPlot(sync, session.runsheetId)), ...(await records.plot(id)) };
    // Marks are the caller's notes for the report, and may name an injury.
    const log = (await records.log(id)).filter(({ type }) => type !== 'mark' || isEditor(viewer));
    return { session, plot, log };
  }

  return {
    async log(viewer, id) {
      const { log, plot } = await read(viewer, id);
      return log.map((event) => ({ ...event, beatTitle: plot[event.beatId]?.title }));
    },

    async summary(viewer, id) {
      const { session, log, plot } = await read(viewer, id);
      const { runsheetId, kind, endedAt } = session;
      return {
        sessionId: id,
        runsheetId,
        kind,
        endedAt,
        ...summariseRun(log, plot, endedAt ?? new Date(clock.now()).toISOString()),
      };
    },
  };
}
