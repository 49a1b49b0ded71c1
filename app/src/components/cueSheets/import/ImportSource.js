import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/tokens.js';
import { useAction } from '../../../hooks/useAction.js';
import { useIsOffline, useServices } from '../../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../../utils/wording.js';
import {
  Banner,
  Button,
  EmptyState,
  Field,
  HeroCard,
  IconDisc,
  Progress,
  Scroll,
  Stack,
  Text,
} from '../../kit/index.js';

/** The first step of an import: choose a file, or paste rows. */
export default function ImportSource({
  reader: { read, cancel, progress, file, problem },
  pasted,
  onPaste,
}) {
  const { pickers, transfers } = useServices();
  const isOffline = useIsOffline();

  // Phones disagree about a CSV file's type, and grey out what they doubt, so any file may be picked.
  const [chooseFile] = useAction(async () => {
    const [picked] = await pickers.documents();
    if (picked) read(picked);
  });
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
      <HeroCard style={styles.hero}>
        <Stack row gap="gap">
          <IconDisc icon={FileSpreadsheet} size={52} />
          <Stack grow gap="none">
            <Text role="heading" aria-level={2} variant="heading">
              From a file
            </Text>
            <Text variant="small" tone="soft">
              A spreadsheet (XLSX, CSV or TSV), or an ETC Eos CSV export.
            </Text>
          </Stack>
        </Stack>
        <Button icon={FileUp} title="Choose a file" disabled={isOffline} onPress={chooseFile} />
      </HeroCard>
      <Field
        multiline
        label="Or paste rows from a spreadsheet"
        hint="With or without a header row. You see how each row was read before anything changes."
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

const styles = StyleSheet.create({ hero: { gap: SPACE.md }, rows: { height: 160 } });
