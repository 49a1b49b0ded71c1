/** A folder is a path like "Design/Costumes". The top is the empty path. */
export const folderNames = (path) =>
  path
    .split('/')
    .map((name) => name.trim())
    .filter(Boolean);

export const tidyFolder = (path) => folderNames(path).join('/');
