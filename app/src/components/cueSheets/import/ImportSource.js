import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { useAction } from '../../../hooks/useAction.js';
import { useIsOffline, useServices } from '../../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../../utils/wording.js';
import ChooseFileCard from '../../imports/ChooseFileCard.js';
import { Banner, Button, EmptyState, Field, Progress, Scroll } from '../../kit/index.js';

/** The first step of an import: choose a file, or paste rows. */
export default function ImportSource({
  reader: { read, cancel, progress, file, problem },
  pasted,
  onPaste,
}) {
  const { transfers } = useServices();
  const isOffline = useIsOffline();

  const [readPasted] = useAction(
    async () => void read(await transfers.fromText('Pasted rows', pasted))
  );

  if (progress !== null) {
    return (
      <EmptyState
        icon={FileSpreadsheet}
        title="Reading the sheet"
        message="Nothing changes until you have checked it."
      >
        <Progress label="Reading the sheet" value={0.1 + 0.8 * progress} />
        <Button kind="quiet" title="Cancel" onPress={cancel} />
      </EmptyState>
    );
  }

  return (
    <Scroll
      gap="md"
      footer={
        pasted.trim() !== '' && (
          <Button
            icon={ClipboardPaste}
            title="Read the pasted rows"
            disabled={isOffline}
            onPress={readPasted}
          />
        )
      }
    >
      {isOffline && (
        <Banner
          icon={WifiOff}
          title={NEEDS_CONNECTION}
          message="The server reads the sheet. Pasted rows are kept meanwhile."
        />
      )}
      {problem && <Banner icon={TriangleAlert} tone="danger" title={file.name} message={problem} />}
      <ChooseFileCard
        icon={FileSpreadsheet}
        title="From a file"
        formats="A spreadsheet (XLSX, CSV or TSV), or an ETC Eos CSV export"
        assurance="You see how each row was read before anything changes."
        onPicked={read}
      />
      <Field
        multiline
        label="Or paste rows from a spreadsheet"
        hint="With or without a header row."
        placeholder="Copy the rows, then paste them here"
        autoCapitalize="none"
        autoCorrect={false}
        value={pasted}
        onChange={onPaste}
        inputStyle={styles.rows}
      />
    </Scroll>
  );
}

const styles = StyleSheet.create({ rows: { height: 160 } });
