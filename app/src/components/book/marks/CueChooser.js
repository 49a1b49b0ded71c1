import { quoted } from '@wingcall/rules/book/trigger.js';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useMarginRunsheet } from '../../../hooks/book/useBookSettings.js';
import { useLanding } from '../../../hooks/book/useLanding.js';
import { useOutline } from '../../../hooks/useOutline.js';
import { useAbilities, useTable } from '../../../hooks/useProduction.js';
import { Button, Sheet, Text } from '../../kit/index.js';
import BeatPicker from '../../runsheets/BeatPicker.js';
import RunsheetChoice from '../options/RunsheetChoice.js';
import NewCueSheet from './NewCueSheet.js';

/** Picks a beat for a `place`, starting near it in the show. With `onMade`, an editor can make one. */
export default function CueChooser({ place, onChoose, onMade, onClose }) {
  const [runsheetId] = useMarginRunsheet();
  const { steps } = useOutline(runsheetId);
  const landing = useLanding(runsheetId, place);
  const hasBeats = useTable('beats').size > 0;
  const canMake = useAbilities().canEdit && Boolean(onMade);
  const [isMaking, setIsMaking] = useState(canMake && !hasBeats);
  const sheet = { title: 'Link a cue', subtitle: quoted(place), onClose };

  if (isMaking)
    return <NewCueSheet place={place} landing={landing} onMade={onMade} onClose={onClose} />;
  if (!hasBeats) {
    return (
      <Sheet {...sheet}>
        <Text tone="soft">
          There are no cues yet. They can be linked once a runsheet has beats.
        </Text>
      </Sheet>
    );
  }
  return (
    <BeatPicker
      {...sheet}
      runsheetId={runsheetId}
      nearBeatId={steps[landing.index]?.beat.id}
      onPick={onChoose}
    >
      <RunsheetChoice asFilter />
      {canMake && (
        <Button compact icon={Plus} title="Make a new cue here" onPress={() => setIsMaking(true)} />
      )}
    </BeatPicker>
  );
}
