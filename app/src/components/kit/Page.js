import { useLayout } from '../../hooks/useLayout.js';
import Scroll from './Scroll.js';

/** A screen's `Scroll`. Its footer is under the thumb on a phone, and follows the content elsewhere. */
export default function Page(props) {
  return <Scroll hugs={useLayout().isWide} {...props} />;
}
