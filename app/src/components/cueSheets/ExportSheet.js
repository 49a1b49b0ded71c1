import { cueSheetName, exportName } from '@wingcall/rules/cues/cueSheet.js';
import { PAPERS } from '@wingcall/rules/cues/schemas.js';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Printer from 'lucide-react-native/icons/printer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useRef, useState } from 'react';
import { useCueFilter } from '../../hooks/cueSheets/useCueFilter.js';
import { useAction } from '../../hooks/useAction.js';
import { usePreference } from '../../hooks/useKept.js';
import { useDepartments } from '../../hooks/useProduction.js';
import { useIsOffline, useServices } from '../../hooks/useStore.js';
import { optionsFrom } from '../../utils/options.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import { Banner, Button, Picker, Segments, Sheet, Stack } from '../kit/index.js';
import CueFilterPicker from './CueFilterPicker.js';

const CONTENTS = optionsFrom({ beats: 'Whole runsheet', cues: 'Cue sheet' });
const PAPER_OPTIONS = PAPERS.map((paper) => ({ value: paper, label: paper }));
const MIMES = { pdf: 'application/pdf', csv: 'text/csv' };

/** Shares a cue sheet or the whole runsheet as PDF or CSV, starting from the view that was `asked` for. */
export default function ExportSheet({ runsheet, asked = {}, onClose }) {
  const { transfers } = useServices();
  const departments = useDepartments();
  const isOffline = useIsOffline();
  const [view, setView] = useState(asked.view ?? 'beats');
  const [chosen, setChosen] = useState(asked);
  const [paper, setPaper] = usePreference('paper', PAPERS[0]);
  const { filter, departmentOptions, typeOptions } = useCueFilter(runsheet.id, chosen);
  const request = useRef(null);
  const isWhole = view === 'beats';

  useEffect(() => () => request.current?.abort(), []);

  async function share(extension) {
    const { department = '', type = '' } = isWhole ? {} : filter;
    const file = isWhole && extension === 'pdf' ? 'runsheet' : 'cue-sheet';
    const query = `department=${encodeURIComponent(department)}&type=${type}&paper=${paper}`;
    const title = isWhole ? 'Runsheet' : cueSheetName(filter, departments);
    request.current = new AbortController();
    await transfers.share(
      `/productions/${runsheet.productionId}/runsheets/${runsheet.id}/${file}.${extension}?${query}`,
      { name: exportName(runsheet, title, extension), mime: MIMES[extension] },
      { signal: request.current.signal }
    );
    onClose();
  }
  const [sharePdf, isPrinting] = useAction(() => share('pdf'));
  const [shareCsv, isExporting] = useAction(() => share('csv'));
  const picker = { filter, onAsk: setChosen };

  return (
    <Sheet
      title="Print or export"
      subtitle={runsheet.title}
      onClose={onClose}
      footer={
        <Stack row>
          <Button
            grow
            kind="secondary"
            icon={FileSpreadsheet}
            title="Share CSV"
            disabled={isOffline}
            isBusy={isExporting}
            onPress={shareCsv}
          />
          <Button
            grow
            icon={Printer}
            title="Share PDF"
            disabled={isOffline}
            isBusy={isPrinting}
            onPress={sharePdf}
          />
        </Stack>
      }
    >
      {isOffline && (
        <Banner icon={WifiOff} title={NEEDS_CONNECTION} message="The server makes these files." />
      )}
      <Segments options={CONTENTS} value={view} onChange={setView} />
      {!isWhole && <CueFilterPicker field="department" options={departmentOptions} {...picker} />}
      {!isWhole && typeOptions.length > 1 && (
        <CueFilterPicker field="type" options={typeOptions} {...picker} />
      )}
      <Picker label="Paper" options={PAPER_OPTIONS} value={paper} onChange={setPaper} />
    </Sheet>
  );
}
