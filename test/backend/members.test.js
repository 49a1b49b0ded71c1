import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { omit } from '../../rules/collections.js';
import { createCompany, createRunsheet, newAddress, personOn, signIn } from '../support/company.js';
import { startServerOn, startTestServer } from '../support/testServer.js';

let server;
before(async () => void (server = await startTestServer()));
after(() => server.close());

const refusalOf = async (person, ...request) => (await person.call(...request)).body.code;

async function invitationsTo(email) {
  await server.jobsDone();
  return server.mail.to(email).filter(({ subject }) => subject.startsWith('Join '));
}

describe('invitations', () => {
  it('carry the role that the admin chose, to the invited address alone', async () => {
    const { admin, at, productionId } = await createCompany(server, []);
    const email = newAddress('Nia');
    const grant = {
      role: 'crew',
      departments: ['sound'],
      title: '<b>No. 2</b>\r\nBcc: x@wingcall.test',
    };
    const invited = await admin.post(`${at}/members`, {
      email: ` ${email.toUpperCase()}`,
      ...grant,
    });
    const [mail] = await invitationsTo(email);
    assert.ok(mail.text.includes(`${server.url}/invitation/${invited.id}`));
    assert.ok(mail.html.includes('&lt;b&gt;No. 2&lt;/b&gt; Bcc:'));
    assert.deepEqual(mail.recipients, [email]);

    const accept = `/invitations/${invited.id}/accept`;
    assert.equal(
      await refusalOf(await signIn(server, 'Otto Other'), 'POST', accept),
      'unknown_invitation'
    );
    const nia = await signIn(server, 'Nia New', { email });
    assert.equal(await refusalOf(nia, 'GET', at), 'not_found');
    const [{ name, invitedAs }] = await nia.get('/invitations');
    assert.equal(name, 'The Test Piece');
    assert.match(invitedAs, /^Crew · Sound · /);
    assert.ok(mail.text.includes(invitedAs));
    assert.equal((await nia.post(accept)).id, productionId);

    const [, member, ...others] = await admin.get(`${at}/members`);
    assert.deepEqual(
      [member.id, member.role, member.departments, others],
      [nia.userId, 'crew', ['sound'], []]
    );
    assert.equal(await refusalOf(nia, 'POST', accept), 'unknown_invitation');
  });

  it('do not show whether an address has an account, even once declined', async () => {
    const { admin, at } = await createCompany(server, []);
    const known = await signIn(server, 'Kit Known');
    const addresses = [known.email, newAddress('Una')];
    const rows = [];
    for (const email of addresses) rows.push(await admin.post(`${at}/members`, { email }));

    const varying = ['id', 'userId', 'email', 'seq', 'accessSeq', 'createdAt', 'updatedAt'];
    assert.deepEqual(omit(rows[0], varying), omit(rows[1], varying));
    assert.ok(!JSON.stringify(rows).includes(known.userId));
    const texts = [];
    for (const { id, email } of rows)
      texts.push((await invitationsTo(email))[0].text.replace(id, '').replace(email, ''));
    assert.equal(texts[0], texts[1]);

    const seenBefore = await admin.get(`${at}/changes`);
    await known.post(`/invitations/${rows[0].id}/decline`);
    assert.equal((await known.get('/invitations'))[0].isDeclined, true);
    assert.deepEqual(await admin.get(`${at}/changes`), seenBefore);
  });

  it('are hidden from the rest of the company, and can be changed and withdrawn', async () => {
    const { admin, cast, at } = await createCompany(server, ['cast']);
    const guest = await signIn(server, 'Gil Guest');
    const { cursor } = await cast.get(`${at}/changes`);
    const first = await admin.post(`${at}/members`, { email: guest.email });
    const again = await admin.post(`${at}/members`, { email: guest.email, role: 'musician' });
    assert.deepEqual([again.id, again.role, again.status], [first.id, 'musician', 'invited']);
    assert.equal((await invitationsTo(guest.email)).length, 2);
    assert.equal((await cast.get(`${at}/members`)).length, 2);
    assert.equal(await refusalOf(cast, 'DELETE', `${at}/members/${first.id}`), 'not_found');
    assert.equal(
      await refusalOf(cast, 'POST', `${at}/members`, { email: guest.email }),
      'forbidden'
    );

    await admin.delete(`${at}/members/${first.id}`);
    assert.deepEqual(await guest.get('/invitations'), []);
    assert.ok(!JSON.stringify(await cast.get(`${at}/changes?since=${cursor}`)).includes(first.id));
  });

  it('are honoured when the person joins by code, and wait while mail is down', async () => {
    const { admin, at, production } = await createCompany(server, []);
    const guest = await signIn(server, 'Gil Guest');
    server.mail.isDown = true;
    await admin.post(`${at}/members`, { email: guest.email, role: 'stageManager' });
    assert.deepEqual(await invitationsTo(guest.email), []);
    server.mail.isDown = false;
    await server.hurryJobs();
    assert.equal((await invitationsTo(guest.email)).length, 1);

    assert.equal((await guest.post('/productions/join', production)).role, 'stageManager');
    const { body } = await admin.call('POST', `${at}/members`, { email: guest.email });
    assert.equal(body.fields.email, 'They are already in the company.');
  });

  it('go to one address at most five times a day', async () => {
    const { admin, at } = await createCompany(server, []);
    const email = newAddress('Pat');
    for (let count = 0; count < 5; count += 1) await admin.post(`${at}/members`, { email });
    assert.equal(await refusalOf(admin, 'POST', `${at}/members`, { email }), 'too_fast');
  });
});

