import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useCopy } from '../../hooks/useCopy.js';
import { useAction } from '../../hooks/useAction.js';
import { useProductionApi } from '../../hooks/useProduction.js';
import { useRequest } from '../../hooks/useRequest.js';
import { useFeedback, useServices } from '../../hooks/useStore.js';
import OnlineButton from '../shell/OnlineButton.js';
import { Button, Card, Loaded, Sheet, Text } from '../kit/index.js';

const PATH = '/calendar-feed';

const REVOKE = {
  title: 'Revoke this address?',
  message: 'Calendars that use it stop getting your calls. You can make a new one afterwards.',
  confirmLabel: 'Revoke',
};

/** Makes, shows and revokes the private address at which a calendar app reads one's calls. */
export default function CalendarFeedSheet({ onClose }) {
  const api = useProductionApi();
  const { links } = useServices();
  const { say } = useFeedback();
  const ask = useConfirmedAction();
  const copy = useCopy();
  const feed = useRequest(() => api.get(PATH));
  const [changed, setChanged] = useState(null);
  const [create, isCreating] = useAction(() => api.post(PATH).then(setChanged));

  const handleSubscribe = (url) =>
    links
      .openOutside(url.replace(/^https?/, 'webcal'))
      .catch(() =>
        say('No calendar app opened it. Copy the address instead.', { tone: 'warning' })
      );

  const renderAddress = (url) => (
    <>
      <Card>
        <Text selectable variant="small" tone="accent">
          {url}
        </Text>
      </Card>
      <Text variant="caption" tone="muted">
        Anyone who has this address can read your calls.
      </Text>
      <Button icon={CalendarPlus} title="Subscribe" onPress={() => handleSubscribe(url)} />
      <Button
        kind="secondary"
        icon={Copy}
        title="Copy address"
        onPress={() => copy(url, 'Address')}
      />
      <OnlineButton
        kind="danger"
        title="Revoke address"
        onPress={() => ask(REVOKE, () => api.delete(PATH).then(() => setChanged({ url: null })))}
      />
    </>
  );

  return (
    <Sheet title="Calendar feed" onClose={onClose}>
      <Text tone="soft">
        See your calls in your own calendar. Calendars can take hours to catch up, so check Wingcall
        for late changes.
      </Text>
      <Loaded request={changed ? { data: changed } : feed}>
        {({ url }) =>
          url ? (
            renderAddress(url)
          ) : (
            <OnlineButton title="Make my private address" isBusy={isCreating} onPress={create} />
          )
        }
      </Loaded>
    </Sheet>
  );
}
