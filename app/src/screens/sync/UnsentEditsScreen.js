import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Send from 'lucide-react-native/icons/send';
import {
  EmptyState,
  Header,
  HeaderButton,
  List,
  Screen,
  SectionLabel,
} from '../../components/kit/index.js';
import EditCard from '../../components/sync/EditCard.js';
import LostEditRow from '../../components/sync/LostEditRow.js';
import { useOwnEdits } from '../../hooks/sync/useOwnEdits.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useActions, useIsOffline } from '../../hooks/useStore.js';

const section = (heading, items) =>
  items.length > 0 ? [{ id: heading, heading, count: items.length }, ...items] : [];

function renderItem({ item }) {
  if (item.heading) return <SectionLabel title={item.heading} detail={String(item.count)} />;
  return item.verb ? (
    <EditCard key={item.id} entry={item} />
  ) : (
    <LostEditRow key={item.id} conflict={item} />
  );
}

/** A person's edits that the server does not have: refused, replaced or still waiting. */
export default function UnsentEditsScreen() {
  const navigator = useNavigator();
  const isOffline = useIsOffline();
  const { retryNow } = useActions('outbox');
  const { waiting, refused, lost } = useOwnEdits();
  const message = isOffline
    ? 'You are offline. What you change now waits here, and is sent when the server answers.'
    : 'The server has every edit that you made here.';

  return (
    <Screen>
      <Header
        title="Your edits"
        subtitle={isOffline ? 'Offline' : 'Connected'}
        onBack={navigator.back}
      >
        {waiting.length > 0 && <HeaderButton icon={Send} title="Send now" onPress={retryNow} />}
      </Header>
      <List
        data={[
          ...section('Couldn’t save', refused),
          ...section('Replaced', lost),
          ...section('Waiting to send', waiting),
        ]}
        renderItem={renderItem}
        empty={
          <EmptyState icon={CloudCheck} tone="live" title="Nothing is waiting" message={message} />
        }
      />
    </Screen>
  );
}
