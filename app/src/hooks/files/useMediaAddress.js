import { mediaKindOf } from '@wingcall/rules/files/media.js';
import { useRequest } from '../useRequest.js';
import { useActions } from '../useStore.js';

/** A `useRequest` with no `data` but this very key's, so a recycled row never shows its former picture. */
function useLoadedFor(key, load) {
  const { data, ...request } = useRequest(async () => ({ key, value: await load() }), key);
  return { ...request, data: (data?.key === key && data.value) || null };
}

/** The request for an address that an image can read. */
export function useMediaAddress(fileId, { thumbnail = false } = {}) {
  const { addressOf } = useActions('addresses');
  return useLoadedFor(`${fileId}/${thumbnail}`, () => addressOf(fileId, { thumbnail }));
}

/** A small image source for a picture or a video, or null. */
export function useThumbnail(file) {
  const { addressOf, stillOf } = useActions('addresses');
  return useLoadedFor(file.id, () =>
    file.hasThumbnail
      ? addressOf(file.id, { thumbnail: true })
      : mediaKindOf(file) === 'video' && stillOf(file.id)
  ).data;
}
