import { useState } from 'react';
import { useDraft } from './useKept.js';

// Android cannot read back a stored value of much over 1 MB.
const MOST_KEPT_CHARS = 300_000;

/** `useDraft` for a value that may be too long to store. Such a one lasts while the screen is open. */
export function useLongDraft(name, lengthOf = (text) => text.length) {
  const [kept, setKept] = useDraft(name);
  const [unkept, setUnkept] = useState();

  function setValue(value) {
    const fits = value !== undefined && lengthOf(value) <= MOST_KEPT_CHARS;
    setKept(fits ? value : undefined);
    setUnkept(fits ? undefined : value);
  }
  return [unkept ?? kept, setValue];
}
