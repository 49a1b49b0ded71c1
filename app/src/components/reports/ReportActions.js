import { isEditor } from '@wingcall/rules/roles.js';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { REPORT_ROUTES } from '../../constants/routes/reports.js';
import { useSharePdf } from '../../hooks/reports/useSharePdf.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useViewer } from '../../hooks/useProduction.js';
import { useIsOffline } from '../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import { Button, Labelled, Stack } from '../kit/index.js';
import ReportMenu from './ReportMenu.js';

/** The buttons under a report that is being read. */
export default function ReportActions({ report, onDeleted }) {
  const navigator = useNavigator();
  const viewer = useViewer();
  const isOffline = useIsOffline();
  const [sharePdf, isSharing] = useSharePdf(report);
  const isUnfinished = useAbilities().canEdit && report.status === 'draft';

  return (
    <Labelled hint={isOffline && !isUnfinished && NEEDS_CONNECTION}>
      <Stack row>
        {isUnfinished ? (
          <Button
            grow
            icon={Pencil}
            title="Edit and publish"
            onPress={() => navigator.open(REPORT_ROUTES.edit, { reportId: report.id })}
          />
        ) : (
          <Button
            grow
            kind="secondary"
            icon={Share}
            title="Share as PDF"
            disabled={isOffline}
            isBusy={isSharing}
            onPress={sharePdf}
          />
        )}
        {isEditor(viewer) && <ReportMenu report={report} onDeleted={onDeleted} />}
      </Stack>
    </Labelled>
  );
}
