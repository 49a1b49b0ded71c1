import { ANCHOR_KIND_NAMES } from '@wingcall/rules/book/resources.js';
import { plainWords, quoted } from '@wingcall/rules/book/trigger.js';
import { placeOn } from '@wingcall/rules/scripts/places.js';
import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/tokens.js';
import { useCopy } from '../../../hooks/useCopy.js';
import { useIsCramped } from '../../../hooks/useLayout.js';
import { useAbilities } from '../../../hooks/useProduction.js';
import { KIND_LOOKS } from '../../../utils/book/markLook.js';
import { Button, IconButton } from '../../kit/index.js';
import Bar from './Bar.js';

/** What can be done with the selected words. `onMark(kind, place)` and `onSend(place)` open forms. */
export default function SelectionBar({ page, selection: { range, clear }, onMark, onSend }) {
  const { canWrite } = useAbilities();
  const copy = useCopy();
  const isCramped = useIsCramped();
  const quote = range && page.text.slice(range.startOffset, range.endOffset);
  const place = () => placeOn(page, range.startOffset, range.endOffset);

  const handleCopy = () => copy(plainWords(quote), 'Words').then(clear);

  if (!range) return <Bar prompt="Tap the first word, then the last." onCancel={clear} />;
  return (
    <Bar
      prompt={quoted({ quote })}
      hint={range.awaitsLastWord && 'Tap a last word for more.'}
      onCancel={clear}
      tools={
        <>
          <IconButton bare icon={Copy} label="Copy" onPress={handleCopy} />
          {canWrite && (
            <IconButton bare icon={Send} label="Send as a note" onPress={() => onSend(place())} />
          )}
        </>
      }
    >
      {canWrite &&
        Object.entries(ANCHOR_KIND_NAMES).map(([kind, name]) => (
          <Button
            key={kind}
            compact
            kind={kind === 'cue' ? 'primary' : 'secondary'}
            icon={!isCramped && KIND_LOOKS[kind].icon}
            title={name}
            onPress={() => onMark(kind, place())}
            style={styles.button}
          />
        ))}
    </Bar>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACE.sm, borderRadius: RADIUS.md },
});
