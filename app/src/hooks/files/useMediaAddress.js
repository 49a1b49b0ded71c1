import { useRequest } from '../useRequest.js';
import { useActions } from '../useStore.js';

/** `{ address, failure, reload }` for a file's content or thumbnail. */
export function useMedia(fileId, { thumbnail = false } = {}) {
  const { addressOf } = useActions('addresses');
  const key = `${fileId}/${thumbnail}`;
  const { data, ...request } = useRequest(
    async () => ({ key, address: fileId ? await addressOf(fileId, { thumbnail }) : null }),
    key
  );
  // A recycled row must not show the picture of the row that it was before.
  return { ...request, address: data?.key === key ? data.address : null };
}

/** An address for an image or a player to read, or null until there is one. */
export const useMediaAddress = (fileId, options) => useMedia(fileId, options).address;
