import { Header, Screen } from '../../components/kit/index.js';
import ReportDetail from '../../components/reports/ReportDetail.js';
import MissingScreen from '../../components/shell/MissingScreen.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useProduction, useRow } from '../../hooks/useProduction.js';

/** One report, on a phone or from its mail. */
export default function ReportScreen({ route }) {
  const navigator = useNavigator();
  const production = useProduction();
  const report = useRow('reports', route.params.reportId);

  if (!report) return <MissingScreen noun="report" />;
  return (
    <Screen>
      <Header title="Report" subtitle={production.name} onBack={navigator.back} />
      <ReportDetail key={report.id} report={report} onDeleted={navigator.back} />
    </Screen>
  );
}
