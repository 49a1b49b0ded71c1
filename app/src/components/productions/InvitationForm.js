import { z } from 'zod';
import { PRODUCTION_ROUTES } from '../../constants/routes/productions.js';
import { useAction } from '../../hooks/useAction.js';
import { useEntryForm } from '../../hooks/productions/useEntryForm.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useActions, useServices } from '../../hooks/useStore.js';
import { Button, Text } from '../kit/index.js';
import EntryScreen from './EntryScreen.js';
import ProductionCard from './ProductionCard.js';

const NO_FIELDS = z.object({});

/** Accepts or declines one invitation. */
export default function InvitationForm({ invitation }) {
  const navigator = useNavigator();
  const { api } = useServices();
  const { refresh } = useActions('directory');
  const path = `/invitations/${invitation.id}`;
  const form = useEntryForm({
    name: 'invitation',
    schema: NO_FIELDS,
    enter: () => api.post(`${path}/accept`),
  });

  const [decline, isDeclining] = useAction(async () => {
    await api.post(`${path}/decline`);
    await refresh();
    navigator.open(PRODUCTION_ROUTES.list);
  });

  return (
    <EntryScreen title="Invitation" submitTitle="Join production" form={form}>
      <ProductionCard production={invitation} label="You are invited to">
        <Text bold tone="accent">
          {invitation.invitedAs}
        </Text>
      </ProductionCard>
      <Button kind="quiet" title="Decline" isBusy={isDeclining} onPress={decline} />
    </EntryScreen>
  );
}
