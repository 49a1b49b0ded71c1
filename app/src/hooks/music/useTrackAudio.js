import { uploadTooLarge } from '@wingcall/rules/files/media.js';
import { LIMITS } from '@wingcall/rules/limits.js';
import { useProductionId } from '../useProduction.js';
import { useActions, useServices } from '../useStore.js';

/** Picks and uploads the audio for a number's tracks. The server judges its format. */
export function useTrackAudio(numberId) {
  const productionId = useProductionId();
  const { pickers } = useServices();
  const uploads = useActions('uploads');

  return {
    async pick() {
      const [picked] = await pickers.documents({ types: ['audio/*'] });
      if (picked?.size > LIMITS.uploadBytes) throw uploadTooLarge();
      return picked;
    },

    upload: (picked, { allowedRoles, onUploaded }) =>
      uploads.add([picked], {
        place: numberId,
        fields: { productionId, purpose: 'track', allowedRoles },
        onUploaded,
      }),
  };
}
