import { TEMPLATES } from '@wingcall/rules/reports/templates.js';
import Timer from 'lucide-react-native/icons/timer';
import { useDayTimes } from '../../hooks/company/useDayTimes.js';
import { useStartReport } from '../../hooks/reports/useStartReport.js';
import { useRows, useRowsBy } from '../../hooks/useProduction.js';
import { useIsOffline } from '../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import { Menu } from '../kit/index.js';
import { TEMPLATE_LOOKS } from './templateLooks.js';

const RECENT_RUNS = 3;

/** Starts a report from a template, or from a recent run that has none. */
export default function NewReportMenu({ onClose }) {
  const [start] = useStartReport();
  const reported = useRowsBy('reports', 'sessionId');
  const isOffline = useIsOffline();
  const times = useDayTimes();

  const runs = useRows('sessions')
    .filter(({ state, startedAt }) => state === 'ended' && startedAt)
    .slice(-RECENT_RUNS)
    .filter(({ id }) => !reported.has(id))
    .reverse()
    .map(({ id, kind, startedAt }) => ({
      label: `From the ${kind} (${times.full(startedAt)})`,
      hint: isOffline ? NEEDS_CONNECTION : 'With its times and marks filled in',
      icon: Timer,
      disabled: isOffline,
      onPress: () => start({ sessionId: id }),
    }));
  const templates = Object.entries(TEMPLATES).map(([template, { name }]) => ({
    label: `${name} report`,
    icon: TEMPLATE_LOOKS[template].icon,
    onPress: () => start({ template }),
  }));

  return <Menu title="New report" items={[...runs, ...templates]} onClose={onClose} />;
}
