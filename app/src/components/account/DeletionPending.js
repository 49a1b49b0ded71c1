import { deletionDate } from '@wingcall/rules/account/deletion.js';
import { DAY_MS, HOUR_MS } from '@wingcall/rules/time.js';
import Undo from 'lucide-react-native/icons/undo-2';
import { useAction } from '../../hooks/useAction.js';
import { useNow } from '../../hooks/useNow.js';
import { useActions, useFeedback, useServices, useUser } from '../../hooks/useStore.js';
import { deletionDay } from '../../utils/accountWording.js';
import { countOf } from '../../utils/wording.js';
import OnlineButton from '../shell/OnlineButton.js';
import { HeroCard, Page, Text } from '../kit/index.js';
import DeletionTerms from './DeletionTerms.js';

/** The day on which the data goes, and the way back. */
export default function DeletionPending() {
  const { api } = useServices();
  const { setUser } = useActions('auth');
  const { say } = useFeedback();
  const user = useUser();
  const daysLeft = Math.round((Date.parse(deletionDate(user)) - useNow(HOUR_MS)) / DAY_MS);

  const [cancel, isCancelling] = useAction(async () => {
    setUser(await api.delete('/me/deletion'));
    say('Deletion cancelled. Your data stays.');
  });

  return (
    <Page
      gap="sm"
      footer={
        <OnlineButton icon={Undo} title="Cancel deletion" isBusy={isCancelling} onPress={cancel} />
      }
    >
      <HeroCard>
        <Text variant="label" tone="danger">
          Your data goes {daysLeft > 0 ? `in ${countOf(daysLeft, 'day')}` : 'within hours'}
        </Text>
        <Text variant="heading">{deletionDay(user)}</Text>
        <Text variant="small" tone="soft">
          Nothing is removed before then. Meanwhile you cannot own a production, or be its last
          admin.
        </Text>
      </HeroCard>
      <DeletionTerms />
    </Page>
  );
}
