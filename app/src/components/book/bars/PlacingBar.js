import { markTitle } from '@wingcall/rules/book/marks.js';
import { quoted } from '@wingcall/rules/book/trigger.js';
import { placeOn } from '@wingcall/rules/scripts/places.js';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useAction } from '../../../hooks/useAction.js';
import { useDepartments, useEditor } from '../../../hooks/useProduction.js';
import { Button } from '../../kit/index.js';
import Bar from './Bar.js';

/** Puts a loose or moving `mark` on the selected `range`. */
export default function PlacingBar({ mark, page, range, onDone }) {
  const editor = useEditor();
  const title = markTitle(mark, useDepartments());

  const [place] = useAction(async () => {
    await editor.update('anchors', mark, placeOn(page, range.startOffset, range.endOffset));
    onDone();
  });

  return (
    <Bar prompt={`${title} was on ${quoted(mark)}`} onCancel={onDone}>
      <Button
        compact
        grow
        icon={MapPin}
        title={range ? 'Place here' : 'Tap its new words'}
        disabled={!range}
        onPress={place}
      />
    </Bar>
  );
}
