import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { DAY_MS } from '@wingcall/rules/time.js';
import { createCompany } from '../support/company.js';
import { eventually } from '../support/eventually.js';
import { draftReport, madeOffline, mailsOf, pdfPages, pushedAbout } from '../support/paperwork.js';
import { startTestServer } from '../support/testServer.js';

let server;
let company;
before(async () => {
  server = await startTestServer();
  company = await createCompany(server);
});
after(() => server.close());

const sorted = (people, field) => people.map((person) => person[field]).sort();
const mailedTo = (report) =>
  mailsOf(server, report)
    .flatMap(({ recipients }) => recipients)
    .sort();
const deliveryOf = async (report) => (await company.stageManager.get(report.path)).delivery;

/** Runs retries early until no copy waits. One hurry can miss a round that is under way. */
const retriesDone = (report) =>
  eventually(async () => {
    await server.hurryJobs();
    return (await deliveryOf(report)).waiting === 0;
  });

async function whileMailIsDown(work) {
  server.mail.isDown = true;
  try {
    await work();
  } finally {
    await server.jobsDone();
    server.mail.isDown = false;
  }
}

test('publishing twice at once mails and pushes each recipient once, and nobody else', async () => {
  const { deputy, sound, soundAssistant, cast } = company;
  const report = await draftReport(company, {
    body: 'A **clean** show.\n\n- *One* late cue',
    recipientIds: [cast.userId, sound.userId],
  });
  assert.deepEqual([report.status, report.title], ['draft', 'Performance 1']);
  const answers = await Promise.all([report.publish(), deputy.post(`${report.path}/publish`)]);
  assert.deepEqual(sorted(answers, 'status'), ['published', 'published']);
  assert.equal(answers[0].publishedAt, answers[1].publishedAt);

  const recipients = [sound, soundAssistant, cast];
  assert.deepEqual((await pushedAbout(server, report)).sort(), sorted(recipients, 'userId'));
  assert.deepEqual(mailedTo(report), sorted(recipients, 'email'));
  for (const {
    recipients: [own],
    headerLines,
    text,
    html,
  } of mailsOf(server, report)) {
    const whole = JSON.stringify([headerLines, text, html]);
    assert.deepEqual(
      sorted(recipients, 'email').filter((email) => whole.includes(email)),
      [own]
    );
    assert.match(html, /<strong>clean<\/strong>[^]*<li>.*<em>One<\/em>/);
    assert.match(text, /A clean show\.\n\n• One late cue/);
  }
  assert.equal((await deliveryOf(report)).sent, 3);
});

test('editors alone see a draft, and publishing adds only its recipients', async () => {
  const { at, admin, deputy, sound, lighting } = company;
  const report = await draftReport(company);
  const section = await report.add('report-sections', { department: 'lighting', text: 'Dim' });
  const incident = await report.add('incidents', { text: 'Door stuck' });
  const paths = [report.path, section.path, incident.path];
  const statuses = (person, more = []) =>
    Promise.all([...paths, ...more].map(async (path) => (await person.call('GET', path)).status));
  const pdf = [`${report.path}/report.pdf`];

  for (const editor of [admin, deputy]) assert.deepEqual(await statuses(editor), [200, 200, 200]);
  assert.deepEqual(await statuses(sound, pdf), [404, 404, 404, 404]);
  await server.jobsDone();
  const { cursor } = await sound.get(`${at}/changes`);
  assert.equal((await report.publish()).correctedAt, null);

  const { rows } = await sound.get(`${at}/changes?since=${cursor}`);
  assert.deepEqual(Object.keys(rows).sort(), ['incidents', 'report-sections', 'reports']);
  assert.equal(rows.reports[0].delivery, undefined);
  assert.equal(rows['report-sections'][0].sentPoints, undefined);
  assert.deepEqual(await statuses(lighting, pdf), [404, 404, 404, 404]);
  assert.ok(!JSON.stringify(await lighting.get(`${at}/changes`)).includes(report.id));
});

