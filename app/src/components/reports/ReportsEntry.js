import { reportTitle } from '@wingcall/rules/reports/templates.js';
import dayjs from 'dayjs';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { REPORT_ROUTES } from '../../constants/routes/reports.js';
import { useNews } from '../../hooks/company/useNews.js';
import { useReports } from '../../hooks/reports/useReports.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useProductionId } from '../../hooks/useProduction.js';
import { countOf, dotted } from '../../utils/wording.js';
import { Badge, Row } from '../kit/index.js';
import ReportChip from './ReportChip.js';

/** The Company tab's row for reports. */
export default function ReportsEntry() {
  const navigator = useNavigator();
  const reports = useReports();
  const news = useNews(useProductionId());
  const drafts = reports.filter(({ status }) => status === 'draft').length;
  const latest = reports[drafts];
  const summary = dotted(
    latest && reportTitle(latest),
    latest && dayjs(latest.date).format('ddd D MMM'),
    drafts > 0 && countOf(drafts, 'draft')
  );

  return (
    <Row
      icon={ClipboardList}
      tone="preset"
      title="Reports"
      subtitle={summary || 'None yet'}
      trailing={<Badge count={news.reports} />}
      onPress={() => navigator.open(REPORT_ROUTES.list)}
    >
      {latest && <ReportChip report={latest} />}
    </Row>
  );
}
