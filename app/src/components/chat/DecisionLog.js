import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { previewOf } from '@wingcall/rules/chat/messages.js';
import { useDayTimes } from '../../hooks/company/useDayTimes.js';
import { useNameOf } from '../../hooks/members/useNames.js';
import { useRows, useRowsWhere } from '../../hooks/useProduction.js';
import { dotted } from '../../utils/wording.js';
import { EmptyState, List, Row, Text } from '../kit/index.js';

const ACTIONS = {
  upheld: { icon: ShieldX, tone: 'danger', words: 'Upheld a report about' },
  dismissed: { icon: ShieldCheck, tone: 'live', words: 'Dismissed a report about' },
  removed: { icon: ShieldX, tone: 'danger', words: 'Removed a message from' },
  silenced: { icon: MicOff, tone: 'warning', words: 'Silenced' },
  lifted: { icon: Mic, tone: 'live', words: 'Lifted the silence on' },
};

function Decision({ entry, times }) {
  const { words, ...look } = ACTIONS[entry.action];
  const subject = useNameOf(entry.subjectId);
  const admin = useNameOf(entry.adminId);
  const reports = useRowsWhere('content-reports', 'messageId', entry.messageId);
  const report = reports.findLast(({ createdAt }) => createdAt <= entry.createdAt);
  const detail = entry.until ? times.until(entry.until) : report && `“${previewOf(report)}”`;

  return (
    <Row {...look} title={`${words} ${subject}`} subtitle={detail}>
      <Text variant="caption" tone="soft">
        {dotted(admin, times.full(entry.createdAt))}
      </Text>
    </Row>
  );
}

/** Every decision that an admin has made, the latest first. */
export default function DecisionLog() {
  const times = useDayTimes();
  const entries = [...useRows('moderation-log')].reverse();
  return (
    <List
      tabIndex={0}
      data={entries}
      renderItem={({ item }) => <Decision entry={item} times={times} />}
      empty={
        <EmptyState
          icon={ScrollText}
          title="No decisions yet"
          message="Each one is recorded here, with who made it and when."
        />
      }
    />
  );
}
