import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import ICAL from 'ical.js';
import { MINUTE_MS } from '../../rules/time.js';
import { createCompany } from '../support/company.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/testServer.js';

// Far enough ahead never to be over, and in British Summer Time.
const london = (time, day = '10') => `2094-06-${day}T${time}:00+01:00`;

let server, company, at, calls, stageManager, sound, cast;

before(async () => {
  server = await startTestServer();
  company = await createCompany(server, ['stageManager', 'sound', 'cast', 'musician']);
  ({ at, stageManager, sound, cast } = company);
  calls = `${at}/call-times`;
});
after(() => server.close());

const schedule = (values) =>
  stageManager.post(calls, {
    title: 'Fight call',
    at: london('18:30'),
    place: 'Main stage',
    ...values,
  });
const change = (call, values) => stageManager.patch(`${calls}/${call.id}`, values);

/** The pushes and mails that `work` causes, for each part that gets any. */
async function toldOf(work) {
  await server.hurryJobs();
  server.pushes.length = 0;
  server.mail.mails.length = 0;
  await work();
  await server.hurryJobs();
  const told = ['admin', 'stageManager', 'sound', 'cast', 'musician'].map((part) => [
    part,
    {
      pushes: server.pushes.filter(({ userId }) => userId === company[part].userId),
      mails: server.mail.to(company[part].email),
    },
  ]);
  return Object.fromEntries(told.filter(([, { pushes, mails }]) => pushes.length + mails.length));
}

