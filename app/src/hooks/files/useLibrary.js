import { canManageFile } from '@wingcall/rules/files/access.js';
import {
  allFolders,
  isWithin,
  listFolder,
  searchFiles,
  sortedByName,
} from '@wingcall/rules/files/folders.js';
import { useMemo } from 'react';
import { memoByIdentity } from '../../utils/tableViews.js';
import { usePreference } from '../useKept.js';
import { useAbilities, useRowsWhere, useViewer } from '../useProduction.js';

const foldersOf = memoByIdentity(allFolders);
const inOrder = memoByIdentity((files, isNewestFirst) =>
  isNewestFirst ? [...files].reverse() : sortedByName(files)
);

/** What Files shows this person, oldest first. */
export const useLibrary = () => useRowsWhere('files', 'purpose', 'library');

export const useFolders = () => foldersOf(useLibrary());

/** The library in the order that the person prefers. */
export function useFileOrder() {
  const [isNewestFirst, setIsNewestFirst] = usePreference('filesNewestFirst', false);
  return { files: inOrder(useLibrary(), isNewestFirst), isNewestFirst, setIsNewestFirst };
}

/** A folder's folders and files, or with a `query` the files that match anywhere beneath it. */
export function useFolderItems(folder, query) {
  const { files } = useFileOrder();
  return useMemo(() => {
    if (query) return searchFiles(files, query).filter((file) => isWithin(file.folder, folder));
    const listing = listFolder(files, folder);
    return [...listing.folders, ...listing.files];
  }, [files, folder, query]);
}

/** Returns `canManage(file)`. */
export function useCanManage() {
  const viewer = useViewer();
  const { canWrite } = useAbilities();
  return (file) => canWrite && canManageFile(viewer, file);
}
