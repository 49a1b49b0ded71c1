import { comingCues } from '@wingcall/rules/show/place.js';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/tokens.js';
import { Card, SectionLabel, Text } from '../../kit/index.js';
import CueChip from '../../runsheets/CueChip.js';
import { beatsAway } from './beatsAway.js';

const CUES_SHOWN = 4;

/** A follower's coming cues, and how far off each is. */
function OwnNextCues({ outline, place, own }) {
  const cues = comingCues(outline, place, own, CUES_SHOWN);
  if (place.isUnknown) return null;
  return (
    <>
      <SectionLabel title={cues.length > 0 ? 'Your next cues' : 'You have no more cues'} />
      {cues.map(({ card, away }, position) => (
        <Card key={position} style={styles.cue}>
          <CueChip card={card} />
          <Text variant="small" grow numberOfLines={2}>
            {card.isFollowOn ? `Follows on. ${card.text}` : card.text}
          </Text>
          <Text variant="caption" tone="muted">
            {beatsAway(away)}
          </Text>
        </Card>
      ))}
    </>
  );
}

export default memo(OwnNextCues);

const styles = StyleSheet.create({
  cue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gap,
    paddingVertical: 10,
  },
});
