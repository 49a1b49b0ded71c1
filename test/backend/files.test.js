import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { after, test } from 'node:test';
import { HOUR_MS } from '@wingcall/rules/time.js';
import sharp from 'sharp';
import { createApiClient } from '../support/apiClient.js';
import { createCompany } from '../support/company.js';
import { pictureOf } from '../support/media.js';
import { startTestServer } from '../support/testServer.js';
import { upload, uploadForm } from '../support/uploads.js';

const server = await startTestServer();
after(server.close);
const { fileStore, sync, jobs } = server.context;
const company = await createCompany(server, ['stageManager', 'lighting', 'cast']);
const { at, productionId, admin, stageManager, lighting, cast } = company;
const stranger = createApiClient(server.url);
const photo = await pictureOf(1600, 900).withMetadata({ orientation: 6 }).jpeg().toBuffer();

const statusOf = async (person, path, method = 'GET', body) =>
  (await person.call(method, path, body)).status;
const addressOf = async (person, { id }) =>
  (await person.post('/files/addresses', { fileIds: [id] }))[0];

test('a file comes back byte for byte, under a name in any script, whole or in ranges', async () => {
  const [name, bytes] = ['舞台図 "акт 1" خطة 50%🎭.dwg', randomBytes(70_000).fill(7, 0, 64)];
  const file = await upload(cast, company, { name, bytes, folder: ' 美術 // Σκηνικά/' });
  assert.deepEqual(
    [file.name, file.folder, file.sizeBytes, file.uploadedBy],
    [name, '美術/Σκηνικά', 70_000, cast.userId]
  );

  const read = (headers) => lighting.call('GET', `/files/${file.id}/content`, undefined, headers);
  const whole = await read();
  assert.deepEqual(whole.body, bytes);
  assert.equal(
    decodeURIComponent(whole.headers.get('content-disposition').split("UTF-8''")[1]),
    name
  );
  const part = await read({ Range: 'bytes=1000-8999' });
  assert.deepEqual([part.status, part.body], [206, bytes.subarray(1000, 9000)]);
  assert.equal((await read({ Range: 'bytes=90000-' })).status, 416);
});

test('a photo gets an upright thumbnail, and a damaged one is kept without', async () => {
  const file = await upload(cast, company, { name: 'photo', bytes: photo });
  assert.deepEqual([file.mime, file.width, file.height], ['image/jpeg', 900, 1600]);
  const { width, height } = await sharp(await admin.get(`/files/${file.id}/thumbnail`)).metadata();
  assert.deepEqual([width, height], [360, 640]);

  const damaged = await upload(cast, company, { bytes: photo.subarray(0, 40) });
  assert.equal(damaged.hasThumbnail, false);
  assert.equal(await statusOf(cast, `/files/${damaged.id}/thumbnail`), 404);
});

test('HTML and SVG are served as plain bytes to save', async () => {
  for (const type of ['text/html', 'image/svg+xml']) {
    const file = await upload(cast, company, {
      type,
      name: 'page.html',
      bytes: '<svg><script>1</script></svg>',
    });
    const { headers } = await stranger.call('GET', (await addressOf(cast, file)).content);
    assert.equal(headers.get('content-type'), 'application/octet-stream');
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.match(headers.get('content-disposition'), /^attachment/);
    assert.match(headers.get('content-security-policy'), /sandbox/);
  }
});

test('restricting a file takes it from other roles by every route, admins included', async () => {
  const file = await upload(stageManager, company, { name: 'Secret trap.jpg', bytes: photo });
  for (const person of [cast, admin]) {
    await stageManager.patch(`${at}/files/${file.id}`, { allowedRoles: [] });
    const { content, thumbnail } = await addressOf(person, file);
    const { cursor } = await person.get(`${at}/changes`);
    assert.equal(await statusOf(stranger, content), 200);

    await stageManager.patch(`${at}/files/${file.id}`, { allowedRoles: ['crew'] });
    for (const path of [
      content,
      thumbnail,
      `/files/${file.id}/content`,
      `/files/${file.id}/thumbnail`,
      `${at}/files/${file.id}`,
    ])
      assert.equal(await statusOf(person, path), 404, path);
    assert.equal(await statusOf(person, `${at}/files/${file.id}`, 'DELETE'), 404);
    assert.deepEqual((await person.get(`${at}/changes?since=${cursor}`)).gone, {
      files: [file.id],
    });
    for (const path of ['files', 'changes'])
      assert.doesNotMatch(JSON.stringify(await person.get(`${at}/${path}`)), /Secret/);
  }
  assert.equal(await statusOf(lighting, `/files/${file.id}/content`), 200);
  await stageManager.delete(`${at}/files/${file.id}`);
  assert.deepEqual(await cast.get(`${at}/history?rowId=${file.id}`), []);
});

