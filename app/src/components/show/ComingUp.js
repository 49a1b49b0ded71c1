import { shownCards } from '@wingcall/rules/show/place.js';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import BeatTrigger from '../book/BeatTrigger.js';
import { Card, Header, Text } from '../kit/index.js';
import CueLine from './CueLine.js';
import Pane from './Pane.js';

const BEATS_SHOWN = 8;

/** The beats after the next one, where there is room beside the desk. */
export default function ComingUp({ live: { outline, place }, onPressBeat }) {
  const steps = outline.steps.slice(place.index + 2, place.index + 2 + BEATS_SHOWN);
  return (
    <>
      <View style={styles.header}>
        <Header title="After the next beat" />
      </View>
      <Pane kind="main" topic={place.index}>
        {steps.length === 0 && <Text tone="muted">Nothing further.</Text>}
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
    </>
  );
}

const styles = StyleSheet.create({ header: { marginHorizontal: -SPACE.md } });
