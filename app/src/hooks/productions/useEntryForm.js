import { displayName } from '@wingcall/rules/schemas.js';
import { useState } from 'react';
import { PRODUCTION_ROUTES } from '../../constants/routes/productions.js';
import { useDraftForm } from '../useDraftForm.js';
import { useNavigator } from '../useNavigator.js';
import { useActions, useServices, useUser } from '../useStore.js';

/** The form of Create and Join: it asks a newcomer's name, then opens the production `enter` gives. */
export function useEntryForm({ name, schema, defaultValues, enter }) {
  const { api } = useServices();
  const navigator = useNavigator();
  const user = useUser();
  const { setUser } = useActions('auth');
  const { refresh } = useActions('directory');
  const [asksName] = useState(!user.displayName);

  const form = useDraftForm({
    name,
    schema: asksName ? schema.extend({ displayName }) : schema,
    defaultValues: { displayName: '', ...defaultValues },
    async onSubmit({ displayName: typedName, ...values }) {
      if (asksName) setUser(await api.patch('/me', { displayName: typedName }));
      const production = await enter(values);
      await refresh();
      navigator.open(PRODUCTION_ROUTES.home, { productionId: production.id }, { replace: true });
    },
  });
  return { ...form, asksName };
}
