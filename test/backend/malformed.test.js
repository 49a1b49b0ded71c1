import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import fc from 'fast-check';
import { fillPath, openSampleCompany } from '../support/sampleCompany.js';
import { startTestServer } from '../support/testServer.js';

const ROUNDS = Number(process.env.ROUNDS ?? 10);
const SEED = Number(process.env.SEED ?? 47);
const ENDS_THE_WALK =
  /^POST \/auth\/sign-out|^DELETE \/productions\/:productionId(\/members\/:id)?$|^PATCH .*(:productionId|members\/:id)$/;

const AWKWARD = [
  null,
  '',
  ' ',
  '\0',
  'a\ud800',
  '%',
  '\\',
  "'$1",
  '__proto__',
  'constructor',
  '1e999',
  'x'.repeat(5000),
  '0000-01-01T00:00:00Z',
  '2027-02-30',
  '2999-12-31T23:59:59Z',
  -1,
  0,
  0.5,
  2 ** 31,
  2 ** 53,
  true,
  [],
  [null],
  [[]],
  {},
  { toString: 1 },
  randomUUID(),
];
const awkward = fc.oneof(
  { arbitrary: fc.constantFrom(...AWKWARD), weight: 5 },
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' })
);

const fieldsOf = (schema) => Object.keys((schema?.in ?? schema)?.shape ?? {});

describe('malformed input never gives a 500, a crash or a hang', () => {
  let server,
    company,
    samples = 0;

  before(async () => {
    server = await startTestServer();
    company = await openSampleCompany(server);
  });
  after(() => server.close());

  const idOf = (kind) => company.rows[kind]?.[0].id ?? randomUUID();

  /** Inputs that are right but for one field, so that they get past the first check. */
  function nearMisses(schema, kind) {
    const { rows, productionId } = company;
    const everything = Object.assign({}, ...Object.values(rows).map(([row]) => row));
    const usual = (field) =>
      rows[kind]?.[0][field] ??
      rows[field.replace(/Id$/, 's')]?.[0].id ??
      everything[field] ??
      undefined;
    const fields = fieldsOf(schema);
    const valid = {
      ...Object.fromEntries(fields.map((field) => [field, usual(field)])),
      productionId,
    };
    if (fields.length === 0) return [{}];
    const edits = fc.sample(fc.tuple(fc.constantFrom(...fields), awkward), {
      seed: SEED + samples++,
      numRuns: ROUNDS,
      unbiased: true,
    });
    return edits.map(([field, value]) => ({ ...valid, id: randomUUID(), [field]: value }));
  }

  const assertNoFailures = (failures) =>
    assert.deepEqual(
      failures.map((failure) => JSON.stringify(failure).slice(0, 700)),
      []
    );

  it('on any socket frame', async () => {
    const client = await company.byRole.stageManager.connect();
    const failures = [];
    for (const text of [
      '',
      'null',
      '[]',
      '{',
      '{"type":7}',
      '{"type":"ping","at":{"toString":1}}',
      Buffer.from([255, 0]),
    ])
      client.socket.send(text);
    for (const { type, schema } of server.frames) {
      await client.ask({ type: 'join', sessionId: idOf('sessions') });
      for (const input of nearMisses(schema, 'messages')) {
        if ((await client.ask({ ...input, type })).code === 'server_error')
          failures.push([type, input]);
      }
    }
    assertNoFailures(failures);
  });

  it('on any importer or upload', async () => {
    const {
      at,
      productionId,
      byRole: { admin },
    } = company;
    const pdf = await admin.get(`${at}/runsheets/${idOf('runsheets')}/cue-sheet.pdf`);
    const [noise] = fc.sample(fc.uint8Array({ minLength: 400, maxLength: 400 }), {
      seed: SEED,
      numRuns: 1,
    });
    const files = {
      'empty.csv': '',
      'noise.txt': noise,
      'cut.pdf': pdf.subarray(0, 900),
      'cut.xlsx': `PK\x03\x04${noise}`,
      'cut.docx': `PK\x03\x04${noise}`,
      'open.csv': 'Cue,Text\n1,"\0',
    };

    for (const path of [`${at}/cue-sheets/read`, `${at}/book/read`, '/files']) {
      const answers = Object.entries(files).map(async ([name, content]) => {
        const form = new FormData();
        form.set('productionId', productionId);
        form.set('file', new Blob([content]), name);
        return [path, name, (await admin.call('POST', path, form)).status];
      });
      const torn = await admin.call('POST', path, '--x\r\nnonsense', {
        'Content-Type': 'multipart/form-data; boundary=x',
      });
      assertNoFailures(
        [...(await Promise.all(answers)), [path, 'torn', torn.status]].filter(
          (answer) => answer[2] >= 500
        )
      );
    }
  });

  it('on any route', async () => {
    const failures = [];
    const routes = server.routes.filter(
      ({ method, path }) => !ENDS_THE_WALK.test(`${method} ${path}`)
    );
    for (const { method, path, body, query } of routes.sort(
      (a, b) => (a.method === 'DELETE') - (b.method === 'DELETE')
    )) {
      const kind = path.split('/')[3];
      const filled = (idFor) =>
        fillPath(path, (name, segment) =>
          name === 'productionId' ? company.productionId : idFor(segment)
        );
      const asText = (value) =>
        Buffer.from(typeof value === 'string' ? value : JSON.stringify(value ?? '')).toString();
      const search = (input) =>
        new URLSearchParams(
          Object.entries(input)
            .filter(([, value]) => value !== undefined)
            .map(([name, value]) => [name, asText(value)])
        );
      const requests = [
        ...['%00', '%E0%A4%A'].map((id) => [filled(() => id), body && []]),
        ...nearMisses(body ?? query, kind)
          .slice(0, path.endsWith('.pdf') ? 3 : ROUNDS)
          .map((input) => (body ? [filled(idOf), input] : [`${filled(idOf)}?${search(input)}`])),
      ];
      for (const [address, input] of requests) {
        if ((await company.byRole.admin.call(method, address, input)).status >= 500)
          failures.push([method, address, input]);
      }
    }
    assertNoFailures(failures);
  });
});
