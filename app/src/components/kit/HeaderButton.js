import { useIsCramped } from '../../hooks/useLayout.js';
import Button from './Button.js';
import IconButton from './IconButton.js';

/** A header's named button. It never grows into the title: under large text, only its icon stays. */
export default function HeaderButton({ title, kind = 'primary', isBusy, ...props }) {
  return useIsCramped() ? (
    <IconButton label={title} isActive={kind === 'primary'} disabled={isBusy} {...props} />
  ) : (
    <Button compact title={title} kind={kind} isBusy={isBusy} largestScale={1} {...props} />
  );
}
