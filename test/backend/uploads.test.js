import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { LIMITS, MB } from '@wingcall/rules/limits.js';
import { HOUR_MS } from '@wingcall/rules/time.js';
import { createCompany } from '../support/company.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/testServer.js';
import { upload, uploadForm } from '../support/uploads.js';

const server = await startTestServer();
after(server.close);
const { fileStore, jobs } = server.context;
const company = await createCompany(server, ['cast']);
const { productionId, at, admin, cast } = company;

const FORM_START = `--x\r\nContent-Disposition: form-data; name="productionId"\r\n\r\n${productionId}\r\n--x\r\nContent-Disposition: form-data; name="file"; filename="run.mov"\r\n\r\n`;

async function countStored() {
  const entries = await readdir(server.storageDir, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

async function assertNothingStray() {
  assert.equal(await countStored(), (await cast.get(`${at}/files`)).length);
}

function beginUpload(headers) {
  const request = http.request(`${server.url}/files`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${cast.token}`,
      'Content-Type': 'multipart/form-data; boundary=x',
      ...headers,
    },
  });
  request.on('error', () => {}).write(FORM_START);
  return request;
}

async function answerTo(request) {
  const [response] = await once(request, 'response');
  const body = await json(response);
  request.destroy();
  return { status: response.statusCode, ...body };
}

test('an upload that announces over 500 MB is refused before it is sent', async () => {
  const { status, message } = await answerTo(beginUpload({ 'Content-Length': 600 * MB }));
  assert.deepEqual([status, message], [413, 'A file can be 500 MB at most.']);
});

test('the limit holds to the byte for an upload that announces no length', async (t) => {
  const { uploadBytes } = LIMITS;
  t.after(() => Object.assign(LIMITS, { uploadBytes }));
  LIMITS.uploadBytes = MB;
  const send = (size) => answerTo(beginUpload().end(`${'a'.repeat(size)}\r\n--x--\r\n`));
  assert.equal((await send(MB)).status, 201);
  assert.equal((await send(MB + 1)).status, 413);
  await assertNothingStray();
});

test('an upload that breaks off leaves nothing behind', async () => {
  const before = await countStored();
  const request = beginUpload();
  request.write(Buffer.alloc(MB));
  await eventually(async () => (await countStored()) > before);
  request.destroy();
  await eventually(async () => (await countStored()) === before);

  assert.equal((await answerTo(beginUpload().end(Buffer.alloc(MB)))).code, 'upload_broken');
  await eventually(async () => (await countStored()) === before);
});

test('a full disk is named, and leaves nothing behind', async (t) => {
  const { receive } = fileStore;
  async function* untilFull(source) {
    for await (const chunk of source) {
      yield chunk;
      throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    }
  }
  t.mock.method(fileStore, 'receive', (source) => receive(untilFull(source)));
  const { status, body } = await cast.call(
    'POST',
    '/files',
    uploadForm({ productionId, bytes: Buffer.alloc(4 * MB) })
  );
  assert.deepEqual([status, body.code], [507, 'server_full']);
  await assertNothingStray();
});

test('a wrong form is refused and keeps nothing', async () => {
  const twoFiles = uploadForm({ productionId });
  twoFiles.append('file', new Blob(['again']), 'again.txt');
  const lateRoles = uploadForm({ productionId });
  lateRoles.append('allowedRoles', 'crew');
  const cases = [
    [400, { productionId }],
    [400, new FormData()],
    [400, twoFiles],
    [400, lateRoles],
    [400, uploadForm({})],
    [400, uploadForm({ productionId, allowedRoles: ['usher'] })],
    [400, uploadForm({ productionId, folder: 'a'.repeat(300) })],
    [400, uploadForm({ productionId, 'folder[9999999]': 'a' })],
    [403, uploadForm({ productionId, purpose: 'script' })],
    [404, uploadForm({ productionId: randomUUID() })],
  ];
  for (const [index, [status, form]] of cases.entries())
    assert.equal((await cast.call('POST', '/files', form)).status, status, `case ${index}`);
  await assertNothingStray();
});

test('roles that arrive after the file still restrict it, and an empty file is a file', async () => {
  const form = uploadForm({ productionId, bytes: '' });
  form.append('allowedRoles', '["crew"]');
  const file = await cast.post('/files', form);
  assert.deepEqual([file.allowedRoles, file.sizeBytes], [['crew'], 0]);
});

test('an upload sent again with its id is kept once, and nobody else can take that id', async () => {
  const id = randomUUID();
  assert.deepEqual(await upload(cast, company, { id }), await upload(cast, company, { id }));
  assert.equal((await admin.call('POST', '/files', uploadForm({ productionId, id }))).status, 409);
  await assertNothingStray();
});

test('what a dead process was receiving is swept up later', async () => {
  const before = await countStored();
  await fileStore.receive(Buffer.from('half a file'));
  await jobs.runNow('remove-abandoned-uploads');
  assert.equal(await countStored(), before + 1);
  server.clock.advance(4 * HOUR_MS);
  await jobs.runNow('remove-abandoned-uploads');
  assert.equal(await countStored(), before);
});
