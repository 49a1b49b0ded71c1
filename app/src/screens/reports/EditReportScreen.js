import { PART_KINDS } from '@wingcall/rules/reports/resources.js';
import { TEMPLATES } from '@wingcall/rules/reports/templates.js';
import Eye from 'lucide-react-native/icons/eye';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { Banner, Button, Header, Labelled, Screen, Scroll } from '../../components/kit/index.js';
import PublishSheet from '../../components/reports/PublishSheet.js';
import ReportEditor from '../../components/reports/ReportEditor.js';
import ReportMenu from '../../components/reports/ReportMenu.js';
import { REPORT_ROUTES } from '../../constants/routes/reports.js';
import { useIsUnsent } from '../../hooks/company/useUnsent.js';
import { useSelfSaving } from '../../hooks/reports/useSelfSaving.js';
import { useAction } from '../../hooks/useAction.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useRow } from '../../hooks/useProduction.js';
import { dotted } from '../../utils/wording.js';
import ReportScreen from './ReportScreen.js';

function Writing({ report }) {
  const navigator = useNavigator();
  const { bind, saveNow, problem, isSaved } = useSelfSaving(`report:${report.id}`);
  const [isPublishing, setIsPublishing] = useState(false);
  const isUnsent = useIsUnsent(
    ({ rowId, kind }) => rowId === report.id || PART_KINDS.includes(kind)
  );
  const isDraft = report.status === 'draft';
  const savedState = isUnsent ? 'Saved on this device' : 'Saved';
  const unsavedState = problem ? 'Not saved' : 'Saving…';

  const [handleFinish] = useAction(async () => {
    await saveNow();
    if (isDraft) setIsPublishing(true);
    else navigator.back();
  });
  const handlePublished = () =>
    navigator.open(REPORT_ROUTES.report, { reportId: report.id }, { replace: true });

  return (
    <Screen>
      <Header
        title={`${TEMPLATES[report.template].name} report`}
        subtitle={dotted(isDraft ? 'Draft' : 'Published', isSaved ? savedState : unsavedState)}
        onBack={navigator.back}
      >
        <ReportMenu
          isInEditor
          report={report}
          onOpen={saveNow}
          onDeleted={() => navigator.open(REPORT_ROUTES.list)}
        />
      </Header>
      <Scroll
        footer={
          <Labelled hint={problem && 'Correct what is marked above first.'}>
            <Button
              icon={isDraft && Send}
              title={isDraft ? 'Publish…' : 'Finish correcting'}
              disabled={Boolean(problem)}
              onPress={handleFinish}
            />
          </Labelled>
        }
      >
        {!isDraft && (
          <Banner
            icon={Eye}
            tone="accent"
            message="Its readers see each correction in the app. It is not emailed again."
          />
        )}
        <ReportEditor report={report} bind={bind} />
      </Scroll>
      {isPublishing && (
        <PublishSheet
          report={report}
          onPublished={handlePublished}
          onClose={() => setIsPublishing(false)}
        />
      )}
    </Screen>
  );
}

/** Writes a report, which saves itself. Anyone who may not edit gets it to read. */
export default function EditReportScreen({ route }) {
  const report = useRow('reports', route.params.reportId);
  const { canEdit } = useAbilities();
  if (!report || !canEdit) return <ReportScreen route={route} />;
  return <Writing key={report.id} report={report} />;
}
