import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState } from 'react';
import { Button, Card, SectionLabel, Sheet } from '../kit/index.js';
import BeatSheet from '../runsheets/BeatSheet.js';
import CardSheet from '../runsheets/CardSheet.js';
import CueLine from './CueLine.js';

/** Edits the cards around the current place, or adds a beat after it, without leaving the run. */
export default function FixSheet({ live: { session, show, place }, onClose }) {
  const [editing, setEditing] = useState(null);

  if (editing?.beat) return <CardSheet {...editing} onClose={onClose} />;
  if (editing)
    return (
      <BeatSheet runsheetId={session.runsheetId} afterId={editing.afterId} onClose={onClose} />
    );

  const addBeat = (
    <Button
      compact
      icon={Plus}
      title="Add a beat next"
      onPress={() => setEditing({ afterId: show.currentBeatId })}
    />
  );
  return (
    <Sheet title="Fix a cue" gap="sm" onClose={onClose} footer={addBeat}>
      {Object.entries({ Now: place.step, Next: place.next })
        .filter(([, step]) => step)
        .map(([when, { beat, cards }]) => (
          <Fragment key={when}>
            <SectionLabel title={`${when} · ${beat.title}`} />
            {cards.map((card) => (
              <Card key={card.id} onPress={() => setEditing({ beat, card })}>
                <CueLine card={card} numberOfLines={2} />
              </Card>
            ))}
            <Button
              compact
              kind="quiet"
              icon={Plus}
              title="Add a card"
              label={`Add a card to ${beat.title}`}
              onPress={() => setEditing({ beat })}
            />
          </Fragment>
        ))}
    </Sheet>
  );
}
