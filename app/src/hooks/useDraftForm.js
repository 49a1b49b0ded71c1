import { zodResolver } from '@hookform/resolvers/zod';
import { sameValue } from '@wingcall/rules/collections.js';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from './useAction.js';
import { useDraftKey } from './useKept.js';
import { useStores } from './useStore.js';

const typedFields = (values, initial) =>
  Object.fromEntries(
    Object.entries(values).filter(([field, value]) => !sameValue(value, initial[field]))
  );

/**
 * A react-hook-form form with `submit` and `isBusy`. With a `name`, what is typed survives errors,
 * going back and restarts. `onSubmit(values, row)` gets `row` as it was when typing began, so that
 * a change arriving meanwhile is merged and not overwritten. `submit`'s argument is its third.
 */
export function useDraftForm({ name, schema, defaultValues, row, onSubmit }) {
  const { drafts } = useStores();
  const key = useDraftKey(name);
  const [opened] = useState(() => {
    const draft = name && drafts.getState().values[key];
    return draft || { row, initial: defaultValues, typed: {} };
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...opened.initial, ...opened.typed },
  });

  useEffect(() => {
    if (!name) return undefined;
    function keepDraft({ values, name: changedField }) {
      if (!changedField) return;
      const typed = typedFields(values, opened.initial);
      if (Object.keys(typed).length > 0) drafts.getState().keep(key, { ...opened, typed });
      else drafts.getState().forget(key);
    }
    return form.subscribe({ formState: { values: true }, callback: keepDraft });
  }, [form, drafts, name, key, opened]);

  async function send(values, intent) {
    try {
      await onSubmit(values, opened.row, intent);
      if (name) drafts.getState().forget(key);
    } catch (error) {
      const problems = Object.entries(error.details?.fields ?? {}).filter(
        ([field]) => field in values
      );
      if (problems.length === 0) throw error;
      for (const [field, message] of problems) form.setError(field, { message });
    }
  }

  const [submit, isBusy] = useAction((intent) =>
    form.handleSubmit((values) => send(values, intent))()
  );

  function startAgain(values, focusedField) {
    form.reset(values, { keepFieldsRef: true });
    form.setFocus(focusedField);
  }
  return { ...form, submit, isBusy, startAgain };
}
