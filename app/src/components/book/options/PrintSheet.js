import { PAPERS } from '@wingcall/rules/cues/schemas.js';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useMarginRunsheet, useMarkFilter } from '../../../hooks/book/useBookSettings.js';
import { useAction } from '../../../hooks/useAction.js';
import { usePreference } from '../../../hooks/useKept.js';
import { useProduction } from '../../../hooks/useProduction.js';
import { useActions, useServices } from '../../../hooks/useStore.js';
import { Picker, Sheet, Text } from '../../kit/index.js';
import OnlineButton from '../../shell/OnlineButton.js';
import FilterFields from './FilterFields.js';
import RunsheetChoice from './RunsheetChoice.js';

const PAPER_OPTIONS = PAPERS.map((value) => ({ value, label: value }));

/** Makes the prompt book as a PDF and shares it. Closing the sheet cancels the work. */
export default function PrintSheet({ onClose }) {
  const { transfers } = useServices();
  const { flush } = useActions('outbox');
  const production = useProduction();
  const [runsheetId] = useMarginRunsheet();
  const [filter, setFilter] = useState(useMarkFilter()[0]);
  const [paper, setPaper] = usePreference('paper', PAPERS[0]);
  const [making] = useState(() => new AbortController());

  const [print, isBusy] = useAction(async () => {
    const query = new URLSearchParams([
      ['paper', paper],
      ...(runsheetId ? [['runsheetId', runsheetId]] : []),
      ...filter.kinds.map((kind) => ['kind', kind]),
      ...filter.visibilities.map((visibility) => ['visibility', visibility]),
      ...filter.departments.map((department) => ['department', department]),
    ]);
    await flush();
    await transfers.share(
      `/productions/${production.id}/book/prompt-book.pdf?${query}`,
      { name: `${production.name} prompt book.pdf`, mime: 'application/pdf' },
      { signal: making.signal }
    );
    onClose();
  });

  function handleClose() {
    making.abort();
    onClose();
  }

  return (
    <Sheet
      title="Print the prompt book"

      onClose={handleClose}
      footer={<OnlineButton icon={Printer} title="Make the PDF" isBusy={isBusy} onPress={print} />}
    >
      <Text variant="small" tone="soft">
        Where nothing is chosen, every mark that you can see is printed, your private ones too.
      </Text>
      <RunsheetChoice />
      <FilterFields filter={filter} onChange={setFilter} />
      <Picker label="Paper" options={PAPER_OPTIONS} value={paper} onChange={setPaper} />
    </Sheet>
  );
}
