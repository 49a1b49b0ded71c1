import { useFeedback, useIsOffline, useStore } from '../useStore.js';

function useIsCutOff() {
  const isStuck = useStore('outbox', (outbox) => outbox.isStuck);
  return useIsOffline() || isStuck;
}

/** Whether an edit that `matches` is held up on this device. One that goes at once never counts. */
export function useIsUnsent(matches) {
  const isCutOff = useIsCutOff();
  return useStore(
    'outbox',
    ({ waiting }) => isCutOff && waiting.some((edit) => !edit.cursor && matches(edit))
  );
}

/** `saySent(news)` for an edit that others are to hear of. If it cannot go yet, it says that instead. */
export function useSaySent() {
  const isCutOff = useIsCutOff();
  const { say } = useFeedback();
  return (news) =>
    isCutOff
      ? say('Saved on this device. Nobody is told until it reconnects.', { tone: 'warning' })
      : say(news);
}
