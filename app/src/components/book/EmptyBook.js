import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { SCRIPT_ROUTES } from '../../constants/routes/scripts.js';
import { useScriptFile } from '../../hooks/book/useScriptFile.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities } from '../../hooks/useProduction.js';
import { Button, EmptyState } from '../kit/index.js';
import OnlineButton from '../shell/OnlineButton.js';
import TabHeader from '../shell/TabHeader.js';

/** The Book before it has a scene. A scanned script may be attached all the same. */
export default function EmptyBook() {
  const navigator = useNavigator();
  const { canEdit, canWrite } = useAbilities();
  const file = useScriptFile();
  const advice = canEdit
    ? 'Bring in the script as text, Word, Fountain or PDF, then mark cues and notes on its words.'
    : 'Once a stage manager adds the scenes, you can read and mark them here, even offline.';
  const wording = canWrite
    ? { title: file ? 'Only a PDF so far' : 'No script yet', message: advice }
    : {
        title: file ? 'Only a PDF' : 'No script',
        message: 'This production was archived with no scenes in its Book.',
      };

  return (
    <>
      <TabHeader title="The Book" />
      <EmptyState icon={BookOpen} {...wording}>
        {file && <Button icon={FileText} title="Read the PDF" onPress={file.open} />}
        {canEdit && (
          <>
            <OnlineButton
              kind={file ? 'secondary' : 'primary'}
              icon={FileUp}
              title="Import a script"

              onPress={() => navigator.open(SCRIPT_ROUTES.import)}
            />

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
