import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createCompany } from '../support/company.js';
import { draftReport, madeOffline, mailsOf, pdfPages } from '../support/paperwork.js';
import { startTestServer } from '../support/testServer.js';

let server;
let company;
before(async () => {
  server = await startTestServer();
  company = await createCompany(server, ['stageManager', 'deputy', 'sound']);
});
after(() => server.close());

async function publishedIncident(values) {
  const report = await draftReport(company);
  await report.publish();
  return report.add('incidents', values);
}
const isShownToSound = async ({ path }) => (await company.sound.call('GET', path)).status === 200;

test('an injury reaches no recipient by list, pull, live change, history, mail, push or PDF', async () => {
  const { at, productionId, admin, stageManager, deputy, sound } = company;
  const watcher = await sound.connect();
  const { cursor } = await sound.get(`${at}/changes`);
  await watcher.ask({ type: 'watch', productionId });

  const report = await draftReport(company, { recipientIds: [admin.userId] });
  const injury = await report.add('incidents', { type: 'injury', text: 'Twisted ankle' });
  await report.add('incidents', { type: 'technical', text: 'Revolve stuck' });
  await report.publish();
  await stageManager.patch(injury.path, { text: 'Left ankle' }, madeOffline(server, injury, 1));
  await deputy.patch(injury.path, { text: 'Right ankle' }, madeOffline(server, injury, 2));
  await server.jobsDone();
  assert.equal((await sound.get(report.path)).correctedAt, null);
  assert.equal(await isShownToSound(injury), false);

  const pdf = `${report.path}/report.pdf`;
  const seen = {
    list: await sound.get(`${at}/incidents?reportId=${report.id}`),
    pull: await sound.get(`${at}/changes?since=${cursor}`),
    reset: await sound.get(`${at}/changes`),
    mail: mailsOf(server, report),
    pdf: await pdfPages(await sound.get(`${pdf}?confidential=true`)),
    editorsUsualPdf: await pdfPages(await admin.get(pdf)),
  };
  const [page] = await pdfPages(await admin.get(`${pdf}?confidential=true`));
  assert.match(page, /Injury · CONFIDENTIAL\nLeft ankle/);

  await stageManager.delete(report.path);
  await watcher.next('changes', ({ gone }) => gone.reports);
  Object.assign(seen, { live: watcher.frames, history: await sound.get(`${at}/history`) });
  for (const [route, content] of Object.entries(seen)) {
    assert.match(JSON.stringify(content), /Revolve stuck/, route);
    assert.doesNotMatch(
      JSON.stringify(content),
      new RegExp(`ankle|injury|${injury.id}`, 'i'),
      route
    );
  }
  assert.equal(server.pushes.length, 2);
  assert.doesNotMatch(JSON.stringify(server.pushes), /ankle/);
  watcher.close();
});

test('an incident that turns out to be an injury leaves readers’ devices and their history', async () => {
  const { at, stageManager, deputy, sound } = company;
  const incident = await publishedIncident({ text: 'A fall' });
  await stageManager.patch(incident.path, { text: 'A bad fall' }, madeOffline(server, incident));
  await deputy.patch(incident.path, { text: 'A slip' }, madeOffline(server, incident, 1));
  const history = `${at}/history?rowId=${incident.id}`;
  assert.equal((await sound.get(history)).length, 1);
  const { cursor } = await sound.get(`${at}/changes`);

  await deputy.patch(incident.path, { type: 'injury' });
  const { gone } = await sound.get(`${at}/changes?since=${cursor}`);
  assert.deepEqual(gone.incidents, [incident.id]);
  assert.deepEqual(await sound.get(history), []);
});

test('when two edits cross, confidential wins in either order', async () => {
  const { stageManager, deputy } = company;
  const edit = (person, isConfidential, minutesAgo) => (incident) =>
    person.patch(
      incident.path,
      { type: 'other', text: `By ${person.userId}`, isConfidential },
      madeOffline(server, incident, minutesAgo)
    );
  const edits = [edit(stageManager, true, 5), edit(deputy, false, 1)];

  for (const order of [edits, edits.toReversed()]) {
    const incident = await publishedIncident({ text: 'A fall' });
    for (const send of order) await send(incident);
    assert.equal(await isShownToSound(incident), false);
  }
});

test('an editor can choose to show an injury', async () => {
  const injury = await publishedIncident({ type: 'injury', text: 'A splinter' });
  await company.deputy.patch(injury.path, { isConfidential: false }, madeOffline(server, injury));
  assert.equal(await isShownToSound(injury), true);
});

test('a caller’s mark is confidential until it is let out, and its first wording stays so', async () => {
  const { at, stageManager, sound } = company;
  const mark = await publishedIncident({ type: 'mark', text: 'Nell fainted' });
  assert.equal(await isShownToSound(mark), false);

  await stageManager.patch(mark.path, { text: 'A short pause', isConfidential: false });
  assert.equal(await isShownToSound(mark), true);
  assert.doesNotMatch(JSON.stringify(await sound.get(`${at}/history`)), /fainted/);
});
