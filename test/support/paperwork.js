import { randomUUID } from 'node:crypto';
import { extractText } from 'unpdf';

/** The headers of an edit that was made on `row` a while ago, and has waited in an outbox since. */
export const madeOffline = ({ clock }, row, minutesAgo = 0) => ({
  'Idempotency-Key': randomUUID(),
  'Base-Seq': String(row.seq),
  'Edited-At': new Date(clock.now() - minutesAgo * 60_000).toISOString(),
});

/** A draft for the sound department by the stage manager, with its `path` and `publish()`. */
export async function draftReport({ at, stageManager }, values) {
  const usual = { template: 'performance', toDepartments: ['sound'] };
  const report = await stageManager.post(`${at}/reports`, { ...usual, ...values });
  const path = `${at}/reports/${report.id}`;
  return {
    ...report,
    path,
    publish: (addressing) => stageManager.post(`${path}/publish`, addressing),
    async add(kind, fields) {
      const part = await stageManager.post(`${at}/${kind}`, { reportId: report.id, ...fields });
      return { ...part, path: `${at}/${kind}/${part.id}` };
    },
  };
}

export const mailsOf = (server, report) =>
  server.mail.mails.filter(({ text }) => text.includes(`/reports/${report.id}`));

/** The people who were pushed a link to this report or note, once the queue is empty. */
export async function pushedAbout(server, { id }) {
  await server.jobsDone();
  return server.pushes.filter(({ link }) => link.endsWith(id)).map(({ userId }) => userId);
}

export const pdfPages = async (bytes) => (await extractText(new Uint8Array(bytes))).text;
