import { shownCards } from '@wingcall/rules/show/place.js';
import { useState } from 'react';
import { dotted } from '../../../utils/wording.js';
import BeatTrigger from '../../book/BeatTrigger.js';
import { Button, Card, Sheet, Stack, Text } from '../../kit/index.js';
import BeatPicker from '../../runsheets/BeatPicker.js';
import CardSheet from '../../runsheets/CardSheet.js';
import CueLine from '../CueLine.js';

/** Looks at any beat, and fixes its cards, without moving anyone. Only "Jump here" does that. */
export default function JumpSheet({ live: { session, show, outline }, beatId, onJump, onClose }) {
  const [chosenId, setChosenId] = useState(beatId);
  const [card, setCard] = useState(null);
  const step = outline.stepByBeatId.get(chosenId);

  if (!step) {
    return (
      <BeatPicker
        title="Look ahead or jump"
        subtitle="Looking moves nobody."
        runsheetId={session.runsheetId}
        nearBeatId={show.currentBeatId}
        onPick={({ id }) => setChosenId(id)}
        onClose={onClose}
      />
    );
  }
  if (card) return <CardSheet beat={step.beat} card={card} onClose={() => setCard(null)} />;

  function handleJump() {
    onJump(chosenId);
    onClose();
  }

  const buttons = (
    <Stack row>
      <Button grow kind="secondary" title="All beats" onPress={() => setChosenId(null)} />
      <Button
        grow
        title="Jump here"
        disabled={chosenId === show.currentBeatId}
        onPress={handleJump}
      />
    </Stack>
  );
  return (
    <Sheet
      title={step.beat.title}
      subtitle={dotted(`Beat ${step.index + 1}`, step.section.title)}
      gap="sm"
      footer={buttons}
      onClose={onClose}
    >
      <BeatTrigger beat={step.beat} />
      {shownCards(step).map((shown) => (
        <Card key={shown.id} onPress={() => setCard(shown)}>
          <CueLine card={shown} />
        </Card>
      ))}
      <Text variant="caption" tone="muted">
        A jump makes this the current beat for everyone, with no GO.
      </Text>
    </Sheet>
  );
}
