import { plainWords } from '@wingcall/rules/book/trigger.js';
import Layers from 'lucide-react-native/icons/layers';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useSelection } from '../../hooks/book/useSelection.js';
import { useLayout } from '../../hooks/useLayout.js';
import { IconButton } from '../kit/index.js';
import NoteSheet from '../notes/NoteSheet.js';
import TabHeader from '../shell/TabHeader.js';
import PlacingBar from './bars/PlacingBar.js';
import SceneBar from './bars/SceneBar.js';
import SelectionBar from './bars/SelectionBar.js';
import BookNotices from './BookNotices.js';
import LooseMarksSheet from './marks/LooseMarksSheet.js';
import MarkSheet from './marks/MarkSheet.js';
import MarksSheet from './marks/MarksSheet.js';
import BookMenu from './options/BookMenu.js';
import SceneList from './SceneList.js';
import SceneText from './SceneText.js';
import SearchSheet from './SearchSheet.js';

const SCENE_PANE = 300;
const PAGE_WIDTH = SIZE.column + 2 * SPACE.xxl;

/** One scene with its margin, the bar beneath it, and the list of scenes where there is room. */
export default function BookReader({ page, target, found, goTo, remember }) {
  const styles = useStyles();
  const hasScenePane = useLayout().width >= SIZE.column + SCENE_PANE;
  const selection = useSelection(page);
  const [{ sheet, ...given }, setOpen] = useState({});
  const [query, setQuery] = useState('');
  const [placing, setPlacing] = useState(null);

  const handleClose = useCallback(() => setOpen({}), []);
  const handleOpenMarks = useCallback(
    (marks) => setOpen({ sheet: 'marks', ids: marks.map(({ id }) => id) }),
    []
  );

  function handleGo(place) {
    handleClose();
    selection.clear();
    goTo(place);
  }

  function handleFoundWords(found) {
    handleGo({ pageId: found.page.id, offset: found.startOffset });
    selection.select(found.page, found);
  }

  function handlePlacing(mark, near = mark) {
    handleClose();
    selection.clear();
    setPlacing(mark);
    if (mark?.detached) goTo({ pageId: near.pageId, offset: near.startOffset });
  }

  function handleMarkAgain(mark) {
    handleClose();
    selection.select(page, mark);
  }

  return (
    <>
      <TabHeader title={page.scene}>
        <IconButton icon={Search} label="Search" onPress={() => setOpen({ sheet: 'search' })} />
        <IconButton icon={Layers} label="Book options" onPress={() => setOpen({ sheet: 'menu' })} />
      </TabHeader>
      <View style={styles.panes}>
        {hasScenePane && (
          <View style={styles.scenes}>
            <SceneList page={page} onGo={handleGo} />
          </View>
        )}
        <View style={styles.desk}>
          <View style={styles.page}>
            {!placing && <BookNotices onShowLoose={() => setOpen({ sheet: 'loose' })} />}
            <SceneText
              key={page.id}
              page={page}
              target={target}
              found={found}
              selection={selection}
              isPlacing={Boolean(placing)}
              onOpenMarks={handleOpenMarks}
              onReach={remember}
            />
            {placing && (
              <PlacingBar
                mark={placing}
                page={page}
                range={selection.range}
                onDone={() => handlePlacing(null)}
              />
            )}
            {selection.isPicking && !placing ? (
              <SelectionBar
                page={page}
                selection={selection}
                onMark={(kind, place) => setOpen({ sheet: 'mark', kind, place })}
                onSend={({ pageId, quote }) =>
                  setOpen({ sheet: 'note', pageId, quote: plainWords(quote) })
                }
              />
            ) : (
              <SceneBar page={page} onGo={handleGo} />
            )}
          </View>
        </View>
      </View>
      {sheet === 'mark' && <MarkSheet {...given} onSaved={selection.clear} onClose={handleClose} />}
      {sheet === 'note' && <NoteSheet {...given} onSent={selection.clear} onClose={handleClose} />}
      {sheet === 'menu' && <BookMenu page={page} onClose={handleClose} />}
      {sheet === 'loose' && <LooseMarksSheet onPlace={handlePlacing} onClose={handleClose} />}
      {sheet === 'marks' && (
        <MarksSheet
          {...given}
          onMove={handlePlacing}
          onMarkAgain={handleMarkAgain}
          onClose={handleClose}
        />
      )}
      {sheet === 'search' && (
        <SearchSheet
          query={query}
          onQueryChange={setQuery}
          onGo={handleGo}
          onFoundWords={handleFoundWords}
          onFoundLoose={handleOpenMarks}
          onClose={handleClose}
        />
      )}
    </>
  );
}

const useStyles = createStyles((palette) => ({
  panes: { flex: 1, flexDirection: 'row' },
  scenes: { width: SCENE_PANE, borderRightWidth: 1, borderRightColor: palette.border },
  desk: { flex: 1, alignItems: 'center' },
  page: { flex: 1, width: '100%', maxWidth: PAGE_WIDTH },
}));
