import { useAction } from './useAction.js';
import { useFeedback } from './useStore.js';

/** `ask(question, action)` runs the action, like `useAction`, once the person has agreed. */
export function useConfirmedAction() {
  const { confirm, waitFor } = useFeedback();
  const [run] = useAction((action) => waitFor(action()));
  const [ask] = useAction(async (question, action) => {
    if (await confirm({ isDestructive: true, ...question })) await run(action);
  });
  return ask;
}
