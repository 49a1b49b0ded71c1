import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useIsOffline } from '../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import { Button, Text } from '../kit/index.js';

/** An empty state's offer to start from a designer's file. */
export default function ImportButton({ onPress }) {
  const isOffline = useIsOffline();
  return (
    <>
      <Button
        kind="secondary"
        icon={FileSpreadsheet}
        title="Import a cue sheet"
        disabled={isOffline}
        onPress={onPress}
      />
      {isOffline && (
        <Text variant="caption" tone="muted" centred>
          {NEEDS_CONNECTION}
        </Text>
      )}
    </>
  );
}
