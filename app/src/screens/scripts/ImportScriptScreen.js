import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { Button, EmptyState, Header, Screen } from '../../components/kit/index.js';
import ApplyDraftButton from '../../components/scripts/import/ApplyDraftButton.js';
import PreviewStep from '../../components/scripts/import/PreviewStep.js';
import SendingSheet from '../../components/scripts/import/SendingSheet.js';
import SourceStep from '../../components/scripts/import/SourceStep.js';
import ReadOnlyBook from '../../components/scripts/ReadOnlyBook.js';
import OnlineButton from '../../components/shell/OnlineButton.js';
import { BOOK_ROUTES } from '../../constants/routes/book.js';
import { usePreview } from '../../hooks/scripts/usePreview.js';
import { useScriptUploads } from '../../hooks/scripts/useScriptUploads.js';
import { useAction } from '../../hooks/useAction.js';
import { useLongDraft } from '../../hooks/useLongDraft.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useTable } from '../../hooks/useProduction.js';
import { useFeedback, useIsOffline } from '../../hooks/useStore.js';
import { countOf, dotted } from '../../utils/wording.js';

/** Imports the script or a new draft of it: choose a source, check the scenes, then save. */
export default function ImportScriptScreen() {
  const navigator = useNavigator();
  const { canEdit } = useAbilities();
  const { confirm, say } = useFeedback();
  const isOffline = useIsOffline();
  const hasBook = useTable('pages').size > 0;
  const uploads = useScriptUploads();
  const draft = usePreview();
  const [pasted = '', setPasted] = useLongDraft('script:pasted');
  const { name, scenes = [], warnings, pdf, isCorrected } = draft.preview ?? {};

  function finish() {
    draft.close();
    setPasted(undefined);
    navigator.open(BOOK_ROUTES.tab);
  }

  const [attach] = useAction(async ({ isQuiet } = {}) => {
    await uploads.attach(pdf);
    if (!isQuiet) say('The PDF is attached to the Book.');
    finish();
  });

  async function handleRead(picked, sourceName) {
    draft.open({ ...(await uploads.read(picked)), name: sourceName });
  }

  function handleApplied() {
    if (!pdf) return finish();
    // Should the upload fail, this is the step that is left.
    draft.open({ name, pdf, scenes: [], warnings: ['Its scenes are in the Book.'] });
    return attach({ isQuiet: true });
  }

  async function handleBack() {
    const question = {
      title: 'Discard these scenes?',
      message: 'Your corrections will be lost. The Book has not changed.',
      confirmLabel: 'Discard',
      isDestructive: true,
    };
    if (!draft.preview) navigator.back();
    else if (!isCorrected || (await confirm(question))) draft.close();
  }

  const title = hasBook ? 'New draft' : 'Import a script';
  if (!canEdit) return <ReadOnlyBook title={title} />;
  const hasScenes = scenes.length > 0;

  return (
    <Screen fullWidth={hasScenes}>
      <Header
        title={hasScenes ? 'Check the scenes' : title}
        subtitle={dotted(hasScenes && `${countOf(scenes.length, 'scene')} found`, name)}
        onBack={handleBack}
      />
      {!draft.preview && (
        <SourceStep hasBook={hasBook} pasted={pasted} onPaste={setPasted} onRead={handleRead} />
      )}
      {hasScenes && (
        <PreviewStep draft={draft}>
          <ApplyDraftButton scenes={scenes} hasBook={hasBook} onApplied={handleApplied} />
          {pdf && (
            <Button
              compact
              kind="quiet"
              title="Only attach the PDF"
              disabled={isOffline}
              onPress={attach}
            />
          )}
        </PreviewStep>
      )}
      {pdf && !hasScenes && (
        <EmptyState
          icon={FileText}
          title="Keep it as a PDF"
          message={`${warnings.join(' ')} Once it is attached, everyone can open it from the Book, also offline.`}
        >
          <OnlineButton icon={Paperclip} title="Attach the PDF" onPress={attach} />
          <Button kind="quiet" title="Choose another file" onPress={draft.close} />
        </EmptyState>
      )}
      {uploads.sending && <SendingSheet sending={uploads.sending} />}
    </Screen>
  );
}
