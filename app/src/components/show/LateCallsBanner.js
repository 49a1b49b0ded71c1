import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useAbilities, useRow, useRowsWhere } from '../../hooks/useProduction.js';
import { Banner } from '../kit/index.js';

/** Warns that a run's report lacks what its offline caller sent later, which may name an injury. */
export default function LateCallsBanner({ sessionId }) {
  const { canEdit } = useAbilities();
  const session = useRow('sessions', sessionId);
  const [report] = useRowsWhere('reports', 'sessionId', sessionId);
  const hasLateCalls = session?.updatedAt > report?.createdAt;
  if (!canEdit || !hasLateCalls) return null;
  return (
    <Banner
      icon={ClipboardList}
      title="Calls arrived after the report was started"
      message="Check its timings and incidents against these."
    />
  );
}
