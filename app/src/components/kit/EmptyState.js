import { ScrollView, StyleSheet } from 'react-native';
import { fade, SIZE, SPACE } from '../../constants/tokens.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { useIsCramped, useLayout } from '../../hooks/useLayout.js';
import IconDisc from './IconDisc.js';
import Stack from './Stack.js';
import Text from './Text.js';

/** Says why there is nothing here. Its children are the buttons that change that. */
export default function EmptyState({ icon, tone = 'title', title, message, children }) {
  const borderColor = fade(usePalette()[tone], 0.35);
  const { isShort } = useLayout();
  const hasDisc = !useIsCramped() && !isShort;
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {hasDisc && (
        <IconDisc icon={icon} tone={tone} size={104} style={[styles.disc, { borderColor }]} />
      )}
      <Text role="heading" aria-level={2} variant="heading" centred>
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="muted" centred style={styles.column}>
          {message}
        </Text>
      )}
      <Stack style={[styles.column, styles.actions]}>{children}</Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    gap: SPACE.sm,
  },
  disc: { borderWidth: 1, marginBottom: SPACE.md },
  column: { width: '100%', maxWidth: SIZE.form - 80 },
  actions: { marginTop: SPACE.md },
});
