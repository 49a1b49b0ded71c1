import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import { StyleSheet } from 'react-native';
import { CARD_ICONS } from '../../constants/cardIcons.js';
import { TYPE } from '../../constants/tokens.js';
import { useDepartments } from '../../hooks/useProduction.js';
import { Icon, Stack, Text } from '../kit/index.js';

/** A cue's icon and label, in its type's colour, at any size of the type scale. */
export default function CueLabel({ card, variant = 'heading', style }) {
  const departments = useDepartments();
  return (
    <Stack row style={[styles.label, style]}>
      <Icon icon={CARD_ICONS[card.type]} tone={card.type} size={TYPE[variant].fontSize - 2} />
      <Text variant={variant} tone={card.type} style={[styles.words, card.isCut && styles.cut]}>
        {cueLabel(card, departments)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%' },
  words: { flexShrink: 1, fontWeight: '900' },
  cut: { textDecorationLine: 'line-through' },
});
