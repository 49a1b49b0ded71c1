import { compareCues } from '@wingcall/rules/cues/compare.js';
import { planImport } from '@wingcall/rules/cues/planImport.js';
import { useMemo, useState } from 'react';
import { useOutline } from '../useOutline.js';
import { useDepartments } from '../useProduction.js';

// Nothing is lost unless the person asks for it.
const CHOSEN_AT_FIRST = { added: true, changed: true, missing: false };

/** A reading compared with the runsheet as it is now, and which of the differences are to apply. */
export function useImportChoices(runsheetId, reading) {
  const outline = useOutline(runsheetId);
  const departments = useDepartments();
  const [ticks, setTicks] = useState({ reading, byKey: {} });
  const [deletesMissing, setDeletesMissing] = useState(false);
  const comparison = useMemo(
    () => compareCues(reading, outline, departments),
    [reading, outline, departments]
  );

  const byKey = ticks.reading === reading ? ticks.byKey : {};
  const isChosen = (kind, { key }) => byKey[key] ?? CHOSEN_AT_FIRST[kind];
  const chosenOf = (kind) => comparison[kind].filter((entry) => isChosen(kind, entry));
  const chosen = {
    added: chosenOf('added'),
    changed: chosenOf('changed'),
    missing: chosenOf('missing'),
  };

  function choose(entries, value) {
    const changed = Object.fromEntries(entries.map(({ key }) => [key, value]));
    setTicks({ reading, byKey: { ...byKey, ...changed } });
  }

  return {
    ...{ comparison, chosen, isChosen, choose, deletesMissing, setDeletesMissing },
    count: Object.values(chosen).reduce((sum, entries) => sum + entries.length, 0),
    plan: () => planImport(comparison, { ...chosen, deletesMissing }, { ...outline, departments }),
  };
}
