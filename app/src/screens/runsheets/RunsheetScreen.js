import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import CueSheet from '../../components/cueSheets/CueSheet.js';
import ImportButton from '../../components/cueSheets/ImportButton.js';
import {
  Button,
  EmptyState,
  HeaderButton,
  IconButton,
  Screen,
  TwoPane,
} from '../../components/kit/index.js';
import BeatDetail from '../../components/runsheets/BeatDetail.js';
import BeatList from '../../components/runsheets/BeatList.js';
import BeatSheet from '../../components/runsheets/BeatSheet.js';
import RunsheetMenu from '../../components/runsheets/RunsheetMenu.js';
import RunsheetViews from '../../components/runsheets/RunsheetViews.js';
import MissingScreen from '../../components/shell/MissingScreen.js';
import TabHeader from '../../components/shell/TabHeader.js';
import StartShowCard from '../../components/show/StartShowCard.js';
import { RUNSHEET_ROUTES } from '../../constants/routes/runsheets.js';
import { SPACE } from '../../constants/tokens.js';
import { useIsCramped, useLayout } from '../../hooks/useLayout.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useOutline } from '../../hooks/useOutline.js';
import { useAbilities, useRow } from '../../hooks/useProduction.js';

// In a window any shorter, or under large text, the start card scrolls away with the beats.
const ROOMY_HEIGHT = 720;
const SHORT_TITLE_CHARS = 9;

/** A runsheet as beats, with the chosen one beside them on a wide screen, or as a cue sheet. */
export default function RunsheetScreen({ route, navigation }) {
  const { runsheetId, beatId, department, type } = route.params;
  const navigator = useNavigator();
  const runsheet = useRow('runsheets', runsheetId);
  const outline = useOutline(runsheetId);
  const { canEdit } = useAbilities();
  const { isWide, width, height } = useLayout();
  const isRoomy = !useIsCramped() && height >= ROOMY_HEIGHT;
  const [search, setSearch] = useState({});
  const [adding, setAdding] = useState(null);
  const [addedId, setAddedId] = useState(null);

  if (!runsheet) return <MissingScreen noun="runsheet" />;
  const chosen = (outline.stepByBeatId.get(beatId) ?? outline.steps[0])?.beat;
  const view = chosen && route.params.view === 'cues' ? 'cues' : 'beats';
  const query = search.runsheetId === runsheetId ? search.query : null;
  const setQuery = (typed) => setSearch({ runsheetId, query: typed });
  const noun = view === 'cues' ? 'Cue' : 'Beat';
  const addButton = {
    icon: Plus,
    label: `New ${noun.toLowerCase()}`,
    onPress: handleAdd,
  };
  const hasRoomForWords = isWide || (width > 360 && runsheet.title.length <= SHORT_TITLE_CHARS);

  function handleOpen({ id }) {
    if (isWide) navigation.setParams({ beatId: id });
    else navigator.open(RUNSHEET_ROUTES.beat, { beatId: id });
  }

  function handleAdd() {
    setQuery(null);
    setAdding(view);
  }

  function handleAdded(beat) {
    setAddedId(beat.id);
    if (isWide) handleOpen(beat);
  }

  const startCard = <StartShowCard runsheetId={runsheetId} />;
  const aboveList =
    !isRoomy && query === null ? <View style={styles.start}>{startCard}</View> : null;
  const views = (
    <RunsheetViews
      view={view}
      onViewChange={(next) => navigation.setParams({ view: next })}
      query={query}
      onQueryChange={setQuery}
    >
      {isRoomy && startCard}
    </RunsheetViews>
  );

  return (
    <Screen fullWidth key={runsheetId}>
      <TabHeader title={runsheet.title}>
        {chosen && (
          <IconButton
            icon={Search}
            label="Search"
            isActive={query !== null}
            onPress={() => setQuery(query === null ? '' : null)}
          />
        )}
        <RunsheetMenu
          runsheet={runsheet}
          asked={{ view, department, type }}
          onLeave={() => navigator.open(RUNSHEET_ROUTES.tab)}
        >
          {(open) => <IconButton icon={Ellipsis} label="Runsheet options" onPress={open} />}
        </RunsheetMenu>
        {canEdit && hasRoomForWords && <HeaderButton title={noun} {...addButton} />}
        {canEdit && !hasRoomForWords && <IconButton isActive {...addButton} />}
      </TabHeader>
      {view === 'cues' && (
        <CueSheet
          runsheet={runsheet}
          asked={{ view, department, type }}
          onAsk={navigation.setParams}
          nearBeatId={beatId}
          query={query ?? ''}
          isAdding={adding === 'cues'}
          onAdd={handleAdd}
          onAddingEnd={() => setAdding(null)}
        >
          {views}
        </CueSheet>
      )}
      {view === 'beats' && chosen && (
        <TwoPane
          detail={
            <BeatDetail key={chosen.id} beat={chosen} onAdded={handleAdded} onMerged={handleOpen} />
          }
        >
          {views}
          <BeatList
            outline={outline}
            query={query ?? ''}
            aboveList={aboveList}
            selectedId={isWide ? chosen.id : addedId}
            revealedId={addedId}
            onOpen={handleOpen}
            onAdded={handleAdded}
          />
        </TwoPane>
      )}
      {!chosen && (
        <EmptyState
          icon={ListPlus}
          title="No beats yet"
          message={
            canEdit
              ? 'A beat is one GO: a moment in the show, with every cue that goes on it.'
              : 'Your stage manager has not plotted this runsheet.'
          }
        >
          {canEdit && <Button icon={Plus} title="Add the first beat" onPress={handleAdd} />}
          {canEdit && (
            <ImportButton onPress={() => navigator.open(RUNSHEET_ROUTES.import, { runsheetId })} />
          )}
        </EmptyState>
      )}
      {adding === 'beats' && (
        <BeatSheet runsheetId={runsheetId} onAdded={handleAdded} onClose={() => setAdding(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ start: { paddingBottom: SPACE.sm } });
