import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import CompanyHeader from '../../components/company/CompanyHeader.js';
import { Button, EmptyState, HeaderButton, Screen, TwoPane } from '../../components/kit/index.js';
import NewReportMenu from '../../components/reports/NewReportMenu.js';
import ReportDetail from '../../components/reports/ReportDetail.js';
import ReportList from '../../components/reports/ReportList.js';
import { REPORT_ROUTES } from '../../constants/routes/reports.js';
import { useReports } from '../../hooks/reports/useReports.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useRow } from '../../hooks/useProduction.js';

/** A production's reports, with the chosen one beside them on a wide screen. */
export default function ReportsScreen({ route, navigation }) {
  const navigator = useNavigator();
  const reports = useReports();
  const chosen = useRow('reports', route.params?.reportId) ?? reports[0];
  const { canEdit } = useAbilities();
  const { isWide } = useLayout();
  const [isStarting, setIsStarting] = useState(false);

  const handleStart = () => setIsStarting(true);

  function handleOpen({ id: reportId, status }) {
    if (isWide) navigation.setParams({ reportId });
    else if (canEdit && status === 'draft') navigator.open(REPORT_ROUTES.edit, { reportId });
    else navigator.open(REPORT_ROUTES.report, { reportId });
  }

  return (
    <Screen fullWidth={Boolean(chosen)}>
      <CompanyHeader title="Reports">
        {canEdit && chosen && (
          <HeaderButton icon={Plus} title="Report" label="New report" onPress={handleStart} />
        )}
      </CompanyHeader>
      {chosen ? (
        <TwoPane detail={<ReportDetail key={chosen.id} report={chosen} />}>
          <ReportList reports={reports} selectedId={isWide && chosen.id} onOpen={handleOpen} />
        </TwoPane>
      ) : (
        <EmptyState
          icon={ClipboardList}
          tone="preset"
          title="No reports yet"
          message={
            canEdit
              ? 'A report gives the day’s timings, incidents and notes to the people who need them.'
              : 'Reports sent to you or your department appear here.'
          }
        >
          {canEdit && <Button icon={Plus} title="New report" onPress={handleStart} />}
        </EmptyState>
      )}
      {isStarting && <NewReportMenu onClose={() => setIsStarting(false)} />}
    </Screen>
  );
}
