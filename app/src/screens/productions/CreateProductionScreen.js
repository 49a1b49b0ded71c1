import { productions } from '@wingcall/rules/productions/resources.js';
import { deviceTimeZone } from '@wingcall/rules/zones.js';
import dayjs from 'dayjs';
import { useState } from 'react';
import EntryScreen from '../../components/productions/EntryScreen.js';
import ProductionFields from '../../components/productions/ProductionFields.js';
import { useEntryForm } from '../../hooks/productions/useEntryForm.js';
import { useServices } from '../../hooks/useStore.js';

const inWeeks = (weeks) => dayjs().add(weeks, 'week').format('YYYY-MM-DD');

/** Starts a production, with its creator as admin. */
export default function CreateProductionScreen() {
  const { api, newId } = useServices();
  // One id for every attempt, so that retrying after a lost answer makes no twin.
  const [id] = useState(() => newId());
  const form = useEntryForm({
    name: 'new-production',
    schema: productions.createSchema,
    defaultValues: {
      name: '',
      genre: 'theatre',
      startDate: inWeeks(0),
      endDate: inWeeks(8),
      timeZone: deviceTimeZone(),
    },
    enter: (values) => api.post('/productions', { id, ...values }),
  });
  return (
    <EntryScreen title="New production" submitTitle="Create production" form={form}>
      <ProductionFields form={form} />
    </EntryScreen>
  );
}