test('only editors write and publish, and bad input names its field', async () => {
  const { at, stageManager, sound } = company;
  const report = await draftReport(company, { toDepartments: ['video'] });
  assert.equal((await sound.call('POST', `${at}/reports`, { template: 'rehearsal' })).status, 403);
  assert.equal((await sound.call('POST', `${report.path}/publish`)).status, 403);

  const refused = [
    ['template', `${at}/reports`, { template: 'matinee' }],
    ['body', `${at}/reports`, { body: 'x'.repeat(50_001) }],
    [
      'timings.0.start',
      `${at}/reports`,
      { timings: [{ kind: 'act', label: 'A', start: '25:00' }] },
    ],
    ['recipientIds', `${at}/reports`, { recipientIds: [randomUUID()] }],
    ['department', `${at}/report-sections`, { reportId: report.id, department: 'catering' }],
    ['toDepartments', `${report.path}/publish`, { toDepartments: ['catering'] }],
    ['recipientIds', `${report.path}/publish`, {}],
  ];
  for (const [field, path, values] of refused) {
    const answer = await stageManager.call('POST', path, { template: 'rehearsal', ...values });
    assert.deepEqual([answer.status, Object.keys(answer.body.fields)], [400, [field]]);
  }
  assert.equal((await stageManager.get(report.path)).status, 'draft');
});

test('a correction reaches readers in the app, and sends nothing again', async () => {
  const { deputy, sound, cast } = company;
  const report = await draftReport(company);
  await report.publish({ recipientIds: [sound.userId], toDepartments: [] });
  await deputy.patch(report.path, { body: 'House of 212' }, madeOffline(server, report, 5));
  const section = await report.add('report-sections', { department: 'sound', text: 'Added' });

  const { body, correctedAt } = await sound.get(report.path);
  assert.deepEqual([body, Boolean(correctedAt)], ['House of 212', true]);
  assert.equal((await sound.get(section.path)).text, 'Added');
  const widened = await deputy.call('PATCH', report.path, { recipientIds: [cast.userId] });
  assert.equal(widened.body.code, 'already_published');
  assert.deepEqual(await pushedAbout(server, report), [sound.userId]);
  assert.deepEqual(mailedTo(report), [sound.email]);
});

test('deleting an incident is a correction only if readers could see it', async () => {
  const { stageManager, sound } = company;
  const report = await draftReport(company);
  const injury = await report.add('incidents', { type: 'injury', text: 'A graze' });
  const late = await report.add('incidents', { type: 'absence', text: 'Sol was late' });
  await report.publish();
  await stageManager.delete(injury.path);
  assert.equal((await sound.get(report.path)).correctedAt, null);
  await stageManager.delete(late.path);
  assert.notEqual((await sound.get(report.path)).correctedAt, null);
});

