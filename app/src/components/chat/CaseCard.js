import { REASON_NAMES } from '@wingcall/rules/chat/moderation.js';
import { isActive } from '@wingcall/rules/company/members.js';
import Flag from 'lucide-react-native/icons/flag';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useMayJudge } from '../../hooks/chat/useModeration.js';
import { useDayTimes } from '../../hooks/company/useDayTimes.js';
import { useAction } from '../../hooks/useAction.js';
import {
  useAbilities,
  useProductionApi,
  useRow,
  useTable,
  useViewer,
} from '../../hooks/useProduction.js';
import { useFeedback, useIsOffline } from '../../hooks/useStore.js';
import { countOf, dotted, memberName, NEEDS_CONNECTION } from '../../utils/wording.js';
import { Avatar, Button, Card, Chip, SectionLabel, Stack, Text } from '../kit/index.js';
import Evidence from './Evidence.js';
import SilenceSheet from './SilenceSheet.js';

const UPHOLDING = {
  title: 'Uphold and remove this message?',
  message: 'It goes for everyone, for good. Those who reported it will hear the outcome.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

const DONE = {
  upheld: 'Upheld. The message is removed.',
  dismissed: 'Dismissed. The message stays.',
};

function Complaint({ report }) {
  const members = useTable('members');
  const isNamed = 'reporterId' in report;
  return (
    <Stack row wrap style={styles.complaint}>
      <Chip icon={Flag} tone="danger" title={REASON_NAMES[report.reason]} />
      <Text variant="small" tone="soft" style={styles.comment}>
        <Text variant="small" bold>
          {isNamed ? memberName(members.get(report.reporterId)) : 'Name withheld'}
        </Text>
        {report.comment ? `: ${report.comment}` : null}
      </Text>
    </Stack>
  );
}

/** One reported message in the queue: the evidence, who objects and why, and the decision. */
export default function CaseCard({ reports }) {
  const [first] = reports;
  const api = useProductionApi();
  const times = useDayTimes();
  const isOffline = useIsOffline();
  const { confirm, say, waitFor } = useFeedback();
  const { canWrite } = useAbilities();
  const author = useRow('members', first.authorId);
  const place = useRow('rooms', first.roomId)?.name ?? 'Direct message';
  const mayJudge = useMayJudge()(first.authorId);
  const maySilence = useViewer().userId !== first.authorId && isActive(author);
  const [isSilencing, setIsSilencing] = useState(false);

  const [decide, isBusy] = useAction(async (status) => {
    if (status === 'upheld' && !(await confirm(UPHOLDING))) return;
    await waitFor(api.patch(`/content-reports/${first.id}`, { status }));
    say(DONE[status]);
  });

  const obstacle =
    (!canWrite && 'The production is archived, so nothing can be decided.') ||
    (!mayJudge && 'This message is yours, so another admin decides.') ||
    (isOffline && NEEDS_CONNECTION);
  const choice = { compact: true, grow: true, disabled: isOffline || isBusy };

  return (
    <Card style={styles.card}>
      <Stack row gap="gap">
        <Avatar name={author?.displayName} />
        <Stack grow gap="none">
          <Text bold numberOfLines={2}>
            {memberName(author)}
          </Text>
          <Text variant="small" tone="muted">
            {dotted(place, times.full(first.sentAt))}
          </Text>
        </Stack>
      </Stack>
      <Evidence reports={reports} />
      <SectionLabel title={countOf(reports.length, 'report')} />
      {reports.map((report) => (
        <Complaint key={report.id} report={report} />
      ))}
      {mayJudge && (
        <Stack row wrap style={styles.choices}>
          <Button
            {...choice}
            kind="secondary"
            title="Dismiss"
            onPress={() => decide('dismissed')}
          />
          <Button {...choice} title="Uphold" onPress={() => decide('upheld')} />
          {maySilence && (
            <Button
              {...choice}
              kind="quiet"
              icon={MicOff}
              title="Silence the sender…"
              onPress={() => setIsSilencing(true)}
            />
          )}
        </Stack>
      )}
      {obstacle && (
        <Text variant="small" tone="warning" centred>
          {obstacle}
        </Text>
      )}
      {isSilencing && <SilenceSheet message={first} onClose={() => setIsSilencing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  complaint: { alignItems: 'flex-start' },
  comment: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
  choices: { paddingTop: SPACE.sm },
});
