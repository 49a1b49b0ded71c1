import { mediaKindOf } from '@wingcall/rules/files/media.js';
import { useRequest } from '../useRequest.js';
import { useActions } from '../useStore.js';

/** Null until loaded for this very key, so that a recycled row never shows its former picture. */
function useLoadedFor(key, load) {
  const { data } = useRequest(async () => ({ key, value: await load() }), key);
  return (data?.key === key && data.value) || null;
}

/** An address for an image or a player to read, or null until there is one. */
export function useMediaAddress(fileId, { thumbnail = false } = {}) {
  const { addressOf } = useActions('addresses');
  return useLoadedFor(`${fileId}/${thumbnail}`, () => fileId && addressOf(fileId, { thumbnail }));
}

/** A small image source for a picture or a video, or null. */
export function useThumbnail(file) {
  const { addressOf, stillOf } = useActions('addresses');
  return useLoadedFor(file.id, () =>
    file.hasThumbnail
      ? addressOf(file.id, { thumbnail: true })
      : mediaKindOf(file) === 'video' && stillOf(file.id)
  );
}
