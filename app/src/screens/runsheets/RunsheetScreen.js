import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  SearchField,
  Stack,
  TwoPane,
} from '../../components/kit/index.js';
import BeatDetail from '../../components/runsheets/BeatDetail.js';
import BeatList from '../../components/runsheets/BeatList.js';
import BeatSheet from '../../components/runsheets/BeatSheet.js';
import RunsheetMenu from '../../components/runsheets/RunsheetMenu.js';
import MissingScreen from '../../components/shell/MissingScreen.js';
import TabHeader from '../../components/shell/TabHeader.js';
import StartShowCard from '../../components/show/StartShowCard.js';
import { RUNSHEET_ROUTES } from '../../constants/routes/runsheets.js';
import { SPACE } from '../../constants/tokens.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useOutline } from '../../hooks/useOutline.js';
import { useAbilities, useRow } from '../../hooks/useProduction.js';

/** The runsheet editor, with the chosen beat beside it on a wide screen. */
export default function RunsheetScreen({ route, navigation }) {
  const { runsheetId, beatId } = route.params;
  const navigator = useNavigator();
  const runsheet = useRow('runsheets', runsheetId);
  const outline = useOutline(runsheetId);
  const { canEdit } = useAbilities();
  const { isWide } = useLayout();
  const [query, setQuery] = useState(null);
  const [isAdding, setIsAdding] = useState(false);

  if (!runsheet) return <MissingScreen noun="runsheet" />;
  const chosen = (outline.stepByBeatId.get(beatId) ?? outline.steps[0])?.beat;

  function handleOpen({ id }) {
    if (isWide) navigation.setParams({ beatId: id });
    else navigator.open(RUNSHEET_ROUTES.beat, { beatId: id });
  }

  return (
    <Screen fullWidth key={runsheetId}>
      <TabHeader title={runsheet.title}>
        <IconButton
          icon={Search}
          label="Search"
          isActive={query !== null}
          onPress={() => setQuery(query === null ? '' : null)}
        />
        <RunsheetMenu runsheet={runsheet} onDeleted={navigator.back}>
          {(open) => <IconButton icon={Ellipsis} label="Runsheet options" onPress={open} />}
        </RunsheetMenu>
        {canEdit && (
          <Button
            compact
            icon={Plus}
            title="Beat"
            label="New beat"
            onPress={() => setIsAdding(true)}
          />
        )}
      </TabHeader>
      {chosen ? (
        <TwoPane detail={<BeatDetail key={chosen.id} beat={chosen} />}>
          <Stack style={styles.top}>
            {query === null ? (
              <StartShowCard runsheetId={runsheetId} />
            ) : (
              <SearchField
                autoFocus
                label="Search beats and cues"
                value={query}
                onChange={setQuery}
              />
            )}
          </Stack>
          <BeatList
            outline={outline}
            query={query ?? ''}
            selectedId={isWide ? chosen.id : null}
            onOpen={handleOpen}
          />
        </TwoPane>
      ) : (
        <EmptyState
          icon={ListPlus}
          title="No beats yet"
          message="A beat is one GO: a moment in the show, with every cue that goes on it."
        >
          {canEdit && (
            <Button icon={Plus} title="Add the first beat" onPress={() => setIsAdding(true)} />
          )}
        </EmptyState>
      )}
      {isAdding && (
        <BeatSheet
          runsheetId={runsheetId}
          onCreated={handleOpen}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: SPACE.md, paddingTop: SPACE.gap, paddingBottom: SPACE.xs },
});
