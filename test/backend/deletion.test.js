import assert from 'node:assert/strict';
import { appendFile } from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';
import { codeIn } from '../../dev/mailCatcher.js';
import { DAY_MS } from '../../rules/time.js';
import { createApiClient } from '../support/apiClient.js';
import { createChatCompany, drawPhoto } from '../support/chat.js';
import { createCompany, createRunsheet, PRODUCTION, signIn } from '../support/company.js';
import { HARBOUR, markWords } from '../support/scripts.js';
import { searchSite, storedFiles } from '../support/searchSite.js';
import { startTestServer } from '../support/testServer.js';
import { upload } from '../support/uploads.js';

describe('deleting a person’s data', () => {
  let server;
  before(async () => (server = await startTestServer()));
  after(() => server.close());

  const lastCode = ({ email }) => codeIn(server.mail.to(email).findLast(codeIn));
  const refusalOf = async (person, ...request) => (await person.call(...request)).body.code;

  async function askForDeletion(person) {
    await person.post('/me/deletion/code');
    return person.post('/me/deletion', { code: lastCode(person) });
  }

  async function passDays(days) {
    server.clock.advance(days * DAY_MS);
    await server.context.jobs.runNow('erase-accounts');
    await server.jobsDone();
  }

  async function companyOfTwoAdmins() {
    const { admin, deputy, at } = await createCompany(server, ['deputy']);
    await admin.patch(`${at}/members/${deputy.userId}`, { role: 'admin' });
    return { owner: admin, deputy, at };
  }

  it('takes its own emailed code, and then mails the date', async () => {
    const rosa = await signIn(server, 'Rosa Reed');
    await rosa.post('/auth/code/request', { email: rosa.email });
    assert.equal(
      await refusalOf(rosa, 'POST', '/me/deletion', { code: lastCode(rosa) }),
      'wrong_code'
    );

    const { deletionRequestedAt } = await askForDeletion(rosa);
    await passDays(1);
    assert.match(server.mail.to(rosa.email).at(-1).text, /will be deleted on \d+ \w+ \d{4}/);
    await askForDeletion(rosa);
    const { deletesAt } = await rosa.get('/me/deletion');
    assert.equal(Date.parse(deletesAt) - Date.parse(deletionRequestedAt), 14 * DAY_MS);
  });

  it('waits for an owner to transfer, even one made owner after the code was sent', async () => {
    const { owner, deputy, at } = await companyOfTwoAdmins();
    const [{ isAlone, successors }] = (await owner.get('/me/deletion')).ownedProductions;
    assert.deepEqual(
      [isAlone, successors],
      [false, [{ userId: deputy.userId, displayName: 'Dee Deputy', role: 'admin' }]]
    );
    assert.equal(await refusalOf(owner, 'POST', '/me/deletion/code'), 'owns_productions');

    await deputy.post('/me/deletion/code');
    await owner.post(`${at}/transfer`, { userId: deputy.userId });
    assert.equal(
      await refusalOf(deputy, 'POST', '/me/deletion', { code: lastCode(deputy) }),
      'owns_productions'
    );
    assert.ok((await askForDeletion(owner)).deletionRequestedAt);
  });

  it('keeps someone who is leaving from owning a production or being its last admin', async () => {
    const { owner, deputy, at } = await companyOfTwoAdmins();
    await askForDeletion(deputy);
    const ownRow = `${at}/members/${owner.userId}`;
    assert.equal(await refusalOf(deputy, 'POST', '/productions', PRODUCTION), 'deletion_pending');
    assert.equal(
      await refusalOf(owner, 'POST', `${at}/transfer`, { userId: deputy.userId }),
      'deletion_pending'
    );
    assert.equal(await refusalOf(owner, 'PATCH', ownRow, { role: 'crew' }), 'last_admin');
    assert.equal((await owner.call('DELETE', ownRow)).status, 409);
    assert.deepEqual((await owner.get('/me/deletion')).ownedProductions[0].successors, []);

    await deputy.delete('/me/deletion');
    await owner.post(`${at}/transfer`, { userId: deputy.userId });
  });

  it('finishes an erasure that was cut short, which can no longer be cancelled', async ({
    mock,
  }) => {
    const { cast } = await createCompany(server, ['cast']);
    await askForDeletion(cast);
    mock.method(server.context.logger, 'error', () => {});
    const outage = mock.method(server.context.sync, 'write', () =>
      Promise.reject(new Error('Down'))
    );
    await passDays(14);
    const again = await signIn(server, undefined, { email: cast.email });
    assert.equal(await refusalOf(again, 'DELETE', '/me/deletion'), 'deletion_under_way');

    outage.mock.restore();
    await passDays(0);
    assert.deepEqual(await searchSite(server, cast.email), []);
  });

  describe('after a whole run', () => {
    // Every personal thing carries this word, and nothing that belongs to the company does.
    const WORD = 'Quillfeather';
    const email = `${WORD.toLowerCase()}@wingcall.test`;
    let company, leaver, companyFiles, placesBefore, reply;

    async function joinAs(role, { production, admin, at }) {
      await leaver.post('/productions/join', { inviteCode: production.inviteCode });
      await admin.patch(`${at}/members/${leaver.userId}`, { role, title: `${WORD}’s desk` });
    }

    async function markPrivately({ admin, at }) {
      const page = await admin.post(`${at}/pages`, HARBOUR);
      const mark = (words) => markWords(leaver, page, words, { visibility: 'private', body: WORD });
      const [kept, dropped] = [await mark('Fog'), await mark('boots')];
      await leaver.delete(`${at}/anchors/${dropped.id}`);

      const spare = await signIn(server, `Pia ${WORD}`, { email });
      const offline = { 'Base-Seq': String(kept.seq) };
      await leaver.patch(`${at}/anchors/${kept.id}`, { body: `${WORD} lost` }, offline);
      await spare.patch(`${at}/anchors/${kept.id}`, { body: `${WORD} won` }, offline);
      await leaver.post(`${at}/notes`, { toUserIds: [leaver.userId], text: `${WORD}, to self` });
      return page;
    }

    async function workForCompany(page) {
      const { at, cast } = company;
      const cards = [{ type: 'light', cueNumber: '1', text: 'House out' }];
      const { runsheetId } = await createRunsheet({ at, admin: leaver }, [{ title: 'Top', cards }]);
      await leaver.post(`${at}/sessions`, { runsheetId });
      await markWords(leaver, page, 'bell');
      await upload(leaver, company);
      await leaver.post(`${at}/notes`, { toUserIds: [cast.userId], text: 'Wait for the bell.' });
      const report = await leaver.post(`${at}/reports`, {
        template: 'rehearsal',
        body: 'Ran well.',
        recipientIds: [cast.userId, leaver.userId],
      });
      await leaver.post(`${at}/reports/${report.id}/publish`, {});
      await leaver.post(`${at}/call-times`, {
        at: new Date(server.clock.now() + 60 * DAY_MS),
        place: 'Stage',
        memberIds: [cast.userId, leaver.userId],
      });
    }

    async function chat() {
      const { admin, cast, say } = company;
      const bytes = await drawPhoto();
      const photo = await upload(leaver, company, { name: `${WORD}.png`, bytes, purpose: 'chat' });
      // An upload keeps only its pixels, so the word goes in afterwards.
      await appendFile(server.context.fileStore.pathOf(photo.storageKey), WORD);
      const message = await say(leaver, `${WORD} here`, { fileId: photo.id });
      reply = await say(cast, 'Welcome', { replyToId: message.id });
      await company.report(cast, message);
      await company.report(leaver, reply, { comment: WORD });
      await company.decide(admin, await company.report(cast, await say(leaver, WORD)), 'upheld');
      await say(leaver, WORD, { roomId: await company.directRoomId(leaver, cast) });
      await admin.post('/blocks', { blockedId: leaver.userId });
    }

    before(async () => {
      company = await createChatCompany(server, ['cast']);
      const [past, inviting] = [await createCompany(server, []), await createCompany(server, [])];
      leaver = await signIn(server, `Pia ${WORD}`, { email });
      await leaver.patch(`/devices/${leaver.deviceId}`, { name: WORD, pushToken: WORD });
      await createApiClient(server.url).post('/auth/approvals', { email, newDeviceName: WORD });

      await joinAs('crew', past);
      await markPrivately(past);
      await past.admin.delete(`${past.at}/members/${leaver.userId}`);
      await past.admin.patch(past.at, { archived: true });
      await inviting.admin.post(`${inviting.at}/members`, { email, role: 'cast' });
      await joinAs('stageManager', company);
      const page = await markPrivately(company);

      // From here on only codes get through, so every other notice stays in the job queue.
      const { mailSender, pushGateway } = server.context;
      const { send } = mailSender;
      pushGateway.send = () => Promise.reject(new Error('The push service is down'));
      mailSender.send = (mail) => (codeIn(mail) ? send(mail) : Promise.reject(new Error('Later')));

      await workForCompany(page);
      companyFiles = await storedFiles(server);
      await chat();
      await askForDeletion(leaver);
      await server.hurryJobs();
      placesBefore = await lastingPlaces();
    });

    // An hourly job forgets sign-in requests anyway.
    const lastingPlaces = async () =>
      (await searchSite(server, WORD)).filter((place) => !place.endsWith('approvals'));

    it('starts with traces all over the site', () => {
      const expected = [
        'users',
        'devices',
        'memberships',
        'anchors',
        'history_entries',
        'messages',
        'content_reports',
        'files',
        'jobs',
        'a stored file',
      ];
      for (const name of expected)
        assert.ok(
          placesBefore.some((place) => place.endsWith(name)),
          name
        );
    });

    it('removes nothing after cancelling, or at 13 days', async () => {
      const { at, read } = company;
      const view = async () => [await read(leaver), await leaver.get(`${at}/anchors`)];
      const viewBefore = await view();
      await leaver.delete('/me/deletion');
      await passDays(20);
      await askForDeletion(leaver);
      await passDays(13);
      assert.deepEqual(await lastingPlaces(), placesBefore);
      assert.deepEqual(await view(), viewBefore);
    });

    it('leaves no trace at 14 days, and other devices drop theirs', async () => {
      const { at, cast } = company;
      const rowsCursor = (await cast.get(`${at}/changes`)).cursor;
      const chatCursor = (await cast.get(`${at}/chat`)).cursor;
      await passDays(1);

      assert.deepEqual(await searchSite(server, WORD), []);
      assert.deepEqual(await storedFiles(server), companyFiles);
      assert.equal(await refusalOf(leaver, 'GET', '/me'), 'signed_out');
      assert.deepEqual((await cast.get(`${at}/changes?since=${rowsCursor}`)).gone.members, [
        leaver.userId,
      ]);
      const { reset, messages } = await cast.get(`${at}/chat?since=${chatCursor}`);
      assert.deepEqual([reset, messages.map(({ id }) => id)], [true, [reply.id]]);
    });

    it('keeps the company’s work', async () => {
      for (const kind of [
        'cards',
        'sessions',
        'anchors',
        'files',
        'notes',
        'reports',
        'call-times',
      ])
        assert.equal((await company.cast.get(`${company.at}/${kind}`)).length, 1, kind);
    });

    it('gives the address a new, empty account', async () => {
      const newcomer = await signIn(server, 'Pia', { email });
      assert.notEqual(newcomer.userId, leaver.userId);
      assert.deepEqual(await newcomer.get('/productions'), []);
    });
  });
});
