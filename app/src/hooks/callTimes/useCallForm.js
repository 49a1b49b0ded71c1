import {
  blankCallForm,
  callForm,
  callToForm,
  copyToForm,
  formToCalls,
  reviseCall,
} from '@wingcall/rules/company/callForm.js';
import { callStart } from '@wingcall/rules/company/callWording.js';
import { useEffect } from 'react';
import { useSaySent } from '../company/useUnsent.js';
import { useDraftForm } from '../useDraftForm.js';
import { useEditor, useProduction } from '../useProduction.js';
import { useServices } from '../useStore.js';
import { useLaterWeeks } from './useCalls.js';

/** The form that edits `call`, copies `original`, or with neither makes a new call on `day`. */
export function useCallForm({ call, original, day, onSaved }) {
  const editor = useEditor();
  const { timeZone, endDate, departments } = useProduction();
  const { newId, clock } = useServices();
  const saySent = useSaySent();
  const laterWeeks = useLaterWeeks(call);

  function startingValues() {
    if (call) return callToForm(call, timeZone);
    return original ? copyToForm(original, timeZone, departments) : blankCallForm(day);
  }

  async function create(values) {
    const calls = formToCalls(values, timeZone);
    const seriesId = calls.length > 1 ? newId() : null;
    for (const each of calls) await editor.create('call-times', { ...each, seriesId });
    const start = callStart(calls[0], timeZone, clock.now());
    saySent(seriesId ? `Added ${calls.length} weekly calls` : `Call added: ${start}`);
  }

  async function revise(saved, row) {
    const forms = { opened: callToForm(row, timeZone), saved };
    for (const each of [row, ...(saved.laterToo ? laterWeeks : [])])
      await editor.update('call-times', each, reviseCall(each, forms, timeZone));
  }

  const form = useDraftForm({
    name: original ? `call-copy:${original.id}` : `call:${call?.id ?? 'new'}`,
    schema: callForm,
    row: call,
    defaultValues: { ...startingValues(), until: endDate },
    onSubmit: (values, row) => (row ? revise(values, row) : create(values)).then(onSaved),
  });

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

  return { ...form, laterWeeks };
}
