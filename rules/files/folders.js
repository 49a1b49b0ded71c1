import { fold } from '../runsheets/search.js';

/** A folder is a path like "Design/Costumes". The top is the empty path. */
export const folderNames = (path) =>
  path
    .split('/')
    .map((name) => name.trim())
    .filter(Boolean);

export const tidyFolder = (path) => folderNames(path).join('/');

export const isWithin = (path, folder) => !folder || `${path}/`.startsWith(`${folder}/`);

/** Where a path ends up when the folder that holds it moves. */
export const movedPath = (path, from, to) => tidyFolder(`${to}/${path.slice(from.length)}`);

/**
 * A folder's path now, given the files as they were `before` and a Map of them by id. It counts as
 * renamed if all that it held went together to a folder that was not there.
 */
export function pathNow(path, before, filesById) {
  const depth = folderNames(path).length;
  const held = before.filter(({ id, folder }) => isWithin(folder, path) && filesById.has(id));
  if (held.length === 0) return path;
  const to = folderNames(filesById.get(held[0].id).folder).slice(0, depth).join('/');
  const wentTogether = held.every(
    ({ id, folder }) => filesById.get(id).folder === movedPath(folder, path, to)
  );
  return wentTogether && !before.some(({ folder }) => isWithin(folder, to)) ? to : path;
}

// "Scene 2" comes before "Scene 10". A collator is too slow for this on Android.
const sortKey = (name) => fold(name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

export const sortedByName = (items) =>
  items
    .map((item) => [sortKey(item.name), item])
    .sort(([a], [b]) => Number(a > b) - Number(a < b))
    .map(([, item]) => item);

/**
 * What a folder holds. Folders exist only through their files, so a person learns no name or count
 * from a file that they cannot see.
 */
export function listFolder(files, path) {
  const depth = folderNames(path).length;
  const counts = new Map();
  const own = [];
  for (const file of files) {
    if (file.folder === path) own.push(file);
    else if (isWithin(file.folder, path)) {
      const name = file.folder.split('/')[depth];
      counts.set(name, (counts.get(name) ?? 0) + 1);
    }
  }
  const folders = [...counts].map(([name, count]) => ({
    name,
    count,
    path: tidyFolder(`${path}/${name}`),
  }));
  return { folders: sortedByName(folders), files: own };
}

/** The path of every folder, with those that hold only other folders. */
export function allFolders(files) {
  const paths = new Set();
  for (const path of new Set(files.map(({ folder }) => folder))) {
    folderNames(path).forEach((_, index, names) => paths.add(names.slice(0, index + 1).join('/')));
  }
  return sortedByName([...paths].map((name) => ({ name }))).map(({ name }) => name);
}

/** The files with every word of the query in their name or folder. */
export function searchFiles(files, query) {
  const words = fold(query).split(/\s+/);
  return files.filter(({ folder, name }) => {
    const text = fold(`${folder}/${name}`);
    return words.every((word) => text.includes(word));
  });
}
