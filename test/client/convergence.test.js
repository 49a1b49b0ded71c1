import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import fc from 'fast-check';
import { groupBy } from '../../rules/collections.js';
import { byOrder } from '../../rules/sync/order.js';
import { createCompany, createRunsheet } from '../support/company.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/testServer.js';
import { startDevice } from './headlessDevice.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const CLOCK_ERRORS_MS = [-3_600_000, 0, 86_400_000];
const TEXT_FIELD = { beats: 'title', cards: 'text' };
const ACTIONS = [
  'edit',
  'edit',
  'edit',
  'add',
  'move',
  'move',
  'rehome',
  'delete',
  'cut',
  'cut',
  'loseReplies',
  'reconnect',
  'restart',
  'changeRole',
];

const step = fc.record({
  action: fc.constantFrom(...ACTIONS),
  who: fc.nat(2),
  kind: fc.constantFrom('beats', 'cards'),
  a: fc.nat(2),
  b: fc.nat(20),
});

/** Plays one step. `written` learns each text, and whether anyone replaced it knowingly. */
async function play(
  { action, who, kind, a, b },
  { company, people, devices, runsheetId, written }
) {
  const device = devices[who];
  const { editor, link } = device;
  const choose = (of, index) =>
    device
      .rows(of)
      .sort(byOrder)
      .at(index % device.rows(of).length);
  const [row, beat] = [choose(kind, a), choose('beats', b)];
  const field = TEXT_FIELD[kind];
  const text = `text ${written.size}`;

  if (action === 'cut' || action === 'loseReplies') return link[action]();
  if (action === 'reconnect' || action === 'restart') return device[action]();
  if (action === 'changeRole') {
    return company.admin.patch(`${company.at}/members/${people[1 + (who % 2)].userId}`, {
      role: b % 2 ? 'crew' : 'stageManager',
    });
  }
  if (action === 'add' && beat) {
    written.set(text, false);
    if (kind === 'cards')
      return editor.create(kind, { beatId: beat.id, type: 'light', text }, { afterId: null });
    return editor.create(kind, { runsheetId, title: text }, { afterId: beat.id });
  }
  if (!row) return null;
  if (action === 'edit') {
    written.set(text, false).set(row[field], true);
    return editor.update(kind, row, { [field]: text });
  }
  if (action === 'delete') return editor.remove(kind, row);
  if (kind === 'beats') return editor.move(kind, row, b % 5 ? beat.id : null);
  return action === 'rehome'
    ? editor.update(kind, row, { beatId: beat.id })
    : editor.move(kind, row, null);
}

async function assertConverged({ company: { admin, at, productionId }, devices, written }) {
  for (const device of devices) await device.reconnect();
  const truth = await admin.get(`${at}/changes`);
  const byId = (rows = []) => Object.fromEntries(rows.map((row) => [row.id, row]));

  for (const device of devices) {
    await eventually(
      async () => device.view().cursor === (await admin.get(`${at}/changes`)).cursor
    );
    for (const stage of ['live', 'from its disk']) {
      for (const kind of ['beats', 'cards'])
        assert.deepEqual(byId(device.rows(kind)), byId(truth.rows[kind]), stage);
      assert.deepEqual(device.view().vacated, truth.vacated ?? {});
      await device.state('replicas').saved(productionId);
      device.link.cut();
      await device.restart();
    }
  }

  const rows = [...(truth.rows.beats ?? []), ...(truth.rows.cards ?? [])];
  for (const family of groupBy(rows, (row) => row.beatId ?? row.runsheetId).values()) {
    assert.deepEqual(
      family.map(({ order }) => order),
      [...family.keys()]
    );
  }

  const history = (await admin.get(`${at}/history`)).map(({ values }) => values);
  const refused = devices.flatMap((device) =>
    device.state('outbox').refused.map(({ body }) => body ?? {})
  );
  const kept = new Set([...rows, ...history, ...refused].map(({ title, text }) => title ?? text));
  assert.deepEqual(
    [...written].filter(([text, wasReplaced]) => !wasReplaced && !kept.has(text)),
    []
  );
}

it('three devices with wrong clocks and bad links converge, in order, and lose no value', async () => {
  const schedules = fc.sample(fc.array(step, { minLength: 45, maxLength: 45 }), {
    seed: 20270109,
    numRuns: Number(process.env.SCHEDULES ?? 5),
    unbiased: true,
  });
  for (const steps of schedules) {
    const company = await createCompany(server, ['stageManager', 'deputy']);
    const { runsheetId } = await createRunsheet(
      company,
      [...'ABCDE'].map((title) => ({ title, cards: [{ type: 'sound' }] }))
    );
    const people = [company.admin, company.stageManager, company.deputy];
    const devices = await Promise.all(
      people.map((person, index) =>
        startDevice(server, person, company.productionId, { clockErrorMs: CLOCK_ERRORS_MS[index] })
      )
    );
    const world = { company, people, devices, runsheetId, written: new Map() };
    try {
      for (const next of steps) await play(next, world);
      await assertConverged(world);
    } finally {
      for (const device of devices) device.close();
    }
  }
});
