import { useIsOffline } from '../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import { Button } from '../kit/index.js';

/** A button that says so when it needs a connection that is not there. */
export default function OnlineButton(props) {
  const isOffline = useIsOffline();
  return <Button {...props} {...(isOffline && { title: NEEDS_CONNECTION, disabled: true })} />;
}
