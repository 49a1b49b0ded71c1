import { Refusal } from '@wingcall/rules/errors.js';
import { LIMITS, MB } from '@wingcall/rules/limits.js';
import { useEffect, useRef, useState } from 'react';
import { useProductionId } from '../useProduction.js';
import { useServices } from '../useStore.js';

/** Sends scripts to be read or attached. `sending` is `{ title, progress, cancel }` meanwhile. */
export function useScriptUploads() {
  const { transfers, newId } = useServices();
  const productionId = useProductionId();
  const [sending, setSending] = useState(null);
  const inFlight = useRef(null);

  useEffect(() => () => inFlight.current?.abort(), []);

  async function send(title, path, picked, fields) {
    const controller = new AbortController();
    const onProgress = (progress) =>
      setSending({ title, progress, cancel: () => controller.abort() });
    inFlight.current = controller;
    onProgress(0);
    try {
      return await transfers.upload(path, picked, {
        fields,
        onProgress,
        signal: controller.signal,
      });
    } finally {
      setSending(null);
    }
  }

  async function findScenes(picked) {
    if (picked.size > LIMITS.scriptFileBytes) {
      const message = `A script can be ${LIMITS.scriptFileBytes / MB} MB at most.`;
      throw new Refusal('too_large', { message });
    }
    return send('Finding the scenes', `/productions/${productionId}/book/read`, picked);
  }

  return {
    sending,

    /** Resolves to `{ scenes, warnings, pdf? }`. A PDF that gives no scenes can still be attached. */
    async read(picked) {
      if (!/\.pdf$/i.test(picked.name)) return findScenes(picked);
      const found = await findScenes(picked).catch((error) => {
        if (!['too_large', 'over_limit'].includes(error.code)) throw error;
        return { scenes: [], warnings: [error.message] };
      });
      return { ...found, pdf: { picked, id: newId() } };
    },

    attach: ({ picked, id }) =>
      send('Attaching the PDF', '/files', picked, { productionId, purpose: 'script', id }),
  };
}
