import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import ImportButton from '../../components/cueSheets/ImportButton.js';
import { Button, EmptyState, IconButton, List, Row, Screen } from '../../components/kit/index.js';
import RunsheetMenu from '../../components/runsheets/RunsheetMenu.js';
import RunsheetTitleSheet from '../../components/runsheets/RunsheetTitleSheet.js';
import AccountButton from '../../components/shell/AccountButton.js';
import TabHeader from '../../components/shell/TabHeader.js';
import { RUNSHEET_ROUTES } from '../../constants/routes/runsheets.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useOutline } from '../../hooks/useOutline.js';
import { useAbilities, useRows } from '../../hooks/useProduction.js';
import { outlineSummary } from '../../utils/wording.js';

function RunsheetRow({ runsheet, onOpen }) {
  const outline = useOutline(runsheet.id);
  return (
    <Row
      icon={ListOrdered}
      title={runsheet.title}
      subtitle={outlineSummary(outline)}
      onPress={() => onOpen(runsheet)}
      actions={
        <RunsheetMenu runsheet={runsheet}>
          {(open) => (
            <IconButton
              bare
              icon={Ellipsis}
              label={`Options for ${runsheet.title}`}
              onPress={open}
            />
          )}
        </RunsheetMenu>
      }
    />
  );
}

/** The Show tab: a production's runsheets. */
export default function RunsheetsScreen() {
  const navigator = useNavigator();
  const runsheets = useRows('runsheets');
  const { canEdit } = useAbilities();
  // Where the runsheet that is being named will open.
  const [nextRoute, setNextRoute] = useState(null);

  const openAt =
    (route) =>
    ({ id }) =>
      navigator.open(route, { runsheetId: id });
  const handleOpen = openAt(RUNSHEET_ROUTES.runsheet);
  const handleCreate = () => setNextRoute(RUNSHEET_ROUTES.runsheet);

  return (
    <Screen>
      <TabHeader title="Show">
        {canEdit && runsheets.length > 0 && (
          <Button
            compact
            icon={Plus}
            title="Runsheet"
            label="New runsheet"
            onPress={handleCreate}
          />
        )}
        <AccountButton />
      </TabHeader>
      <List
        data={runsheets}
        renderItem={({ item }) => <RunsheetRow key={item.id} runsheet={item} onOpen={handleOpen} />}
        empty={
          <EmptyState
            icon={ListOrdered}
            title="No runsheet yet"
            message={
              canEdit
                ? 'A runsheet is the show in order, beat by beat, with the cues that go on each.'
                : 'It will appear here once your stage manager has made one.'
            }
          >
            {canEdit && <Button icon={Plus} title="New runsheet" onPress={handleCreate} />}
            {canEdit && <ImportButton onPress={() => setNextRoute(RUNSHEET_ROUTES.import)} />}
          </EmptyState>
        }
      />
      {nextRoute && (
        <RunsheetTitleSheet onCreated={openAt(nextRoute)} onClose={() => setNextRoute(null)} />
      )}
    </Screen>
  );
}
