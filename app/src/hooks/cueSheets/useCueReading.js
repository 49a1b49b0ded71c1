import { LIMITS, MB } from '@wingcall/rules/limits.js';
import { useEffect, useRef, useState } from 'react';
import { useProductionId } from '../useProduction.js';
import { useFeedback, useServices } from '../useStore.js';

/**
 * Has the server read a picked file, afresh for each correction of the mapping. `problem` is why
 * the file was refused; a `reading` with no cues has one too, and can still be corrected.
 */
export function useCueReading() {
  const { transfers } = useServices();
  const { fail } = useFeedback();
  const path = `/productions/${useProductionId()}/cue-sheets/read`;
  const [outcome, setOutcome] = useState({});
  const [progress, setProgress] = useState(null);
  const [asked, setAsked] = useState(null);
  const request = useRef(null);

  useEffect(() => () => request.current?.abort(), []);

  function cancel() {
    request.current?.abort();
    setProgress(null);
  }

  async function read(file, mapping) {
    cancel();
    if (file.size > LIMITS.cueSheetBytes)
      return setOutcome({
        file,
        problem: `A cue sheet can be ${LIMITS.cueSheetBytes / MB} MB at most.`,
      });
    request.current = new AbortController();
    const { signal } = request.current;
    setProgress(0);
    setAsked(mapping);
    try {
      const options = { fields: { mapping }, onProgress: setProgress, signal };
      const reading = await transfers.upload(path, file, options);
      if (!signal.aborted) setOutcome({ file, reading });
    } catch (error) {
      if (signal.aborted) return;
      if (error.isTemporary || !error.details) fail(error, () => read(file, mapping));
      else setOutcome({ file, problem: error.message, reading: error.details.reading });
    }
    if (!signal.aborted) setProgress(null);
  }

  // A correction shows at once, and the next one builds on it without waiting for the server.
  const mapping = progress === null ? outcome.reading?.mapping : asked;
  return { ...outcome, mapping, progress, read, cancel, forget: () => setOutcome({}) };
}
