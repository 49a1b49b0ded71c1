import { uploadTooLarge } from '@wingcall/rules/files/media.js';
import { LIMITS } from '@wingcall/rules/limits.js';
import { useEditor, useProductionId } from '../useProduction.js';
import { useActions, useServices, useStores } from '../useStore.js';

/** Picks and uploads the audio for a number's tracks. The server judges its format. */
export function useTrackAudio(numberId) {
  const productionId = useProductionId();
  const { pickers } = useServices();
  const uploads = useActions('uploads');
  const { views } = useStores();
  const editor = useEditor();

  const upload = (picked, { allowedRoles, onUploaded }) =>
    uploads.add([picked], {
      place: numberId,
      fields: { productionId, purpose: 'track', allowedRoles },
      onUploaded,
    });

  function rolesOf(track) {
    const { tracks, files } = views.getState()[productionId].tables;
    return (files.get(tracks.get(track.id)?.fileId) ?? track).allowedRoles;
  }

  /** A track follows its file, so a restriction made during the upload goes onto the new one first. */
  async function swapIn(track, file) {
    await editor.update('files', file, { allowedRoles: rolesOf(track) });
    await editor.update('tracks', track, { fileId: file.id });
  }

  return {
    async pick() {
      const [picked] = await pickers.documents({ types: ['audio/*'] });
      if (picked?.size > LIMITS.uploadBytes) throw uploadTooLarge();
      return picked;
    },

    upload,

    replace: (track, picked) =>
      upload(picked, { allowedRoles: rolesOf(track), onUploaded: (file) => swapIn(track, file) }),
  };
}
