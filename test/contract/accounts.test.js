import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { codeIn } from '../../dev/mailCatcher.js';
import { DAY_MS, MINUTE_MS } from '../../rules/time.js';
import { createAccountsStandIn } from '../standIns/accounts.js';
import { newAddress } from '../support/company.js';
import { startTestServer } from '../support/testServer.js';

/** Stands still, so that a loaded machine cannot move a test across a deadline. */
function stoppedClock() {
  let now = Date.now();
  return { now: () => now, advance: (ms) => void (now += ms) };
}

const SUBJECTS = {
  'the in-memory accounts API': async (clock) => ({
    ...createAccountsStandIn({ clock }),
    url: 'https://wingcall.test',
  }),
  async 'the server'(clock) {
    const { url, mail, close } = await startTestServer({ clock });
    return { url, fetch, close, lastCode: (email) => codeIn(mail.to(email).at(-1)) };
  },
};

for (const [name, start] of Object.entries(SUBJECTS)) {
  describe(name, () => {
    const clock = stoppedClock();
    let subject;
    before(async () => (subject = await start(clock)));
    after(() => subject.close?.());

    async function call(method, path, { bearer, body } = {}) {
      const response = await subject.fetch(subject.url + path, {
        method,
        body: JSON.stringify(body),
        headers: {
          'Content-Type': 'application/json',
          ...(bearer && { Authorization: `Bearer ${bearer}` }),
        },
      });
      return { status: response.status, body: JSON.parse((await response.text()) || 'null') };
    }
    const get = (path, bearer) => call('GET', path, { bearer });
    const post = (path, body, bearer) => call('POST', path, { body, bearer });
    const outcome = ({ status, body }) => [status, body?.code, body?.retryAfterSec].filter(Boolean);

    const askForCode = (email) => post('/auth/code/request', { email });
    const verify = (email, code = subject.lastCode(email)) =>
      post('/auth/code/verify', { email, code });
    async function guess(email, times) {
      const wrong = subject.lastCode(email) === '000000' ? '000001' : '000000';
      for (let tried = 1; tried < times; tried += 1) await verify(email, wrong);
      return verify(email, wrong);
    }
    async function withCodeSent() {
      const email = newAddress('Rosa');
      await askForCode(email);
      return email;
    }
    async function signedIn() {
      const email = await withCodeSent();
      return { email, ...(await verify(email)).body };
    }

    const askForApproval = (email, more) =>
      post('/auth/approvals', { email, newDeviceName: 'Prompt desk', ...more });
    const poll = async ({ id, secret }) => (await get(`/auth/approvals/${id}`, secret)).body;
    const decide = ({ token }, { id }, body) => post(`/auth/approvals/${id}/decision`, body, token);
    async function waiting(more) {
      const person = await signedIn();
      return [person, (await askForApproval(person.email, more)).body];
    }

    describe('codes', () => {
      it('signs in with the mailed code, once, until signing out', async () => {
        const { email, token } = await signedIn();
        assert.match(subject.lastCode(email), /^\d{6}$/);
        assert.equal((await get('/me', token)).body.email, email);
        assert.deepEqual(outcome(await verify(email)), [400, 'wrong_code']);
        await post('/auth/sign-out', {}, token);
        assert.deepEqual(outcome(await get('/me', token)), [401, 'signed_out']);
      });

      it('finds the same account however the address is typed', async () => {
        const { email, user } = await signedIn();
        await askForCode(` ${email.toUpperCase()} `);
        assert.equal((await verify(email)).body.user.id, user.id);
      });

      it('keeps a code for 10 minutes', async () => {
        const [prompt, late] = [await withCodeSent(), await withCodeSent()];
        clock.advance(10 * MINUTE_MS - 1);
        assert.equal((await verify(prompt)).status, 200);
        clock.advance(1);
        assert.deepEqual(outcome(await verify(late)), [400, 'wrong_code']);
      });

      it('sends another only after 30 s', async () => {
        const email = await withCodeSent();
        clock.advance(29_000);
        assert.deepEqual(outcome(await askForCode(email)), [429, 'code_just_sent', 1]);
        clock.advance(1_000);
        assert.equal((await askForCode(email)).status, 204);
      });

      it('refuses malformed input without using up a try', async () => {
        const email = await withCodeSent();
        assert.deepEqual(outcome(await askForCode('rosa')), [400, 'invalid']);
        for (const code of ['12345', 123456, null, 'abcdef', ''])
          assert.deepEqual(outcome(await verify(email, code)), [400, 'invalid']);
        assert.equal((await guess(email, 1)).body.attemptsLeft, 4);
      });
    });

    describe('lockout', () => {
      it('starts at the fifth wrong code and lasts 15 minutes', async () => {
        const email = await withCodeSent();
        assert.deepEqual(outcome(await guess(email, 4)), [400, 'wrong_code']);
        assert.deepEqual(outcome(await guess(email, 1)), [429, 'locked_out', 900]);
        clock.advance(5 * MINUTE_MS);
        assert.deepEqual(outcome(await verify(email)), [429, 'locked_out', 600]);
        assert.deepEqual(outcome(await askForCode(email)), [429, 'locked_out', 600]);
        clock.advance(10 * MINUTE_MS);
        await askForCode(email);
        assert.equal((await verify(email)).status, 200);
      });

      it('is not put off by a new code', async () => {
        const email = await withCodeSent();
        await guess(email, 4);
        clock.advance(MINUTE_MS);
        await askForCode(email);
        assert.equal((await guess(email, 1)).status, 429);
      });

      it('counts guesses that are sent together', async () => {
        const email = await withCodeSent();
        const answers = await Promise.all(Array.from({ length: 12 }, () => guess(email, 1)));
        assert.equal(answers.filter(({ status }) => status === 400).length, 4);
      });

      it('allows 30 wrong codes a day', async () => {
        const email = await withCodeSent();
        for (let round = 0; round < 6; round += 1) {
          await guess(email, 5);
          clock.advance(15 * MINUTE_MS);
        }
        const waitMs = DAY_MS - 90 * MINUTE_MS;
        assert.deepEqual(outcome(await askForCode(email)), [429, 'locked_out', waitMs / 1000]);
        clock.advance(waitMs);
        assert.equal((await askForCode(email)).status, 204);
      });

      it('ends no session and does not block approval', async () => {
        const person = await signedIn();
        assert.equal((await guess(person.email, 5)).status, 429);
        const { body: request } = await askForApproval(person.email);
        await decide(person, request, { approved: true });
        assert.ok((await poll(request)).token);
      });
    });

    describe('approvals', () => {
      it('shows the approver the device, its place and three numbers', async () => {
        const [person, request] = await waiting({ timeZone: 'America/New_York', platform: 'ios' });
        const [{ choices, ...shown }] = (await get('/auth/approvals', person.token)).body;
        assert.equal(new Set(choices).size, 3);
        assert.ok(choices.includes(request.number));
        assert.deepEqual(shown, {
          id: request.id,
          userId: person.user.id,
          newDeviceName: 'Prompt desk',
          platform: 'ios',
          networkAddress: '127.0.0.1',
          place: 'New York',
          requestedAt: new Date(clock.now()).toISOString(),
          expiresAt: new Date(clock.now() + 2 * MINUTE_MS).toISOString(),
          status: 'pending',
        });
      });

      it('hands the session to the asking device alone, once', async () => {
        const [person, request] = await waiting();
        assert.deepEqual(await poll(request), { status: 'pending' });
        await decide(person, request, { approved: true, number: request.number });

        const { body: other } = await askForApproval(person.email);
        for (const secret of [undefined, person.token, other.secret])
          assert.equal((await poll({ ...request, secret })).code, 'not_found');

        const polls = await Promise.all([1, 2, 3, 4].map(() => poll(request)));
        const sessions = polls.filter(({ token }) => token);
        assert.equal(sessions.length, 1);
        assert.equal((await get('/me', sessions[0].token)).body.id, person.user.id);
        assert.deepEqual(await poll(request), { status: 'approved' });
      });

      it('keeps a denial', async () => {
        const [person, request] = await waiting();
        assert.equal((await decide(person, request, { approved: false })).body.status, 'denied');
        const second = await decide(person, request, { approved: true });
        assert.deepEqual(outcome(second), [409, 'already_decided']);
        assert.deepEqual(await poll(request), { status: 'denied' });
      });

      it('denies on a wrong number', async () => {
        const [person, request] = await waiting();
        const decision = { approved: true, number: request.number + 1 };
        assert.deepEqual(outcome(await decide(person, request, decision)), [400, 'wrong_number']);
        assert.deepEqual(await poll(request), { status: 'denied' });
      });

      it('expires for both devices after 2 minutes', async () => {
        const [person, request] = await waiting();
        clock.advance(2 * MINUTE_MS - 1);
        assert.deepEqual(await poll(request), { status: 'pending' });
        clock.advance(1);
        const late = await decide(person, request, { approved: true });
        assert.deepEqual(outcome(late), [410, 'approval_expired']);
        assert.deepEqual(await poll(request), { status: 'expired' });
        assert.equal((await get('/auth/approvals', person.token)).body[0].status, 'expired');
      });

      it('does not keep an approval for collecting later', async () => {
        const [person, request] = await waiting();
        await decide(person, request, { approved: true });
        clock.advance(3 * MINUTE_MS);
        assert.deepEqual(await poll(request), { status: 'expired' });
      });

      it('lets neither a stranger nor the asker decide', async () => {
        const [, request] = await waiting();
        const stranger = await signedIn();
        const asker = { token: request.secret };
        assert.deepEqual((await get('/auth/approvals', stranger.token)).body, []);
        assert.equal((await decide(stranger, request, { approved: true })).status, 404);
        assert.equal((await decide(asker, request, { approved: true })).status, 401);
        assert.deepEqual(await poll(request), { status: 'pending' });
      });

      it('limits requests, alike for an address with an account and one without', async () => {
        for (const email of [(await signedIn()).email, newAddress('Nobody')]) {
          const answers = await Promise.all(Array.from({ length: 7 }, () => askForApproval(email)));
          const granted = answers.filter(({ status }) => status === 201).map(({ body }) => body);
          assert.equal(granted.length, 5);
          assert.equal(Object.keys(granted[0]).join(), 'id,status,expiresAt,number,secret');
          assert.deepEqual(await poll(granted[0]), { status: 'pending' });
          assert.deepEqual(outcome(await askForApproval(email)), [429, 'too_fast', 600]);
          clock.advance(10 * MINUTE_MS);
          assert.equal((await askForApproval(email)).status, 201);
        }
      });
    });
  });
}
