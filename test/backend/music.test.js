import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { after, test } from 'node:test';
import { createCompany } from '../support/company.js';
import { addNumber, addTrack, m4aOf, mp3Of, wavOf } from '../support/media.js';
import { startTestServer } from '../support/testServer.js';
import { upload, uploadForm } from '../support/uploads.js';

const server = await startTestServer();
after(server.close);
const company = await createCompany(server, ['cast', 'musician']);
const { at, productionId, admin, cast, musician } = company;

const uploadAudio = (seconds, fields) =>
  upload(admin, company, { bytes: wavOf(seconds), purpose: 'track', ...fields });
const postTrack = (number, file, person = admin) =>
  person.call('POST', `${at}/tracks`, { numberId: number.id, kind: 'full', fileId: file.id });
const tracksOf = (person, number) => person.get(`${at}/tracks?numberId=${number.id}`);

async function isOnDisk({ storageKey }) {
  await server.jobsDone();
  return existsSync(server.context.fileStore.pathOf(storageKey));
}

test('editors keep the numbers in running order, and cast cannot', async () => {
  const own = await createCompany(server, ['cast']);
  const [one, , three] = [
    await addNumber(own, 'One'),
    await addNumber(own, 'Two'),
    await addNumber(own, 'Three'),
  ];
  await own.admin.post(`${own.at}/numbers/${three.id}/move`, { afterId: null });
  await own.admin.delete(`${own.at}/numbers/${one.id}`);
  const listed = await own.cast.get(`${own.at}/numbers`);
  assert.deepEqual(
    listed.map(({ order, title }) => `${order} ${title}`),
    ['0 Three', '1 Two']
  );
  assert.equal((await own.cast.call('POST', `${own.at}/numbers`, { title: 'Mine' })).status, 403);
});

test('mp3, m4a and wav are known by their content, and give the track its duration', async () => {
  const number = await addNumber(company, 'Formats');
  const formats = [
    [mp3Of(7), 'audio/mpeg', 7],
    [m4aOf(95), 'audio/mp4', 95],
    [m4aOf(12, 'mp42'), 'audio/mp4', 12],
    [wavOf(3), 'audio/wav', 3],
  ];
  for (const [bytes, mime, seconds] of formats) {
    const file = await upload(admin, company, { bytes, name: 'misnamed.txt', type: 'text/plain' });
    assert.deepEqual(
      [file.mime, (await postTrack(number, file)).body.durationSec],
      [mime, seconds]
    );
    assert.equal((await postTrack(number, file, cast)).status, 403);
  }
});

test('anything else is refused as a track, whatever it is called', async () => {
  const number = await addNumber(company, 'Impostors');
  for (const bytes of ['Not a song at all.', Buffer.concat([Buffer.from('fLaC')], 900), wavOf(0)]) {
    const impostor = { bytes, name: 'song.mp3', type: 'audio/mpeg' };
    assert.equal(
      (await postTrack(number, await upload(admin, company, impostor))).body.code,
      'unplayable'
    );
  }
  const { status } = await admin.call(
    'POST',
    '/files',
    uploadForm({ productionId, purpose: 'track' })
  );
  assert.equal(status, 422);
  const elsewhere = await createCompany(server, []);
  assert.equal((await postTrack(number, await upload(elsewhere.admin, elsewhere))).status, 404);
});

test('a track is hidden, shown and deleted with its file', async () => {
  const number = await addNumber(company, 'Band call');
  const track = await addTrack(company, number, { seconds: 1 });
  const filePath = `${at}/files/${track.fileId}`;
  const { cursor } = await cast.get(`${at}/changes`);

  await admin.patch(filePath, { allowedRoles: ['musician'] });
  assert.deepEqual((await cast.get(`${at}/changes?since=${cursor}`)).gone, {
    files: [track.fileId],
    tracks: [track.id],
  });
  assert.deepEqual(
    [(await tracksOf(cast, number)).length, (await tracksOf(musician, number)).length],
    [0, 1]
  );
  await admin.patch(filePath, { allowedRoles: [] });
  assert.equal((await tracksOf(cast, number)).length, 1);
  await admin.delete(filePath);
  assert.deepEqual(await tracksOf(admin, number), []);
});

test('replacing a track’s audio frees the old file, and deleting the track frees the new one', async () => {
  const number = await addNumber(company, 'Rewritten');
  const [first, second] = [
    await uploadAudio(1),
    await uploadAudio(2, { allowedRoles: ['musician'] }),
  ];
  const { body: track } = await postTrack(number, first);
  const replaced = await admin.patch(`${at}/tracks/${track.id}`, { fileId: second.id });
  assert.deepEqual([replaced.durationSec, replaced.allowedRoles], [2, ['musician']]);
  assert.deepEqual([await isOnDisk(first), await isOnDisk(second)], [false, true]);

  await admin.delete(`${at}/tracks/${track.id}`);
  assert.equal(await isOnDisk(second), false);
  assert.equal((await admin.get(`${at}/history?rowId=${track.id}`))[0].canRestore, false);
});

test('deleting a number frees its own audio, but not what Files or another number holds', async () => {
  const [number, reprise] = [await addNumber(company, 'Cut'), await addNumber(company, 'Reprise')];
  const files = [
    await uploadAudio(1),
    await uploadAudio(1),
    await uploadAudio(1, { purpose: 'library' }),
  ];
  for (const file of files) await postTrack(number, file);
  await postTrack(reprise, files[1]);
  await musician.post(`${at}/download-choices`, { numberId: number.id });

  await admin.delete(`${at}/numbers/${number.id}`);
  assert.deepEqual(await Promise.all(files.map(isOnDisk)), [false, true, true]);
  assert.deepEqual(await musician.get(`${at}/download-choices`), []);
  const [deletion] = await admin.get(`${at}/history?rowId=${number.id}`);
  await admin.post(`${at}/history/${deletion.id}/restore`);
  assert.deepEqual(await tracksOf(admin, number), []);
});

test('audio that never became a track is freed in the end', async () => {
  const [forgotten, used] = [await uploadAudio(1), await uploadAudio(1)];
  await postTrack(await addNumber(company, 'Kept'), used);
  await server.hurryJobs();
  assert.deepEqual([await isOnDisk(forgotten), await isOnDisk(used)], [false, true]);
});

test('download choices are private, replace those that they cover, and can be cleared once archived', async () => {
  const own = await createCompany(server, ['cast']);
  const { id: numberId } = await addNumber(own, 'One');
  const path = `${own.at}/download-choices`;
  const choices = async (person) =>
    (await person.get(path)).map((made) => [made.numberId, made.isWanted]);

  await own.cast.post(path, { numberId });
  await own.cast.post(path, { numberId, isWanted: false, userId: own.admin.userId });
  assert.deepEqual([await choices(own.cast), await choices(own.admin)], [[[numberId, false]], []]);
  await own.admin.post(path, { numberId });
  await own.cast.post(path, {});
  assert.deepEqual(await choices(own.cast), [[null, true]]);

  await own.admin.patch(own.at, { archived: true });
  await own.cast.delete(path);
  assert.deepEqual([await choices(own.cast), await choices(own.admin)], [[], [[numberId, true]]]);
});
