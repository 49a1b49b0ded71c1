import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { SCRIPT_ROUTES } from '../../constants/routes/scripts.js';
import { useScriptFile } from '../../hooks/book/useScriptFile.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities } from '../../hooks/useProduction.js';
import { useIsOffline } from '../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import { Button, EmptyState, Text } from '../kit/index.js';
import TabHeader from '../shell/TabHeader.js';

/** The Book before it has a scene. A scanned script may be attached all the same. */
export default function EmptyBook() {
  const navigator = useNavigator();
  const { canEdit } = useAbilities();
  const isOffline = useIsOffline();
  const file = useScriptFile();
  const advice = canEdit
    ? 'Bring in the script as text, Word, Fountain or PDF, then mark cues and notes on its words.'
    : 'Once a stage manager adds the scenes, you can read and mark them here, even offline.';

  return (
    <>
      <TabHeader title="The Book" />
      <EmptyState
        icon={BookOpen}
        title={file ? 'Only a PDF so far' : 'No script yet'}
        message={advice}
      >
        {file && <Button icon={FileText} title="Read the PDF" onPress={file.open} />}
        {canEdit && (
          <>
            <Button
              kind={file ? 'secondary' : 'primary'}
              icon={FileUp}
              title="Import a script"
              disabled={isOffline}
              onPress={() => navigator.open(SCRIPT_ROUTES.import)}
            />
            {isOffline && (
              <Text variant="caption" tone="muted" centred>
                {NEEDS_CONNECTION}
              </Text>
            )}
            <Button
              kind="secondary"
              icon={Pencil}
              title="Write a scene"
              onPress={() => navigator.open(SCRIPT_ROUTES.scene)}
            />
          </>
        )}
      </EmptyState>
    </>
  );
}
