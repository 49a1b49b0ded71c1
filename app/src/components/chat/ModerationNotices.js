import { OUTCOMES } from '@wingcall/rules/chat/moderation.js';
import { isAdmin } from '@wingcall/rules/roles.js';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';
import { CHAT_ROUTES } from '../../constants/routes/chat.js';
import { SPACE } from '../../constants/tokens.js';
import { useOpenCases, useUnseenOutcomes } from '../../hooks/chat/useModeration.js';
import { useDayTimes } from '../../hooks/company/useDayTimes.js';
import { useNameOf } from '../../hooks/members/useNames.js';
import { useAction } from '../../hooks/useAction.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useProductionApi, useViewer } from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';
import { countOf } from '../../utils/wording.js';
import { Badge, Banner, Row } from '../kit/index.js';

function Outcome({ report }) {
  const api = useProductionApi();
  const about = `You reported a message from ${useNameOf(report.authorId)} (${useDayTimes().full(report.sentAt)}).`;
  const { waitFor } = useFeedback();
  const [acknowledge] = useAction(() => waitFor(api.post(`/content-reports/${report.id}/seen`)));
  const { title, body } = OUTCOMES[report.status];
  return (
    <Banner
      icon={ShieldCheck}
      tone="live"
      title={title}
      message={`${about} ${body}`}
      action={{ label: 'Got it', run: acknowledge }}
      style={styles.notice}
    />
  );
}

/** Above the rooms: what came of this person's reports, and for admins the way to the queue. */
export default function ModerationNotices() {
  const navigator = useNavigator();
  const viewer = useViewer();
  const waiting = useOpenCases().length;
  const outcomes = useUnseenOutcomes();

  return (
    <>
      {outcomes.map((report) => (
        <Outcome key={report.id} report={report} />
      ))}
      {isAdmin(viewer) && (
        <Row
          icon={waiting ? Shield : ShieldCheck}
          tone={waiting ? 'danger' : 'live'}
          title="Moderation"
          subtitle={waiting ? `${countOf(waiting, 'message')} to review` : 'Nothing to review'}
          trailing={<Badge count={waiting} />}
          onPress={() => navigator.open(CHAT_ROUTES.moderation)}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: SPACE.sm } });
