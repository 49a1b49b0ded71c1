import DetailScreen from '../../components/company/DetailScreen.js';
import ReportDetail from '../../components/reports/ReportDetail.js';

/** One report, on a phone or from its mail. */
export default function ReportScreen({ route }) {
  return (
    <DetailScreen kind="reports" id={route.params.reportId} noun="report">
      {(report, goBack) => <ReportDetail report={report} onDeleted={goBack} />}
    </DetailScreen>
  );
}
