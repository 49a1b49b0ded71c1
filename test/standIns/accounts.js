import { randomInt, randomUUID } from 'node:crypto';
import {
  APPROVAL,
  approvalDecision,
  approvalRequest,
  decideApproval,
  forApprover,
  forNewDevice,
  openApproval,
  pollApproval,
} from '../../rules/account/approvals.js';
import { parseOrRefuse, Refusal } from '../../rules/errors.js';
import {
  attemptCode,
  codeAnswer,
  codeRequest,
  issueCode,
  newCode,
  NO_CHALLENGE,
} from '../../rules/signIn.js';
import { createTestClock } from '../support/testClock.js';

/**
 * The accounts API in memory, with a settable `clock`. Call it through its `fetch`.
 * `lastCode(email)` stands for reading the mail.
 */
export function createAccountsStandIn({ clock = createTestClock() } = {}) {
  const users = new Map();
  const devices = new Map();
  const challenges = new Map();
  const mailedCodes = new Map();
  const approvals = [];
  const challengeOf = (email) => challenges.get(email) ?? NO_CHALLENGE;

  function signIn(email) {
    const createdAt = new Date(clock.now()).toISOString();
    const blank = { displayName: '', notificationSettings: {}, deletionRequestedAt: null };
    if (!users.has(email)) users.set(email, { id: randomUUID(), email, createdAt, ...blank });
    const session = { token: randomUUID(), deviceId: randomUUID(), user: users.get(email) };
    devices.set(session.token, { user: session.user, trusted: true });
    return session;
  }

  function deviceWith(token) {
    if (!devices.has(token)) throw new Refusal('signed_out');
    return devices.get(token);
  }

  function findApproval(id, isTheirs) {
    const approval = approvals.find((candidate) => candidate.id === id && isTheirs(candidate));
    if (!approval) throw new Refusal('not_found');
    return approval;
  }

  const routes = {
    'POST /auth/code/request'({ body }) {
      const { email } = parseOrRefuse(codeRequest, body);
      const code = newCode(randomInt);
      challenges.set(email, issueCode(challengeOf(email), code, clock.now()));
      mailedCodes.set(email, code);
    },

    'POST /auth/code/verify'({ body }) {
      const { email, code } = parseOrRefuse(codeAnswer, body);
      const { challenge, refusal } = attemptCode(challengeOf(email), code, clock.now());
      challenges.set(email, challenge);
      if (refusal) throw refusal;
      return signIn(email);
    },

    'POST /auth/approvals'({ body }) {
      const { email, ...request } = parseOrRefuse(approvalRequest, body);
      const earlier = approvals.filter((approval) => approval.email === email);
      const setting = { earlier, networkAddress: '127.0.0.1', randomInt, now: clock.now() };
      const own = { id: randomUUID(), secret: randomUUID(), userId: users.get(email)?.id, email };
      approvals.unshift({ ...openApproval(request, setting), ...own });
      return { ...forNewDevice(approvals[0]), secret: own.secret };
    },

    'GET /auth/approvals/:id'({ id, bearer }) {
      const approval = findApproval(id, ({ secret }) => secret === bearer);
      const { status, signsIn } = pollApproval(approval, clock.now());
      if (!signsIn) return { status };
      approval.isCollected = true;
      return { status, ...signIn(approval.email) };
    },

    'GET /auth/approvals'({ bearer }) {
      const { user } = deviceWith(bearer);
      const since = clock.now() - APPROVAL.windowMs;
      return approvals
        .filter(({ userId, requestedAt }) => userId === user.id && Date.parse(requestedAt) > since)
        .map((approval) => forApprover(approval, clock.now()));
    },

    'POST /auth/approvals/:id/decision'({ id, bearer, body }) {
      const device = deviceWith(bearer);
      const decision = parseOrRefuse(approvalDecision, body);
      const approval = findApproval(id, ({ userId }) => userId === device.user.id);
      const { status, refusal } = decideApproval(approval, decision, device, clock.now());
      approval.status = status;
      if (refusal) throw refusal;
      return forApprover(approval, clock.now());
    },

    'POST /auth/sign-out'({ bearer }) {
      deviceWith(bearer);
      devices.delete(bearer);
    },

    'GET /me': ({ bearer }) => deviceWith(bearer).user,
  };

  async function fetch(url, { method = 'GET', headers = {}, body = '{}' } = {}) {
    const { pathname } = new URL(url);
    const [id] = /[0-9a-f-]{36}/.exec(pathname) ?? [];
    const route = `${method} ${id ? pathname.replace(id, ':id') : pathname}`;
    const bearer = headers.Authorization?.replace('Bearer ', '');
    try {
      if (!routes[route]) throw new Refusal('not_found');
      const answer = routes[route]({ id, bearer, body: JSON.parse(body) });
      if (answer === undefined) return new Response(null, { status: 204 });
      return Response.json(answer, { status: route === 'POST /auth/approvals' ? 201 : 200 });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return Response.json(error, { status: error.status });
    }
  }

  return { clock, fetch, lastCode: (email) => mailedCodes.get(email) };
}
