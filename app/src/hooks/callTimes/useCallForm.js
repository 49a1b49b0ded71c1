import {
  blankCallForm,
  callForm,
  callToForm,
  copyToForm,
  formToCalls,
  newCallForm,
  reviseCall,
} from '@wingcall/rules/company/callForm.js';
import { callStart } from '@wingcall/rules/company/callWording.js';
import { useEffect, useState } from 'react';
import { useSaySent } from '../company/useUnsent.js';
import { useDraftForm } from '../useDraftForm.js';
import { useDraftKey } from '../useKept.js';
import { useEditor, useProduction, useRow } from '../useProduction.js';
import { useServices, useStores } from '../useStore.js';
import { useLaterWeeks } from './useCalls.js';

/**
 * The form that edits `call`, copies `original`, or with neither makes a new call on `day`. If `call`
 * is deleted meanwhile, saving makes a new one for `onReplaced`.
 */
export function useCallForm({ call, original, day, onSaved, onReplaced }) {
  const editor = useEditor();
  const { timeZone, endDate, departments } = useProduction();
  const { newId, clock } = useServices();
  const saySent = useSaySent();
  const current = useRow('call-times', call?.id);
  const laterWeeks = useLaterWeeks(current);
  const name = original ? `call-copy:${original.id}` : `call:${call?.id ?? 'new'}`;
  const { drafts } = useStores();
  const draftKey = useDraftKey(name);
  const [isResumed] = useState(() => draftKey in drafts.getState().values);

  function startingValues() {
    if (current)
      return { ...callToForm(current, timeZone), begun: { timeZone, version: current.version } };
    return original ? copyToForm(original, timeZone, departments) : blankCallForm(day);
  }

  async function create(values) {
    const calls = formToCalls(values, zone);
    const seriesId = calls.length > 1 ? newId() : null;
    const made = [];
    for (const each of calls) made.push(await editor.create('call-times', { ...each, seriesId }));
    const start = callStart(calls[0], timeZone, clock.now());
    saySent(seriesId ? `Added ${calls.length} weekly calls` : `Call added: ${start}`);
    if (call) onReplaced?.(made[0]);
  }

  async function revise(saved, row) {
    const forms = { opened: callToForm(row, zone), saved };
    for (const each of [row, ...(saved.laterToo ? laterWeeks : [])])
      await editor.update('call-times', each, reviseCall(each, forms, zone));
  }

  const form = useDraftForm({
    name,
    schema: current ? callForm : newCallForm(departments),
    row: current,
    defaultValues: { ...startingValues(), until: endDate },
    onSubmit: (values, row) => (current ? revise(values, row) : create(values)).then(onSaved),
  });
  // Hours that were filled in by one zone's clocks would move the call if read by another's.
  const begun = form.getValues('begun');
  const zone = begun?.timeZone ?? timeZone;

  // The form rechecks only the field that changed, but here one field often settles another's error.
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => type === 'change' && trigger(),
    });
  }, [isSubmitted, subscribe, trigger]);

  return {
    ...form,
    laterWeeks,
    zone,
    isResumed,
    isDeleted: Boolean(call) && !current,
    isOutdated: !form.isBusy && (zone !== timeZone || begun?.version < current?.version),
    discard: () => drafts.getState().forget(draftKey),
  };
}
