import { Refusal } from '@wingcall/rules/errors.js';
import { LIMITS, MB } from '@wingcall/rules/limits.js';

/** Refuses texts that, with `otherBytes`, come to more than a script may hold. */
export function checkTextSize(texts, otherBytes = 0) {
  const bytes = texts.reduce((sum, text) => sum + Buffer.byteLength(text), otherBytes);
  if (bytes > LIMITS.scriptTextBytes) {
    throw new Refusal('too_large', {
      message: `A script can hold ${LIMITS.scriptTextBytes / MB} MB of text at most.`,
    });
  }
}
