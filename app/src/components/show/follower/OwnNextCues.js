import { comingCues } from '@wingcall/rules/show/place.js';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/tokens.js';
import { useDeskText } from '../../../hooks/show/useDeskText.js';
import { comingCueText } from '../../../utils/show/comingCueText.js';
import { Card, SectionLabel, Text } from '../../kit/index.js';
import CueChip from '../../runsheets/CueChip.js';
import { beatsAway } from './beatsAway.js';

const CUES_SHOWN = 4;

const distance = (away) => (
  <Text variant="caption" tone="muted">
    {beatsAway(away)}
  </Text>
);

/** A follower's coming cues, and how far off each is. */
function OwnNextCues({ outline, place, own }) {
  const { isBrief } = useDeskText();
  const cues = comingCues(outline, place, own, CUES_SHOWN);
  if (place.isUnknown) return null;
  return (
    <>
      <SectionLabel title={cues.length > 0 ? 'Your next cues' : 'You have no more cues'} />
      {cues.map(({ card, away }, position) => (
        <Card key={position} style={styles.cue}>
          <CueChip card={card} />
          {isBrief && distance(away)}
          <Text
            variant="small"
            numberOfLines={2}
            style={[styles.words, isBrief && styles.wholeLine]}
          >
            {comingCueText(card)}
          </Text>
          {!isBrief && distance(away)}
        </Card>
      ))}
    </>
  );
}

export default memo(OwnNextCues);

const styles = StyleSheet.create({
  cue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gap,
    paddingVertical: 10,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 60 },
  wholeLine: { flexBasis: '100%' },
});
