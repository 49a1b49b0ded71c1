import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FILE_ROUTES } from '../../constants/routes/files.js';
import { SIZE, SPACE } from '../../constants/tokens.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useRow } from '../../hooks/useProduction.js';
import { List } from '../kit/index.js';
import FileActions from './FileActions.js';
import FileRow from './FileRow.js';
import FileTile from './FileTile.js';
import FolderItem from './FolderItem.js';

const TILE_WIDTH = 170;
const keyOf = (item) => item.id ?? `/${item.path}`;
const typeOf = (item) => (item.id ? 'file' : 'folder');

/** Folders and files, as rows or as a grid. */
export default function FileList({ items, isGrid, showsFolders, onOpenFolder, empty }) {
  const navigator = useNavigator();
  const { width } = useLayout();
  const [menuFileId, setMenuFileId] = useState(null);
  const menuFile = useRow('files', menuFileId);
  const columns = isGrid ? Math.max(2, Math.floor(Math.min(width, SIZE.column) / TILE_WIDTH)) : 1;
  const FileItem = isGrid ? FileTile : FileRow;

  const renderItem = ({ item }) =>
    typeOf(item) === 'folder' ? (
      <FolderItem folder={item} isTile={isGrid} onOpen={() => onOpenFolder(item.path)} />
    ) : (
      <FileItem
        file={item}
        showsFolder={showsFolders}
        onOpen={() => navigator.open(FILE_ROUTES.preview, { fileId: item.id })}
        onMenu={() => setMenuFileId(item.id)}
      />
    );

  return (
    <>
      <List
        key={columns}
        data={items}
        numColumns={columns}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        empty={empty}
        {...(isGrid && { ItemSeparatorComponent: null, contentContainerStyle: styles.grid })}
      />
      {menuFile && <FileActions file={menuFile} onClose={() => setMenuFileId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ grid: { padding: SPACE.gap, paddingTop: SPACE.sm } });