describe('news of calls', () => {
  it('reaches exactly those called, once each, by push and by mail', async () => {
    const cases = [
      [{ departments: ['sound'] }, ['sound']],
      [
        { roles: ['cast'], departments: ['cast', 'band'], memberIds: [cast.userId] },
        ['cast', 'musician'],
      ],
      [{}, ['admin', 'sound', 'cast', 'musician']],
    ];
    for (const [targets, parts] of cases) {
      const told = await toldOf(() => schedule(targets));
      assert.deepEqual(Object.keys(told), parts);
      for (const { pushes, mails } of Object.values(told)) {
        assert.deepEqual(
          pushes.map(({ title }) => title),
          ['New call: Fight call']
        );
        assert.deepEqual(
          mails.map(({ recipients }) => recipients.length),
          [1]
        );
        assert.match(mails[0].text, /10 Jun 2094, 18:30[^]*Times are in London time/);
      }
    }
  });

  it('makes one mail of several changes, with what was and what now is', async () => {
    const [first, second] = [
      await schedule({ roles: ['cast'] }),
      await schedule({ roles: ['cast'], title: 'Notes' }),
    ];
    const told = await toldOf(async () => {
      await change(first, { at: london('18:15') });
      await change(first, { at: london('18:00'), place: 'Studio' });
      await change(second, { isCancelled: true });
    });
    const [mail, ...others] = told.cast.mails;
    assert.deepEqual(others, []);
    assert.equal(mail.subject, '2 changes to your calls · The Test Piece');
    assert.match(mail.text, /When: .*18:00 \(was .*18:30\)\n {2}Where: Studio \(was Main stage\)/);
    assert.match(mail.text, /Call cancelled: Notes/);
    assert.doesNotMatch(mail.text, /18:15/);
  });

  it('pushes what was and what now is, without being hurried', async () => {
    const call = await schedule({ roles: ['cast'] });
    await server.hurryJobs();
    await change(call, { at: london('18:00') });
    const push = await eventually(() =>
      server.pushes.find(
        ({ title, link }) => title.startsWith('Call changed') && link.endsWith(call.id)
      )
    );
    assert.match(push.body, /18:00 \(was .*18:30\)/);
    assert.equal(push.link, `${company.link}/calls/${call.id}`);
  });

  it('tells those added and those let go, and not those who stay', async () => {
    const call = await schedule({ departments: ['cast', 'sound'] });
    const told = await toldOf(() => change(call, { departments: ['cast', 'band'] }));
    assert.deepEqual(
      Object.entries(told).map(([part, { pushes }]) => `${part} ${pushes[0].title}`),
      ['sound No longer called: Fight call', 'musician New call: Fight call']
    );
  });

  it('tells someone whose department changes which calls that gains and loses them', async () => {
    const own = await createCompany(server, ['cast']);
    const add = (values) =>
      own.admin.post(`${own.at}/call-times`, { at: london('10:00'), ...values });
    await add({ title: 'Class', departments: ['cast'] });
    await add({ title: 'Band call', departments: ['band'], at: london('11:00') });
    await add({ title: 'Photos' });
    await add({ title: 'Audition', departments: ['band'], at: '2020-01-01T10:00:00Z' });
    await toldOf(() =>
      own.admin.patch(`${own.at}/members/${own.cast.userId}`, { departments: ['band'] })
    );
    const [{ subject, text }] = server.mail.to(own.cast.email);
    assert.match(subject, /^2 changes to your calls/);
    assert.match(text, /No longer called: Class[^]*New call: Band call[^]*As of \w{3} \d/);
  });

  it('calls a deletion a cancellation, unless they knew already', async () => {
    const [live, off] = [
      await schedule({ roles: ['cast'] }),
      await schedule({ isCancelled: true }),
    ];
    const told = await toldOf(async () => {
      for (const { id } of [live, off]) await stageManager.delete(`${calls}/${id}`);
    });
    assert.deepEqual(Object.keys(told), ['cast']);
    assert.match(told.cast.mails[0].subject, /^Call cancelled: Fight call/);
  });

  it('mails nothing for a slip that was undone, a past call or a confirmation', async () => {
    const call = await schedule();
    await toldOf(async () => {
      await cast.patch(`${calls}/${call.id}`, { confirmVersion: 1 });
      await change(call, { place: 'Foyer' });
      await change(call, { place: call.place });
      await stageManager.delete(`${calls}/${(await schedule()).id}`);
      await schedule({ at: '2020-01-01T10:00:00Z' });
    });
    assert.deepEqual(server.mail.mails, []);
  });

  it('does not let a long run of changes hold the mail back for ever', async () => {
    await toldOf(async () => {
      const call = await schedule({ roles: ['cast'] });
      server.clock.advance(11 * MINUTE_MS);
      await change(call, { place: 'Foyer' });
      assert.match((await eventually(() => server.mail.to(cast.email)[0])).text, /Where: Foyer\n/);
    });
  });

  it('keeps mail until the mail server is back', async () => {
    const told = await toldOf(async () => {
      server.mail.isDown = true;
      await schedule({ roles: ['cast'] });
      await server.hurryJobs();
      server.mail.isDown = false;
      assert.deepEqual(server.mail.mails, []);
    });
    assert.equal(told.cast.mails.length, 1);
  });

  it('keeps markup and line breaks as text', async () => {
    const told = await toldOf(() =>
      schedule({
        roles: ['cast'],
        title: 'Run\r\nBcc: spy@wingcall.test',
        place: '<img src=x>',
        note: '<script>one</script>\ntwo & three',
      })
    );
    const [{ html, subject, recipients, headers }] = told.cast.mails;
    assert.equal(subject, 'New call: Run Bcc: spy@wingcall.test · The Test Piece');
    assert.deepEqual([recipients, headers.has('bcc')], [[cast.email], false]);
    assert.doesNotMatch(html, /<img|<script/);
    assert.ok(html.includes('&lt;/script&gt;<br />two &amp; three'));
  });
});

