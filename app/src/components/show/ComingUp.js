import { shownCards } from '@wingcall/rules/show/place.js';
import { Card, SectionLabel, Text } from '../kit/index.js';
import BeatTrigger from '../book/BeatTrigger.js';
import CueLine from './CueLine.js';
import Pane from './Pane.js';

const BEATS_SHOWN = 8;

/** The beats after the next one, where there is room beside the desk. */
export default function ComingUp({ live: { outline, place }, onPressBeat }) {
  const steps = outline.steps.slice(place.index + 2, place.index + 2 + BEATS_SHOWN);
  return (
    <Pane kind="main" topic={place.index}>
      <SectionLabel title={steps.length > 0 ? 'After the next beat' : 'Nothing further'} />
      {steps.map((step) => (
        <Card key={step.beat.id} onPress={onPressBeat && (() => onPressBeat(step.beat))}>
          <Text variant="heading">
            {step.index + 1}. {step.beat.title}
          </Text>
          <BeatTrigger beat={step.beat} tone="soft" />
          {shownCards(step).map((card) => (
            <CueLine key={card.id} card={card} />
          ))}
        </Card>
      ))}
    </Pane>
  );
}
