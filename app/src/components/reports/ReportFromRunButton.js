import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { REPORT_ROUTES } from '../../constants/routes/reports.js';
import { useStartReport } from '../../hooks/reports/useStartReport.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useRowsWhere } from '../../hooks/useProduction.js';
import { Button } from '../kit/index.js';
import OnlineButton from '../shell/OnlineButton.js';

/** Starts an ended run's report with its times and marks, or opens the one that it has. */
export default function ReportFromRunButton({ sessionId }) {
  const navigator = useNavigator();
  const [report] = useRowsWhere('reports', 'sessionId', sessionId);
  const [start, isBusy] = useStartReport();
  const { canEdit } = useAbilities();

  if (report) {
    const isUnfinished = canEdit && report.status === 'draft';
    const route = isUnfinished ? REPORT_ROUTES.edit : REPORT_ROUTES.report;
    return (
      <Button
        icon={ClipboardList}
        title={isUnfinished ? 'Finish the report' : 'Read the report'}
        onPress={() => navigator.open(route, { reportId: report.id })}
      />
    );
  }
  if (!canEdit) return null;
  return (
    <OnlineButton
      icon={ClipboardList}
      title="Write the report"
      isBusy={isBusy}
      onPress={() => start({ sessionId })}
    />
  );
}