describe('confirming', () => {
  const confirm = (person, call, confirmVersion = call.version) =>
    person.call(
      'PATCH',
      `${calls}/${call.id}`,
      { confirmVersion },
      { 'Base-Seq': String(call.seq) }
    );
  const confirmedAsSeenBy = async (person, call) =>
    (await person.get(`${calls}/${call.id}`)).confirmedIds;

  it('keeps answers given at once, and shows others’ only to editors', async () => {
    const call = await schedule();
    await Promise.all([confirm(cast, call), confirm(sound, call), confirm(cast, call)]);
    assert.deepEqual(
      (await confirmedAsSeenBy(company.admin, call)).sort(),
      [stageManager, cast, sound].map(({ userId }) => userId).sort()
    );
    assert.deepEqual(await confirmedAsSeenBy(cast, call), [cast.userId]);
    assert.deepEqual(await stageManager.get(`${at}/history?rowId=${call.id}`), []);
  });

  it('asks again after a change, and refuses an answer to the old time', async () => {
    const call = await schedule();
    await confirm(cast, call);
    const moved = await change(call, { at: london('18:00') });
    assert.deepEqual(
      [moved.version, moved.previous, moved.confirmedIds],
      [2, { at: call.at }, [stageManager.userId]]
    );
    assert.equal((await confirm(sound, call)).body.code, 'call_changed');
    assert.deepEqual((await confirm(sound, moved)).body.confirmedIds, [sound.userId]);
  });

  it('is not assumed of an author whose edit lands on a move that they never saw', async () => {
    const call = await schedule();
    const editOffline = (note) =>
      stageManager.patch(`${calls}/${call.id}`, { note }, { 'Base-Seq': String(call.seq) });
    await confirm(cast, call);
    assert.deepEqual((await editOffline('Pads')).confirmedIds, [stageManager.userId]);
    await company.admin.patch(`${calls}/${call.id}`, { at: london('08:00') });
    assert.deepEqual((await editOffline('Boots')).confirmedIds, []);
  });

  it('stands when others are added, and lapses for someone who is let go', async () => {
    const call = await schedule({ departments: ['cast'] });
    assert.equal((await confirm(sound, call)).body.code, 'not_called');
    await confirm(cast, call);
    await change(call, { departments: ['cast', 'sound'] });
    assert.deepEqual(await confirmedAsSeenBy(cast, call), [cast.userId]);
    await change(call, { departments: ['sound'] });
    assert.deepEqual(await confirmedAsSeenBy(cast, call), []);
  });

  it('lapses for the calls ahead of someone who leaves', async () => {
    const own = await createCompany(server, ['cast']);
    const path = `${own.at}/call-times`;
    const past = await own.admin.post(path, { at: '2020-01-01T10:00:00Z' });
    for (const { id } of [past, await own.admin.post(path, { at: london('10:00') })])
      await own.cast.patch(`${path}/${id}`, { confirmVersion: 1 });
    await own.cast.delete(`${own.at}/members/${own.cast.userId}`);
    await own.cast.post('/productions/join', own.production);
    const confirmed = (await own.cast.get(path)).filter((call) => call.confirmedIds.length > 0);
    assert.deepEqual(
      confirmed.map(({ id }) => id),
      [past.id]
    );
  });

  it('is forgotten when the person’s data is erased', async () => {
    const own = await createCompany(server, ['cast']);
    const { id } = await own.admin.post(`${own.at}/call-times`, { at: london('10:00') });
    const path = `${own.at}/call-times/${id}`;
    await own.cast.patch(path, { confirmVersion: 1 });
    const { sync } = server.context;
    await sync.write({ productionId: own.productionId }, async (write) => {
      for (const erase of sync.hooksOf('members', 'erasing')) await erase(write, own.cast.userId);
    });
    assert.deepEqual((await own.admin.get(path)).confirmedIds, [own.admin.userId]);
  });

  it('is all that the company may do to a call', async () => {
    const call = await schedule();
    const attempts = [
      ['POST', calls, { at: london('10:00') }],
      ['PATCH', `${calls}/${call.id}`, { confirmVersion: 1, place: 'Pub' }],
      ['PATCH', `${calls}/${call.id}`, { confirmedIds: [sound.userId] }],
      ['DELETE', `${calls}/${call.id}`],
    ];
    for (const attempt of attempts) assert.equal((await cast.call(...attempt)).status, 403);
  });
});

