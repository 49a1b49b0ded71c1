import { markTitle } from '@wingcall/rules/book/marks.js';
import { quoted } from '@wingcall/rules/book/trigger.js';
import { placeOn } from '@wingcall/rules/scripts/places.js';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMarginRunsheet } from '../../../hooks/book/useBookSettings.js';
import { useAction } from '../../../hooks/useAction.js';
import { useDepartments, useEditor, useRow } from '../../../hooks/useProduction.js';
import { useFeedback } from '../../../hooks/useStore.js';
import { Button } from '../../kit/index.js';
import Bar from './Bar.js';

/** Puts a loose or moving `mark` on the selected `range`. */
export default function PlacingBar({ mark, page, range, onDone }) {
  const editor = useEditor();
  const { say } = useFeedback();
  const [runsheetId] = useMarginRunsheet();
  const runsheet = useRow('runsheets', mark.runsheetId);
  const hasGone = !useRow('anchors', mark.id);
  const title = markTitle(mark, useDepartments());

  const [place] = useAction(async () => {
    await editor.update('anchors', mark, placeOn(page, range.startOffset, range.endOffset));
    if (runsheet && runsheet.id !== runsheetId)
      say(`Placed, with the cues of “${runsheet.title}”.`);
    onDone();
  });

  const prompt = `${title} was on ${quoted(mark)}`;
  if (hasGone)
    return <Bar prompt={prompt} hint="It was deleted or is no longer shared." onCancel={onDone} />;

  return (
    <Bar prompt={prompt} hint="Tap its new words, in any scene." onCancel={onDone}>
      <Button compact grow icon={MapPin} title="Place here" disabled={!range} onPress={place} />
    </Bar>
  );
}
