import MicOff from 'lucide-react-native/icons/mic-off';
import { useState } from 'react';
import { useDayTimes } from '../../hooks/company/useDayTimes.js';
import { useNameOf } from '../../hooks/members/useNames.js';
import { useAction } from '../../hooks/useAction.js';
import { useProductionApi } from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';
import { Picker, Sheet, Text } from '../kit/index.js';
import OnlineButton from '../shell/OnlineButton.js';

const LENGTHS = [
  { value: 15, label: '15 minutes' },
  { value: 60, label: '1 hour' },
  { value: 24 * 60, label: '1 day' },
  { value: 7 * 24 * 60, label: '1 week' },
];

/** An admin stops a message's sender writing in chat for a time. */
export default function SilenceSheet({ message: { authorId: userId }, onClose }) {
  const api = useProductionApi();
  const name = useNameOf(userId);
  const times = useDayTimes();
  const { say } = useFeedback();
  const [minutes, setMinutes] = useState(60);

  const [silence, isBusy] = useAction(async () => {
    const { until } = await api.post('/silences', { userId, minutes });
    onClose();
    say(`${name} is silenced ${times.until(until)}`);
  });

  return (
    <Sheet
      title={`Silence ${name}`}
      onClose={onClose}
      footer={<OnlineButton icon={MicOff} title="Silence" isBusy={isBusy} onPress={silence} />}
    >
      <Picker label="For how long?" options={LENGTHS} value={minutes} onChange={setMinutes} />
      <Text variant="small" tone="muted">
        They can still read chat and report, and see when the silence ends. Their calls, notes and
        cues are not affected.
      </Text>
    </Sheet>
  );
}