describe('members', () => {
  it('are cut off when removed, and their code no longer works', async () => {
    const { admin, sound, cast, at, production, productionId } = await createCompany(server, [
      'sound',
      'cast',
    ]);
    const socket = await sound.connect();
    await socket.ask({ type: 'watch', productionId });
    assert.equal(await refusalOf(cast, 'DELETE', `${at}/members/${sound.userId}`), 'forbidden');
    await admin.delete(`${at}/members/${sound.userId}`);

    await socket.next('removed');
    assert.equal(await refusalOf(sound, 'GET', `${at}/members`), 'not_found');
    assert.equal(await refusalOf(sound, 'POST', '/productions/join', production), 'unknown_invite');
    assert.equal(
      await refusalOf(admin, 'PATCH', `${at}/members/${sound.userId}`, { status: 'active' }),
      'invalid'
    );
    assert.equal((await sound.post('/productions/join', await admin.get(at))).role, 'cast');
    socket.close();
  });

  it('can leave, except the last admin and the owner', async () => {
    const { admin, cast, sound, at, production } = await createCompany(server, ['cast', 'sound']);
    const leave = (person) => refusalOf(person, 'DELETE', `${at}/members/${person.userId}`);
    assert.equal(await leave(cast), undefined);
    assert.deepEqual(await cast.get('/productions'), []);
    assert.equal((await admin.get(at)).inviteCode, production.inviteCode);

    assert.equal(await leave(admin), 'last_admin');
    assert.equal(
      await refusalOf(admin, 'POST', `${at}/transfer`, { userId: sound.userId }),
      'invalid'
    );
    await admin.patch(`${at}/members/${sound.userId}`, { role: 'admin' });
    assert.equal(await leave(admin), 'owner_stays');
    assert.equal(
      await refusalOf(sound, 'POST', `${at}/transfer`, { userId: sound.userId }),
      'owner_only'
    );

    await admin.patch(at, { archived: true });
    assert.equal(
      (await admin.post(`${at}/transfer`, { userId: sound.userId })).ownerId,
      sound.userId
    );
    assert.equal(await leave(admin), undefined);
  });

  it('see the code only as editors, and only admins renew it', async () => {
    const { admin, stageManager, cast, at, production } = await createCompany(server, [
      'stageManager',
      'cast',
    ]);
    assert.equal(await refusalOf(stageManager, 'POST', `${at}/invite-code`), 'forbidden');
    const { inviteCode } = await admin.post(`${at}/invite-code`);
    assert.notEqual(inviteCode, production.inviteCode);
    assert.equal((await stageManager.get(at)).inviteCode, inviteCode);
    assert.ok(!JSON.stringify(await cast.get(`${at}/changes`)).includes(inviteCode));
  });
});

