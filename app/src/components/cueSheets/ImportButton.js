import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import OnlineButton from '../shell/OnlineButton.js';

/** An empty state's offer to start from a designer's file. */
export default function ImportButton({ onPress }) {
  return (
    <OnlineButton
      kind="secondary"
      icon={FileSpreadsheet}
      title="Import a cue sheet"
      onPress={onPress}
    />
  );
}
