import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, describe, it } from 'node:test';
import { createDeviceService } from '../../backend/src/features/account/DeviceService.js';
import { LEGAL_PAGES } from '../../rules/account/legalPages.js';
import { HOUR_MS } from '../../rules/time.js';
import { createApiClient } from '../support/apiClient.js';
import { personOn, signIn } from '../support/company.js';
import { startServerOn, startTestServer } from '../support/testServer.js';

describe('an account', () => {
  let server, stranger;

  before(async () => {
    server = await startTestServer();
    stranger = createApiClient(server.url);
  });
  after(() => server.close());

  async function twoDevices() {
    const phone = await signIn(server, 'Rosa Reed');
    return [phone, await signIn(server, 'Rosa Reed', { email: phone.email })];
  }
  const askForApproval = ({ email }) =>
    stranger.post('/auth/approvals', { email, newDeviceName: 'Prompt desk' });
  const pathOf = ({ deviceId }) => `/devices/${deviceId}`;

  describe('devices', () => {
    it('lists and renames a person’s own, and shows no secret', async () => {
      const [phone, tablet] = await twoDevices();
      await phone.patch(pathOf(tablet), { name: ' Wing\ntablet ' });
      const devices = await phone.get('/devices');
      assert.deepEqual(devices.map(({ name, current }) => [name, current]).sort(), [
        ['Test phone', true],
        ['Wing tablet', false],
      ]);
      assert.ok(devices.every((device) => !('tokenHash' in device)));

      const other = await signIn(server, 'Kofi Ansah');
      assert.equal((await other.call('PATCH', pathOf(phone), { name: 'Mine' })).status, 404);
      assert.equal((await other.call('DELETE', pathOf(phone))).status, 404);
    });

    it('counts an open socket as being seen', async () => {
      const [phone, tablet] = await twoDevices();
      const socket = await tablet.connect();
      server.clock.advance(HOUR_MS);
      const anHourOn = server.clock.now();
      await createDeviceService(server.context).markConnectedAsSeen();
      const listed = (await phone.get('/devices')).find(({ id }) => id === tablet.deviceId);
      assert.ok(Date.parse(listed.lastSeenAt) >= anHourOn);
      socket.close();
    });

    it('closes a revoked device’s socket, on another process too', async (context) => {
      const second = await startServerOn(server.site);
      context.after(second.close);
      const [phone, tablet] = await twoDevices();
      const { socket } = await personOn(second, tablet).connect();
      const [[code]] = await Promise.all([once(socket, 'close'), phone.delete(pathOf(tablet))]);
      assert.equal(code, 4401);
      assert.equal((await tablet.call('GET', '/me')).status, 401);
      assert.equal((await phone.get('/devices')).length, 1);
    });

    it('lets an untrusted device deny, but neither approve nor trust itself', async () => {
      const [phone, tablet] = await twoDevices();
      await tablet.patch(pathOf(tablet), { trusted: false });
      const decision = `/auth/approvals/${(await askForApproval(phone)).id}/decision`;
      assert.equal((await tablet.call('POST', decision, { approved: true })).status, 403);
      assert.equal((await tablet.call('PATCH', pathOf(tablet), { trusted: true })).status, 403);
      assert.equal((await tablet.post(decision, { approved: false })).status, 'denied');
      assert.equal((await phone.patch(pathOf(tablet), { trusted: true })).trusted, true);
    });
  });

  describe('notifications', () => {
    it('tells of a sign-in request by socket and push, without its number', async () => {
      const phone = await signIn(server, 'Rosa Reed');
      await phone.patch(pathOf(phone), { pushToken: 'rosa-phone' });
      const socket = await phone.connect();
      const { id } = await askForApproval(phone);

      const { approval } = await socket.next('approval');
      assert.deepEqual([approval.id, approval.status, approval.number], [id, 'pending', undefined]);
      await server.jobsDone();
      const [push] = await phone.post('/dev/push-inbox');
      assert.deepEqual([push.kind, push.link], ['approvals', `/approve/${id}`]);

      await phone.post(`/auth/approvals/${id}/decision`, { approved: false });
      assert.equal((await socket.next('approval')).approval.status, 'denied');
      socket.close();
    });

    it('registers a token, moves it to its newest device, and drops it at sign-out', async ({
      mock,
    }) => {
      const register = mock.method(server.context.pushGateway, 'register').mock;
      const unregister = mock.method(server.context.pushGateway, 'unregister').mock;
      const [earlier, later] = [await signIn(server, 'Rosa'), await signIn(server, 'Kofi')];
      await earlier.patch(pathOf(earlier), { pushToken: 'shared-tablet' });
      await later.patch(pathOf(later), { pushToken: 'shared-tablet' });
      assert.equal((await earlier.get('/devices'))[0].pushToken, null);
      assert.equal((await later.get('/devices'))[0].pushToken, 'shared-tablet');

      await later.post('/auth/sign-out');
      await server.jobsDone();
      const expected = ['shared-tablet', { userId: later.userId, deviceId: later.deviceId }];
      assert.deepEqual(register.calls.at(-1).arguments, expected);
      assert.deepEqual(unregister.calls.at(-1).arguments, expected);
    });

    it('honours each switch on its own', async () => {
      const { userId, email, patch } = await signIn(server, 'Rosa Reed');
      await Promise.all([
        patch('/me', { notificationSettings: { notes: { push: false } } }),
        patch('/me', { notificationSettings: { reports: { email: false } } }),
      ]);
      for (const kind of ['notes', 'reports']) {
        await server.context.notifier.push([userId], { kind, title: kind, body: '', link: '/' });
        await server.context.notifier.email(userId, { kind, subject: kind, text: kind });
      }
      await server.jobsDone();
      const pushes = server.pushes.filter((push) => push.userId === userId);
      assert.deepEqual(
        pushes.map(({ kind }) => kind),
        ['reports']
      );
      const [, ...mails] = server.mail.to(email);
      assert.deepEqual(
        mails.map(({ subject }) => subject),
        ['notes']
      );
    });
  });

  it('refuses malformed changes and stores none of them', async () => {
    const rosa = await signIn(server, 'Rosa Reed');
    const { id } = await askForApproval(rosa);
    const attempts = [
      ['PATCH', '/me', { displayName: ' ' }],
      ['PATCH', '/me', { displayName: 'Ro', notificationSettings: { chat: { email: true } } }],
      ['PATCH', '/me', { notificationSettings: { gossip: { push: true } } }],
      ['PATCH', '/me', { notificationSettings: { chat: null } }],
      ['PATCH', pathOf(rosa), { name: 'x'.repeat(81) }],
      ['PATCH', pathOf(rosa), { pushToken: 'x'.repeat(2001) }],
      ['POST', '/auth/approvals', { email: rosa.email, timeZone: 5 }],
      ['POST', `/auth/approvals/${id}/decision`, { approved: 'false' }],
      ['POST', '/me/deletion', {}],
    ];
    for (const attempt of attempts)
      assert.equal((await rosa.call(...attempt)).body.code, 'invalid', JSON.stringify(attempt));
    assert.deepEqual(
      await rosa.patch('/me', { email: 'a@b.test', deletionRequestedAt: new Date() }),
      rosa.user
    );
    assert.equal((await rosa.patch(pathOf(rosa), {})).name, 'Test phone');
  });

  it('forgets sign-in requests, with their network addresses', async () => {
    await askForApproval({ email: 'nobody@wingcall.test' });
    server.clock.advance(HOUR_MS);
    await server.context.jobs.runNow('forget-approvals');
    assert.equal(await server.context.database.models.SignInApproval.count(), 0);
  });

  it('serves the public pages to anyone, with the operator’s contact as text', async () => {
    server.context.settings.operatorContact = 'Stage door <door@wingcall.test>';
    for (const { path, title } of Object.values(LEGAL_PAGES)) {
      const page = String(await stranger.get(path));
      assert.ok(page.includes(`<h1>${title}</h1>`));
      assert.ok(page.includes('Stage door &lt;door@wingcall.test&gt;'));
    }
  });

  it('signs in 200 people from the venue’s one address', async () => {
    const userIds = new Set();
    for (let group = 0; group < 8; group += 1) {
      const people = await Promise.all(Array.from({ length: 25 }, () => signIn(server, 'Chorus')));
      for (const { userId } of people) userIds.add(userId);
    }
    assert.equal(userIds.size, 200);
  });
});