describe('a call', () => {
  it('is refused with the field that is wrong', async () => {
    const faults = {
      at: '18:30',
      endsAt: london('18:00'),
      title: ' ',
      note: 'x'.repeat(4001),
      departments: ['pyro'],
      memberIds: [randomUUID()],
      roles: 'cast',
    };
    for (const [field, value] of Object.entries(faults)) {
      const { status, body } = await stageManager.call('POST', calls, {
        at: london('18:30'),
        [field]: value,
      });
      assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
    }
  });

  it('comes back from history, and those called hear of it and are asked again', async () => {
    const call = await schedule({ roles: ['cast'] });
    await cast.patch(`${calls}/${call.id}`, { confirmVersion: 1 });
    await stageManager.delete(`${calls}/${call.id}`);
    const [entry] = await stageManager.get(`${at}/history?rowId=${call.id}`);
    assert.deepEqual((await cast.get(`${at}/history?rowId=${call.id}`))[0].values.confirmedIds, [
      cast.userId,
    ]);
    const told = await toldOf(() => stageManager.post(`${at}/history/${entry.id}/restore`));
    assert.equal(told.cast.pushes[0].title, 'New call: Fight call');
    const { version, confirmedIds } = await cast.get(`${calls}/${call.id}`);
    assert.deepEqual([version, confirmedIds], [2, []]);
  });
});

describe('the calendar feed', () => {
  async function read(url) {
    const response = await fetch(url);
    assert.equal(response.headers.get('content-type'), 'text/calendar; charset=utf-8');
    const text = await response.text();
    assert.match(text, /^(?:\P{Cc}+\r\n)+$/u);
    assert.ok(text.split('\r\n').every((line) => Buffer.byteLength(line) <= 75));
    const calendar = new ICAL.Component(ICAL.parse(text));
    assert.notEqual(calendar.getAllSubcomponents().length, 0);
    return calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
  }
  const statusOf = async (url) => (await fetch(url)).status;

  it('gives an independent parser one person’s calls, exactly as typed', async () => {
    const own = await createCompany(server, ['cast']);
    const add = (values) => own.admin.post(`${own.at}/call-times`, values);
    const late = await add({
      title: 'Late show; “Übermut”, \\ <b>🎭</b>',
      at: london('23:30'),
      endsAt: london('00:45', '11'),
      place: 'Pier 2, end; upstairs',
      note: `${'Long é 🎭 '.repeat(40)}\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Forged`,
    });
    const off = await add({ title: 'Photos', note: 'In\vcostume', at: london('10:00', '12') });
    await add({ title: 'Focus', at: london('09:00'), departments: ['lighting'] });
    await own.admin.patch(`${own.at}/call-times/${off.id}`, { isCancelled: true });

    const events = await read((await own.cast.post(`${own.at}/calendar-feed`)).url);
    assert.deepEqual(
      events.map(({ uid }) => uid),
      [late.id, off.id]
    );
    const [{ summary, location, description, startDate, duration }, cancelled] = events;
    assert.deepEqual(
      [summary, location, description, startDate.toJSDate().toISOString(), duration.toSeconds()],
      [late.title, late.place, late.note, '2094-06-10T22:30:00.000Z', 75 * 60]
    );
    assert.deepEqual(
      [cancelled.component.getFirstPropertyValue('status'), cancelled.sequence],
      ['CANCELLED', 2]
    );
    assert.deepEqual([cancelled.description, cancelled.duration.toSeconds()], ['In costume', 0]);
  });

  it('is a whole calendar for someone with no calls', async () => {
    const own = await createCompany(server, []);
    assert.deepEqual(await read((await own.admin.post(`${own.at}/calendar-feed`)).url), []);
  });

  it('stops when revoked, and for good when its owner leaves', async () => {
    const own = await createCompany(server, ['cast']);
    const path = `${own.at}/calendar-feed`;
    assert.deepEqual(await own.cast.get(path), { url: null });
    const first = await own.cast.post(path);
    assert.deepEqual(
      [await own.cast.post(path), await own.admin.get(path)],
      [first, { url: null }]
    );
    assert.equal(await statusOf(first.url.replace('.ics', 'x.ics')), 404);

    await own.cast.delete(path);
    const second = await own.cast.post(path);
    assert.deepEqual([await statusOf(first.url), await statusOf(second.url)], [404, 200]);
    await own.cast.delete(`${own.at}/members/${own.cast.userId}`);
    await own.cast.post('/productions/join', own.production);
    assert.equal(await statusOf(second.url), 404);
  });
});
