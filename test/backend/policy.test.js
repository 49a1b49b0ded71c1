import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { createRouter } from '../../backend/src/http/createRouter.js';
import { createFrameReader } from '../../backend/src/realtime/frameReader.js';
import { createApiClient } from '../support/apiClient.js';
import { createCompany } from '../support/company.js';
import { fillPath, openSampleCompany } from '../support/sampleCompany.js';
import { connectSocket } from '../support/socketClient.js';
import { startTestServer } from '../support/testServer.js';

// Written out, so that opening a route to strangers or to other companies is a decision.
const OPEN_TO_STRANGERS = [
  'GET /health',
  'POST /auth/code/request',
  'POST /auth/code/verify',
  'POST /auth/approvals',
  'GET /auth/approvals/:id',
  'GET /privacy',
  'GET /terms',
  'GET /delete-account',
  'GET /calendars/:feedId/:signature.ics',
  'GET /media/:id/content',
  'GET /media/:id/thumbnail',
];
const ABOUT_ONESELF = /^\/(me|devices|blocks|invitations|auth)\b|^\/productions(\/join)?$/;
const ROLES_ADMITTED = { editor: ['stageManager', 'admin'], admin: ['admin'] };
const EDITORS_KINDS = [
  'runsheets',
  'beats',
  'cards',
  'pages',
  'call-times',
  'reports',
  'numbers',
  'tracks',
];

const label = ({ method, path }) => `${method} ${path}`;

describe('every route and socket frame', () => {
  let server, ours, theirs;

  before(async () => {
    server = await startTestServer({ extraFeatures: [] });
    ours = await openSampleCompany(server);
    theirs = await createCompany(server, []);
  });
  after(() => server.close());

  const ourId = (kind) => ours.rows[kind]?.[0].id ?? randomUUID();
  const ask = async (person, route, productionId, idOf = ourId) => {
    const path = fillPath(route.path, (name, kind) =>
      name === 'productionId' ? productionId : idOf(kind)
    );
    // No printer has this paper, so the walk does not wait for PDFs.
    return person.call(
      route.method,
      `${path}?paper=none`,
      route.method === 'GET' ? undefined : { afterId: null }
    );
  };

  it('must have a policy for the server to start', () => {
    assert.throws(() => createRouter({}, [{ method: 'GET', path: '/open' }]), /no access policy/);
    assert.throws(() => createFrameReader({}, [{ type: 'open' }]), /no access policy/);
  });

  it('turns a stranger away, unless it is meant for them', async () => {
    for (const route of server.routes.filter(
      (other) => !OPEN_TO_STRANGERS.includes(label(other))
    )) {
      assert.equal(
        (await ask(createApiClient(server.url, 'guess'), route, ours.productionId)).status,
        401,
        label(route)
      );
    }
    await assert.rejects(connectSocket(server.url, 'guess'), /401/);
  });

  it('shows the admin of another production nothing, under our path or their own', async () => {
    const guarded = server.routes.filter(
      (route) => route.access.needsDevice && !ABOUT_ONESELF.test(route.path)
    );
    for (const route of guarded) {
      const { status } = await ask(theirs.admin, route, ours.productionId);
      assert.equal(status, route.path.includes(':') ? 404 : 400, label(route));
      if (/:productionId.*:/.test(route.path)) {
        assert.ok(
          [400, 404].includes((await ask(theirs.admin, route, theirs.productionId)).status),
          label(route)
        );
      }
    }
  });

  it('lets only editors change the show’s material, and only admins its members', async () => {
    for (const role of ['musician', 'cast', 'crew', 'stageManager']) {
      for (const kind of role === 'stageManager' ? ['members'] : [...EDITORS_KINDS, 'members']) {
        const { id, ...values } = ours.rows[kind].find(
          (row) => row.id !== ours.byRole[role].userId
        );
        for (const [method, path] of [
          ['POST', ''],
          ['PATCH', `/${id}`],
          ['DELETE', `/${id}`],
        ]) {
          const { status } = await ours.byRole[role].call(
            method,
            `${ours.at}/${kind}${path}`,
            values
          );
          assert.ok([403, 404].includes(status), `${role} ${method} ${kind}: ${status}`);
        }
      }
    }
  });

  it('answers each frame by the sender’s role', async () => {
    const [message] = ours.rows.messages;
    const fields = {
      ...{
        productionId: ours.productionId,
        sessionId: ourId('sessions'),
        beatId: ourId('beats'),
        beatIds: [],
      },
      ...{
        standbyAt: new Date().toISOString(),
        departments: [],
        reason: 'spam',
        text: 'Hello',
        muted: true,
      },
      ...{ roomId: message.roomId, messageId: message.id, blockedId: message.authorId },
    };
    for (const [role, person] of [['outsider', theirs.admin], ...Object.entries(ours.byRole)]) {
      const client = await person.connect();
      for (const { type, access } of server.frames.filter(
        (frame) => !['leave', 'unblock'].includes(frame.type)
      )) {
        const { code } = await client.ask({ type, id: randomUUID(), ...fields });
        if (role === 'outsider') assert.ok(code, `${role} ${type}`);
        else if (ROLES_ADMITTED[access.name])
          assert.equal(
            code !== 'forbidden',
            ROLES_ADMITTED[access.name].includes(role),
            `${role} ${type}`
          );
        assert.notEqual(code, 'server_error', `${role} ${type}`);
      }
      if (role === 'outsider')
        assert.deepEqual(
          client.frames.filter(({ type }) => type !== 'error'),
          []
        );
    }
  });

  it('answers each route by the caller’s role', async () => {
    const endsAll = (route) => label(route) === 'DELETE /productions/:productionId';
    const routes = server.routes
      .filter(({ access }) => access.allows)
      .sort((a, b) => endsAll(a) - endsAll(b));
    for (const [role, person] of Object.entries(ours.byRole)) {
      for (const route of routes) {
        const { status } = await ask(person, route, ours.productionId, () => randomUUID());
        assert.ok(status < 500 && status !== 401, `${role} ${label(route)}: ${status}`);
        const admitted = ROLES_ADMITTED[route.access.name];
        if (admitted)
          assert.equal(status !== 403, admitted.includes(role), `${role} ${label(route)}`);
      }
    }
  });
});
