import FileUp from 'lucide-react-native/icons/file-up';
import Lock from 'lucide-react-native/icons/lock';
import ImportPreview from '../../components/cueSheets/import/ImportPreview.js';
import ImportSource from '../../components/cueSheets/import/ImportSource.js';
import { EmptyState, Header, IconButton, Screen } from '../../components/kit/index.js';
import MissingScreen from '../../components/shell/MissingScreen.js';
import { RUNSHEET_ROUTES } from '../../constants/routes/runsheets.js';
import { ALL } from '../../hooks/cueSheets/useCueFilter.js';
import { useCueReading } from '../../hooks/cueSheets/useCueReading.js';
import { useLongDraft } from '../../hooks/useLongDraft.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useRow } from '../../hooks/useProduction.js';

/** Reads a designer's file or pasted rows, shows what it found, and brings it into a runsheet. */
export default function ImportCuesScreen({ route }) {
  const { runsheetId } = route.params;
  const navigator = useNavigator();
  const runsheet = useRow('runsheets', runsheetId);
  const { canEdit, canWrite } = useAbilities();
  const reader = useCueReading();
  const [pasted = '', setPasted] = useLongDraft(`pastedCues:${runsheetId}`);

  if (!runsheet) return <MissingScreen noun="runsheet" />;
  const isPreview = canEdit && Boolean(reader.reading);
  const openRunsheet = (params) =>
    navigator.open(RUNSHEET_ROUTES.runsheet, { runsheetId, ...params });

  function handleImported() {
    const [department, ...others] = new Set(reader.reading.cues.map((cue) => cue.department));
    setPasted(undefined);
    openRunsheet({ view: 'cues', department: others.length > 0 ? ALL : department });
  }

  return (
    <Screen fullWidth={isPreview}>
      <Header
        title="Import cues"
        subtitle={
          isPreview ? `${reader.file.name} into ${runsheet.title}` : `Into ${runsheet.title}`
        }
        onBack={openRunsheet}
      >
        {isPreview && (
          <IconButton icon={FileUp} label="Choose another file" onPress={reader.forget} />
        )}
      </Header>
      {isPreview && (
        <ImportPreview runsheetId={runsheetId} reader={reader} onImported={handleImported} />
      )}
      {canEdit && !isPreview && (
        <ImportSource reader={reader} pasted={pasted} onPaste={setPasted} />
      )}
      {!canEdit && (
        <EmptyState
          icon={Lock}
          title="This runsheet is read-only"
          message={
            canWrite
              ? 'Send your sheet to a stage manager, who can import it.'
              : 'This production is archived.'
          }
        />
      )}
    </Screen>
  );
}
