import { CHAT_LIMITS } from '@wingcall/rules/chat/limits.js';
import { assertIsPhoto } from '@wingcall/rules/chat/messages.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { useState } from 'react';
import { useProductionId } from '../useProduction.js';
import { useFeedback, useServices } from '../useStore.js';

const TOO_MANY = `Send up to ${CHAT_LIMITS.photosAtOnce} photos at a time. Files takes whole albums.`;

/** Uploads picked photos into a draft. While it works, `upload` is `{ progress, cancel }`. */
export function usePhotoUploads({ draft, change }) {
  const { transfers } = useServices();
  const { fail } = useFeedback();
  const fields = { productionId: useProductionId(), purpose: 'chat' };
  const [upload, setUpload] = useState(null);

  async function add(photos) {
    const controller = new AbortController();
    let done = 0;
    const onProgress = (share) =>
      setUpload({ progress: (done + share) / photos.length, cancel: () => controller.abort() });
    const options = { fields, onProgress, signal: controller.signal };

    try {
      if (draft.photoIds.length + photos.length > CHAT_LIMITS.photosAtOnce)
        throw new Refusal('over_limit', { message: TOO_MANY });
      for (; done < photos.length; done += 1) {
        onProgress(0);
        const file = await transfers.upload('/files', photos[done], options);
        assertIsPhoto(file);
        change(({ photoIds }) => ({ photoIds: [...photoIds, file.id] }));
      }
    } catch (error) {
      fail(error, () => add(photos.slice(done)));
    } finally {
      setUpload(null);
    }
  }

  const remove = (fileId) => change({ photoIds: draft.photoIds.filter((id) => id !== fileId) });
  return { upload, add, remove };
}
