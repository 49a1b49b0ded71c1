import { omit, pick } from '@wingcall/rules/collections.js';
import { RESOURCES } from '@wingcall/rules/resources.js';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDraft, useDraftKey } from '../useKept.js';
import { useEditor } from '../useProduction.js';
import { useFeedback, useServices, useStores } from '../useStore.js';

const PAUSE_MS = 1_200;

const problemOf = ({ kind, field, value }) =>
  RESOURCES[kind].fields[field].safeParse(value).error?.issues[0].message;

/**
 * Fields with no Save button. Each keystroke is kept on the device, and a pause, or leaving, puts
 * what was typed in the outbox. So does `saveNow`.
 */
export function useSelfSaving(name) {
  const editor = useEditor();
  const { newId } = useServices();
  const { drafts } = useStores();
  const { fail } = useFeedback();
  const draftKey = useDraftKey(name);
  const [typed, setTyped] = useDraft(name);
  const saving = useRef(Promise.resolve());

  const latest = () => drafts.getState().values[draftKey] ?? {};

  function keep(key, entry) {
    const entries = entry ? { ...latest(), [key]: entry } : omit(latest(), [key]);
    setTyped(Object.keys(entries).length > 0 ? entries : undefined);
  }

  async function saveTyped() {
    for (const [key, entry] of Object.entries(latest())) {
      if (problemOf(entry)) continue;
      const { kind, field, value, base, newRow } = entry;
      if (newRow) await editor.create(kind, { ...newRow, id: base.id, [field]: value });
      else await editor.update(kind, base, { [field]: value });
      const since = latest()[key]?.value ?? value;
      keep(
        key,
        since !== value && { kind, field, value: since, base: { ...base, [field]: value } }
      );
    }
  }

  const saveNow = () => (saving.current = saving.current.then(saveTyped, saveTyped));
  const saveUnasked = useEffectEvent(() => void saveNow().catch(fail));

  useEffect(() => {
    const timer = typed && setTimeout(() => saveUnasked(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  useEffect(() => () => saveUnasked(), []);

  /** A control's props for one field. With no `row` yet, typing creates one from `newRow`. */
  function bind(key, { kind, field, row, newRow }) {
    const entry = typed?.[key];
    const opening = () =>
      row
        ? { base: pick(row, ['id', 'seq', 'title', field]) }
        : { base: { id: newId(), seq: 0 }, newRow };
    return {
      value: entry?.value ?? row?.[field] ?? '',
      error: entry && problemOf(entry),
      onChange: (value) => keep(key, { ...(latest()[key] ?? opening()), kind, field, value }),
    };
  }

  const problem = Object.values(typed ?? {})
    .map(problemOf)
    .find(Boolean);
  return { bind, saveNow, problem, isSaved: !typed };
}
