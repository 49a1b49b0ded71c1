import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import ImportButton from '../../components/cueSheets/ImportButton.js';
import { Button, EmptyState, HeaderButton, List, Screen } from '../../components/kit/index.js';
import PastRunsRow from '../../components/runsheets/PastRunsRow.js';
import RunsheetCard from '../../components/runsheets/RunsheetCard.js';
import RunsheetTitleSheet from '../../components/runsheets/RunsheetTitleSheet.js';
import AccountButton from '../../components/shell/AccountButton.js';
import TabHeader from '../../components/shell/TabHeader.js';
import { RUNSHEET_ROUTES } from '../../constants/routes/runsheets.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useRows, useTable } from '../../hooks/useProduction.js';

/** The Show tab: a production's runsheets. */
export default function RunsheetsScreen() {
  const navigator = useNavigator();
  const runsheets = useRows('runsheets');
  const { canEdit, canWrite } = useAbilities();
  const hasRuns = useTable('sessions').size > 0;
  // Where the runsheet that is being named will open.
  const [nextRoute, setNextRoute] = useState(null);

  const openAt =
    (route) =>
    ({ id }) =>
      navigator.open(route, { runsheetId: id });
  const handleOpen = openAt(RUNSHEET_ROUTES.runsheet);
  const handleCreate = () => setNextRoute(RUNSHEET_ROUTES.runsheet);
  const advice = canEdit
    ? 'A runsheet is the show in order, beat by beat, with the cues that go on each.'
    : 'It will appear here once your stage manager has made one.';

  return (
    <Screen>
      <TabHeader title="Show">
        {canEdit && runsheets.length > 0 && (
          <HeaderButton icon={Plus} title="Runsheet" label="New runsheet" onPress={handleCreate} />
        )}
        <AccountButton />
      </TabHeader>
      <List
        data={runsheets}
        renderItem={({ item }) => (
          <RunsheetCard key={item.id} runsheet={item} onPress={() => handleOpen(item)} />
        )}
        ListFooterComponent={PastRunsRow}
        empty={
          <EmptyState
            icon={ListOrdered}
            title={canWrite ? 'No runsheet yet' : 'No runsheet'}
            message={canWrite ? advice : 'This production was archived without one.'}
          >
            {canEdit && <Button icon={Plus} title="New runsheet" onPress={handleCreate} />}
            {canEdit && <ImportButton onPress={() => setNextRoute(RUNSHEET_ROUTES.import)} />}
            {hasRuns && <PastRunsRow />}
          </EmptyState>
        }
      />
      {nextRoute && (
        <RunsheetTitleSheet
          subtitle={nextRoute === RUNSHEET_ROUTES.import && 'Name it, then choose the sheet.'}
          onCreated={openAt(nextRoute)}
          onClose={() => setNextRoute(null)}
        />
      )}
    </Screen>
  );
}