test('a signed address serves one file, until it expires or its device signs out', async () => {
  const own = await createCompany(server, []);
  const [file, other] = [await upload(own.admin, own), await upload(own.admin, own)];
  const { content } = await addressOf(own.admin, file);
  assert.equal(await statusOf(stranger, content.replace(file.id, other.id)), 401);
  assert.equal(await statusOf(stranger, content.replace('expires=', 'expires=9')), 401);
  assert.equal(await statusOf(stranger, content.split('?')[0]), 401);
  assert.equal(await statusOf(stranger, (await addressOf(cast, file)).content), 404);

  server.clock.advance(5 * HOUR_MS);
  assert.equal((await stranger.call('GET', content)).body.code, 'address_expired');
  const renewed = (await addressOf(own.admin, file)).content;
  assert.equal(await statusOf(stranger, renewed), 200);
  await own.admin.post('/auth/sign-out');
  assert.equal(await statusOf(stranger, renewed), 401);
});

test('a file is changed by its uploader or an editor, and deleting it frees its space', async () => {
  const file = await upload(cast, company, { bytes: photo });
  const path = `${at}/files/${file.id}`;
  assert.equal(await statusOf(lighting, path, 'PATCH', { name: 'Mine' }), 403);
  assert.equal(await statusOf(lighting, path, 'DELETE'), 403);
  const moved = await cast.patch(path, { folder: 'Wigs', storageKey: 'elsewhere' });
  assert.deepEqual([moved.folder, moved.storageKey], ['Wigs', file.storageKey]);

  const onDisk = () =>
    ['', '.thumbnail'].map((end) => existsSync(fileStore.pathOf(file.storageKey + end)));
  assert.deepEqual(onDisk(), [true, true]);
  await stageManager.delete(path);
  await server.jobsDone();
  assert.deepEqual(onDisk(), [false, false]);
});

test('a chat photo is in nobody else’s list, reaches those granted it, and is erased with its owner', async () => {
  const [sent, plan] = [
    await upload(cast, company, { purpose: 'chat' }),
    await upload(cast, company),
  ];
  const withdrawn = await upload(cast, company, { purpose: 'chat' });
  await cast.delete(`${at}/files/${withdrawn.id}`);
  sync.hook('files', {
    grants: async (viewer, file) => viewer.userId === lighting.userId && file.id === sent.id,
  });
  assert.equal(await statusOf(lighting, `/files/${sent.id}/content`), 200);
  assert.equal(await statusOf(lighting, `${at}/files/${sent.id}`), 404);
  assert.equal(await statusOf(admin, `/files/${sent.id}/content`), 404);

  await sync.write({ productionId }, async (change) => {
    for (const erase of sync.hooksOf('members', 'erasing')) await erase(change, cast.userId);
  });
  assert.equal(await statusOf(lighting, `/files/${sent.id}/content`), 404);
  assert.equal(
    await server.context.database.models.HistoryEntry.count({ where: { rowId: withdrawn.id } }),
    0
  );
  assert.equal(await statusOf(admin, `/files/${plan.id}/content`), 200);
});

test('a chat photo loses the camera’s data, and one in Files is kept as it came', async () => {
  const file = await upload(admin, company, { bytes: photo, purpose: 'chat' });
  const served = await admin.get(`/files/${file.id}/content`);
  const { exif, width, height } = await sharp(served).metadata();
  assert.deepEqual([exif, width, height, served.length], [undefined, 900, 1600, file.sizeBytes]);
  const { id } = await upload(admin, company, { bytes: photo });
  assert.deepEqual(await admin.get(`/files/${id}/content`), photo);
});

test('an archived production takes no upload, and a removed one frees its folder', async () => {
  const own = await createCompany(server, []);
  await upload(own.admin, own);
  await own.admin.patch(own.at, { archived: true });
  assert.equal(
    await statusOf(own.admin, '/files', 'POST', uploadForm({ productionId: own.productionId })),
    409
  );

  await jobs.runNow('remove-production-files', { productionId: randomUUID() });
  assert.equal(existsSync(fileStore.pathOf(own.productionId)), true);
  await jobs.runNow('remove-production-files', { productionId: own.productionId });
  assert.equal(existsSync(fileStore.pathOf(own.productionId)), false);
});