describe('departments', () => {
  it('are distinct, and a removed one takes nobody with it', async () => {
    const { admin, cast, at, production } = await createCompany(server, ['cast']);
    const twin = { key: 'audio', name: 'SOUND' };
    assert.equal(
      await refusalOf(admin, 'PATCH', at, { departments: [...production.departments, twin] }),
      'invalid'
    );
    const member = `${at}/members/${cast.userId}`;
    assert.equal(await refusalOf(admin, 'PATCH', member, { departments: ['flys'] }), 'invalid');

    await admin.patch(member, { departments: ['cast', 'band'] });
    await admin.patch(at, {
      departments: production.departments.filter(({ key }) => key !== 'cast'),
    });
    assert.deepEqual((await cast.get(member)).departments, ['band']);
    const late = await signIn(server, 'Lou Late');
    await late.post('/productions/join', production);
    assert.deepEqual((await late.get(`${at}/members/${late.userId}`)).departments, []);
  });
});

describe('a production', () => {
  it('is read-only while archived, and tells devices when it reopens', async () => {
    const { admin, at, production } = await createCompany(server, []);
    await admin.patch(at, { archived: true });
    const outsider = await signIn(server, 'Otto Other');
    assert.equal(await refusalOf(outsider, 'POST', '/productions/join', production), 'archived');
    assert.equal(
      await refusalOf(admin, 'POST', `${at}/members`, { email: outsider.email }),
      'archived'
    );
    assert.equal(await refusalOf(admin, 'PATCH', at, { name: 'Revival' }), 'archived');
    const device = await admin.connect();
    await admin.patch(at, { archived: false });
    await device.next('productions');
    device.close();
    assert.equal((await admin.patch(at, { name: 'Revival' })).name, 'Revival');
  });

  it('cannot be archived while a show is running', async () => {
    const company = await createCompany(server, []);
    const { admin, at } = company;
    const { runsheetId } = await createRunsheet(company, ['Open']);
    await admin.post(`${at}/sessions`, { runsheetId });
    assert.equal(await refusalOf(admin, 'PATCH', at, { archived: true }), 'show_is_live');
  });

  it('is deleted whole by its owner, and every process tells its members', async (test) => {
    const company = await createCompany(server, ['sound']);
    const { admin, sound, at, productionId } = company;
    await admin.patch(`${at}/members/${sound.userId}`, { role: 'admin' });
    await createRunsheet(company, [{ title: 'Open', cards: [{ type: 'light' }] }]);
    await admin.post(`${at}/call-times`, { at: '2999-01-01T10:00:00Z' });
    await admin.post(`${at}/members`, { email: newAddress('Pat') });
    await sound.post(`${at}/calendar-feed`);
    const second = await startServerOn(server.site);
    test.after(() => second.close());
    const socket = await personOn(second, sound).connect();
    await socket.ask({ type: 'watch', productionId });

    assert.equal(await refusalOf(sound, 'DELETE', at), 'owner_only');
    await admin.delete(at);
    await socket.next('removed');
    await socket.next('productions');
    assert.equal(await refusalOf(admin, 'DELETE', at), 'not_found');

    await server.hurryJobs();
    const { sql } = server.context.database;
    const tables = await sql(
      `SELECT table_name AS name FROM information_schema.columns WHERE column_name = 'productionId'`
    );
    for (const { name } of tables)
      assert.deepEqual(
        await sql(`SELECT 1 FROM "${name}" WHERE "productionId" = $1`, [productionId]),
        [],
        name
      );
    assert.deepEqual(
      await sql(
        'SELECT last_error FROM graphile_worker.jobs WHERE attempts > 0 AND locked_at IS NULL'
      ),
      []
    );
  });
});
