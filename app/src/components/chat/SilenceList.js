import Mic from 'lucide-react-native/icons/mic';
import { useMayJudge, useSilences } from '../../hooks/chat/useModeration.js';
import { useDayTimes } from '../../hooks/company/useDayTimes.js';
import { useNameOf } from '../../hooks/members/useNames.js';
import { useAction } from '../../hooks/useAction.js';
import { useProductionApi } from '../../hooks/useProduction.js';
import { useIsOffline } from '../../hooks/useStore.js';
import { capitalised, dotted, NEEDS_CONNECTION } from '../../utils/wording.js';
import { Button, EmptyState, List, Row } from '../kit/index.js';

function SilenceRow({ silence }) {
  const api = useProductionApi();
  const name = useNameOf(silence.userId);
  const times = useDayTimes();
  const isOffline = useIsOffline();
  const mayLift = useMayJudge()(silence.userId);
  const [lift, isBusy] = useAction(() => api.delete(`/silences/${silence.id}`));

  return (
    <Row
      avatar={name}
      title={name}
      subtitle={dotted(capitalised(times.until(silence.until)), isOffline && NEEDS_CONNECTION)}
      actions={
        mayLift && (
          <Button
            compact
            kind="secondary"
            title="Lift"
            label={`Lift the silence on ${name}`}
            disabled={isOffline}
            isBusy={isBusy}
            onPress={lift}
          />
        )
      }
    />
  );
}

/** Who is silenced now, and until when. */
export default function SilenceList() {
  return (
    <List
      data={useSilences().silences}
      renderItem={({ item }) => <SilenceRow key={item.id} silence={item} />}
      empty={
        <EmptyState
          icon={Mic}
          tone="live"
          title="Nobody is silenced"
          message="To silence someone for a time, press and hold one of their messages, or use a report in the queue."
        />
      }
    />
  );
}
