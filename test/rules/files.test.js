import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canManageFile, canSeeFile } from '@wingcall/rules/files/access.js';
import {
  allFolders,
  isWithin,
  listFolder,
  movedPath,
  pathNow,
  searchFiles,
  sortedByName,
  tidyFolder,
} from '@wingcall/rules/files/folders.js';
import { formatBytes, mediaKindOf, safeMime } from '@wingcall/rules/files/media.js';
import fc from 'fast-check';

const SEEDED = { seed: 8, numRuns: 200 };
const typedPath = fc
  .array(fc.constantFrom('Set', 'Sets', ' ', '/', '/', '衣装'), { maxLength: 7 })
  .map((parts) => parts.join(''));
const path = typedPath.map(tidyFolder);

test('a restricted file is seen by its roles and its uploader, and by no other admin', () => {
  const file = { purpose: 'library', allowedRoles: ['crew'], uploadedBy: 'cat' };
  const sees = (userId, role) => canSeeFile({ userId, role }, file);
  assert.deepEqual(
    [sees('lee', 'crew'), sees('cat', 'cast'), sees('con', 'cast'), sees('ada', 'admin')],
    [true, true, false, false]
  );
});

test('a stage manager who becomes cast keeps their photos but not the tracks that they uploaded', () => {
  const manages = (purpose) =>
    canManageFile({ userId: 'sam', role: 'cast' }, { purpose, uploadedBy: 'sam' });
  assert.deepEqual(['library', 'track', 'script'].map(manages), [true, false, false]);
});

test('a tidy path stays as it is', () => {
  assert.equal(tidyFolder('/ Design //Costumes / '), 'Design/Costumes');
  fc.assert(
    fc.property(path, (tidy) => tidyFolder(tidy) === tidy),
    SEEDED
  );
});

test('a folder is followed through a rename, but not when its files are moved out', () => {
  const filesIn = (...folders) => folders.map((folder, id) => ({ id, folder }));
  const before = filesIn('Design/Set', 'Design/Set/Old', 'Press');
  const after = (...folders) =>
    pathNow('Design/Set', before, new Map(filesIn(...folders).entries()));
  assert.equal(after('Art/Set', 'Art/Set/Old'), 'Art/Set');
  for (const folders of [['Art/Set', 'Design/Set/Old'], ['Press'], [''], ['Design/Set'], []])
    assert.equal(after(...folders), 'Design/Set');
});

test('walking the folders reaches every file once, and each count is true', () => {
  const check = (paths) => {
    const files = paths.map((folder, id) => ({ id, folder }));
    const visited = [];
    function walk(at) {
      const listing = listFolder(files, at);
      const beneath = listing.folders.flatMap((folder) => {
        visited.push(folder.path);
        const found = walk(folder.path);
        assert.equal(folder.count, found.length);
        return found;
      });
      return [...listing.files, ...beneath];
    }
    assert.deepEqual(
      walk('').sort((a, b) => a.id - b.id),
      files
    );
    assert.deepEqual(visited.sort(), allFolders(files).sort());
  };
  fc.assert(fc.property(fc.array(path), check), SEEDED);
});

test('moving a folder takes what is inside it, and not a neighbour with a longer name', () => {
  assert.equal(movedPath('Set/Plans', 'Set', 'Design/Scenery'), 'Design/Scenery/Plans');
  assert.equal(isWithin('Sets', 'Set'), false);
});

test('names sort by their numbers, and search ignores case and accents', () => {
  const files = ['Scene 10', 'scène 2', 'Act 1'].map((name) => ({ name, folder: 'Photos' }));
  assert.deepEqual(sortedByName(files), [files[2], files[1], files[0]]);
  assert.deepEqual(searchFiles(files, 'photos SCENE 2'), [files[1]]);
});

test('only what cannot run a script keeps its type', () => {
  for (const mime of ['text/html', 'image/svg+xml', 'application/xhtml+xml', 'text/javascript'])
    assert.equal(safeMime({ mime }), 'application/octet-stream');
  assert.equal(safeMime({ mime: 'image/png' }), 'image/png');
  assert.equal(mediaKindOf({ mime: 'audio/mpeg', durationSec: null }), 'other');
});

test('sizes have three figures at most', () => {
  assert.deepEqual([0, 999, 1536, 1_048_000, 500 * 2 ** 20, 3 * 2 ** 30].map(formatBytes), [
    '0 B',
    '999 B',
    '1.5 KB',
    '1 MB',
    '500 MB',
    '3 GB',
  ]);
});
