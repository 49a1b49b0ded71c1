import { shortened, titleFromText } from '@wingcall/rules/cues/cueSheet.js';
import { StyleSheet } from 'react-native';
import { TYPE } from '../../constants/tokens.js';
import { Text } from '../kit/index.js';
import CardRow from '../runsheets/CardRow.js';
import StepHeading from '../runsheets/StepHeading.js';

/** A line of the cue sheet on a phone. Cues on one GO name their beat and trigger once. */
export default function CueListRow({ line, previous, ...props }) {
  const { card, beat, index, calledOn } = line;
  const isSameGo = previous?.beat === beat;
  const beatName =
    beat.title === titleFromText(card.text)
      ? `Beat ${index + 1}`
      : `${index + 1}. ${shortened(beat.title, 40)}`;

  return (
    <>
      <StepHeading step={line} previous={previous} />
      <CardRow card={card} caption={isSameGo ? 'Same GO' : beatName} {...props}>
        {Boolean(calledOn) && !isSameGo && (
          <Text variant="script" tone="soft" style={styles.trigger}>
            {calledOn}
          </Text>
        )}
      </CardRow>
    </>
  );
}

const styles = StyleSheet.create({ trigger: { ...TYPE.small, fontStyle: 'italic' } });
