import { folderNames } from '@wingcall/rules/files/folders.js';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListIcon from 'lucide-react-native/icons/list';
import SearchX from 'lucide-react-native/icons/search-x';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import FileList from '../../components/files/FileList.js';
import FolderMenu from '../../components/files/FolderMenu.js';
import UploadList from '../../components/files/UploadList.js';
import UploadMenu from '../../components/files/UploadMenu.js';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  Screen,
  SearchField,
  Stack,
} from '../../components/kit/index.js';
import MiniPlayer from '../../components/music/MiniPlayer.js';
import { FILE_ROUTES } from '../../constants/routes/files.js';
import { SPACE } from '../../constants/tokens.js';
import { useFolderItems, useLibrary } from '../../hooks/files/useLibrary.js';
import { usePreference } from '../../hooks/useKept.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities } from '../../hooks/useProduction.js';
import { folderTrail } from '../../utils/fileWording.js';
import { countOf, dotted } from '../../utils/wording.js';

function whyEmpty(folder, canWrite) {
  if (folder)
    return { title: 'This folder is empty', message: 'A folder lasts while it holds a file.' };
  if (!canWrite)
    return { title: 'No files', message: 'This production is archived, so none can be added.' };
  return {
    title: 'No files yet',
    message: 'Plans, photos and videos go here, for everyone or only the roles that need them.',
  };
}

/** One folder of the production's files, or what a search finds within it. */
export default function FilesScreen({ route, navigation }) {
  const { productionId } = route.params;
  const names = folderNames(String(route.params.folder ?? ''));
  const folder = names.join('/');
  const navigator = useNavigator();
  const files = useLibrary();
  const { canWrite } = useAbilities();
  const [isGrid, setIsGrid] = usePreference('filesAsGrid', false);
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState(null);
  const isSearching = query.trim() !== '';

  const items = useFolderItems(folder, query.trim());

  const handleOpenFolder = (path) =>
    navigation.push(FILE_ROUTES.list, { productionId, folder: path });
  const handleClose = () => setSheet(null);

  const empty = isSearching ? (
    <EmptyState
      icon={SearchX}
      title="Nothing found"
      message="Try part of a file’s name, or its folder."
    />
  ) : (
    <EmptyState icon={FolderOpen} {...whyEmpty(folder, canWrite)}>
      {canWrite && <Button icon={Upload} title="Upload files" onPress={() => setSheet('upload')} />}
    </EmptyState>
  );

  return (
    <Screen>
      <Header
        title={names.at(-1) ?? 'Files'}
        subtitle={dotted(
          !canWrite && 'Archived',
          folder
            ? folderTrail(names.slice(0, -1).join('/'))
            : files.length > 0 && countOf(files.length, 'file')
        )}
        onBack={navigator.back}
      >
        <IconButton icon={Ellipsis} label="Folder options" onPress={() => setSheet('folder')} />
        {canWrite && (
          <IconButton isActive icon={Upload} label="Upload" onPress={() => setSheet('upload')} />
        )}
      </Header>
      {(isSearching || items.length > 0) && (
        <Stack row style={styles.above}>
          <SearchField
            label={folder ? 'Search this folder' : 'Search files'}
            value={query}
            onChange={setQuery}
            style={styles.search}
          />
          <IconButton
            icon={isGrid ? ListIcon : LayoutGrid}
            label={isGrid ? 'Show as a list' : 'Show as a grid'}
            onPress={() => setIsGrid(!isGrid)}
          />
        </Stack>
      )}
      <FileList
        items={items}
        isGrid={isGrid}
        showsFolders={isSearching}
        onOpenFolder={handleOpenFolder}
        empty={empty}
      />
      <UploadList place={productionId} style={styles.uploads} />
      <MiniPlayer />
      {sheet === 'upload' && <UploadMenu folder={folder} onClose={handleClose} />}
      {sheet === 'folder' && (
        <FolderMenu
          folder={folder}
          onCreated={handleOpenFolder}
          onRenamed={(path) => navigation.setParams({ folder: path })}
          onDeleted={navigator.back}
          onClose={handleClose}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  above: { paddingHorizontal: SPACE.md, paddingTop: SPACE.gap },
  search: { flex: 1 },
  uploads: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
