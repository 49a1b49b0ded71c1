import { useAction } from './useAction.js';
import { useFeedback, useServices } from './useStore.js';

/** `copy(text, noun)` puts text on the clipboard and says so. */
export function useCopy() {
  const { copyText } = useServices();
  const { say } = useFeedback();
  const [copy] = useAction(async (text, noun) => {
    if (await copyText(text)) say(`${noun} copied`);
    else say('Copying is not allowed here. Select the text instead.', { tone: 'warning' });
  });
  return copy;
}