test('markup and line breaks stay text in the mail, its headers and the PDF', async () => {
  const typed = '<img src=x> [a](javascript:b) ![c](http://localhost/c) &amp;';
  const report = await draftReport(company, {
    title: 'Press <i>night</i>\r\nBcc: x@wingcall.test',
    body: `${typed}\nΕλένη ♪`,
    timings: [{ kind: 'act', label: '<td>Act\n1', start: '23:30', end: '00:45' }],
    date: '2027-03-06',
  });
  await report.add('incidents', { text: '<script>1</script>\n**plain**' });
  await report.publish();
  await server.jobsDone();

  const [{ subject, headers, recipients, html, text }] = mailsOf(server, report);
  assert.match(subject, /Press <i>night<\/i> Bcc: x@wingcall\.test, Saturday 6 March 2027$/);
  assert.deepEqual([headers.has('bcc'), recipients.length], [false, 1]);
  assert.doesNotMatch(html, /<img|<script|<i>|<td>Act|href="java/);
  assert.match(html, /&amp;amp;<br \/>Ελένη ♪/);

  const [page] = await pdfPages(await company.sound.get(`${report.path}/report.pdf`));
  for (const words of [
    `${typed}\nΕλένη ♪`,
    '<script>1</script>\n**plain**',
    '<td>Act 1',
    '1:15:00',
  ])
    assert.ok(page.includes(words) && text.includes(words), words);
});

test('a long report runs over numbered pages and loses no line', async () => {
  const lines = Array.from({ length: 200 }, (_, index) => `Point ${index} ends`);
  const report = await draftReport(company, { body: lines.map((line) => `- ${line}`).join('\n') });
  const pages = await pdfPages(await company.admin.get(`${report.path}/report.pdf?paper=Letter`));
  assert.ok(pages.length > 2);
  assert.match(pages.at(-1), new RegExp(`Draft.*Page ${pages.length} of ${pages.length}`));
  assert.deepEqual(pages.join('\n').match(/Point \d+ ends/g), lines);
});

test('a body that is one enormous word still prints', async () => {
  const report = await draftReport(company, { body: 'z'.repeat(50_000) });
  const pages = await pdfPages(await company.admin.get(`${report.path}/report.pdf`));
  assert.equal(pages.join('').match(/z/g).length, 50_000);
});

test('someone who turned report mail off gets none, and the author is told', async () => {
  const { musician } = company;
  await server.context.database.models.User.update(
    { notificationSettings: { reports: { email: false } } },
    { where: { id: musician.userId } }
  );
  const report = await draftReport(company, { toDepartments: ['band'] });
  await report.publish();
  assert.deepEqual(await pushedAbout(server, report), [musician.userId]);
  assert.deepEqual(mailedTo(report), []);
  assert.deepEqual((await deliveryOf(report)).declinedIds, [musician.userId]);
});

test('mail queued while SMTP is down arrives afterwards, and the author sees the wait', async () => {
  const report = await draftReport(company);
  const incident = await report.add('incidents', { text: 'A private matter' });
  await whileMailIsDown(async () => {
    await report.publish();
    await server.jobsDone();
    await server.hurryJobs();
    const { isRetrying, waiting } = await deliveryOf(report);
    assert.deepEqual([isRetrying, waiting, mailedTo(report)], [true, 2, []]);
    await company.deputy.patch(incident.path, { isConfidential: true });
  });
  await retriesDone(report);

  assert.deepEqual(mailedTo(report), sorted([company.sound, company.soundAssistant], 'email'));
  assert.doesNotMatch(mailsOf(server, report)[0].text, /private matter/);
  const { isRetrying, sent } = await deliveryOf(report);
  assert.deepEqual([isRetrying, sent], [false, 2]);
});

test('an address that the mail server refuses holds up nobody else', async (t) => {
  const { sound, soundAssistant, cast } = company;
  const { mailSender } = server.context;
  const { send } = mailSender;
  const replies = { [sound.email]: 550, [cast.email]: 451 };
  t.mock.method(mailSender, 'send', async (mail) => {
    const responseCode = replies[mail.to];
    if (!responseCode) return send(mail);
    throw Object.assign(new Error('Refused'), { command: 'RCPT TO', responseCode });
  });
  const report = await draftReport(company, { recipientIds: [cast.userId] });
  await report.publish();
  await server.jobsDone();
  assert.deepEqual(mailedTo(report), [soundAssistant.email]);

  delete replies[cast.email];
  await retriesDone(report);
  assert.deepEqual(mailedTo(report), sorted([soundAssistant, cast], 'email'));
  assert.deepEqual((await deliveryOf(report)).failedIds, [sound.userId]);
});

test('deleting a report stops its mail, and restoring it brings back mail and parts', async () => {
  const { at, stageManager, cast } = company;
  const report = await draftReport(company, { toDepartments: ['cast'] });
  const section = await report.add('report-sections', { department: 'cast', text: 'Louder' });
  await whileMailIsDown(async () => {
    await report.publish();
    await stageManager.delete(report.path);
  });
  await server.hurryJobs();
  assert.deepEqual(mailedTo(report), []);

  const entries = await stageManager.get(`${at}/history?rowId=${report.id}`);
  const { id } = entries.find(({ reason }) => reason === 'deleted');
  await stageManager.post(`${at}/history/${id}/restore`);
  await server.jobsDone();
  assert.deepEqual(mailedTo(report), [cast.email]);
  assert.equal((await cast.get(section.path)).text, 'Louder');
});

test('after two days the mail is given up, until the author tries again', async () => {
  const { stageManager, cast } = company;
  const report = await draftReport(company, { toDepartments: ['cast'] });
  await whileMailIsDown(async () => {
    await report.publish();
    await server.jobsDone();
    server.clock.advance(2 * DAY_MS + 1);
    await retriesDone(report);
  });
  assert.deepEqual((await deliveryOf(report)).failedIds, [cast.userId]);

  await Promise.all([1, 2].map(() => stageManager.post(`${report.path}/retry-mail`)));
  await server.jobsDone();
  assert.deepEqual(mailedTo(report), [cast.email]);
  assert.deepEqual((await deliveryOf(report)).failedIds, []);
});
