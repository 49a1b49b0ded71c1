import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { Card, Icon, Stack, Text, Touch } from '../kit/index.js';

/** Timing lines as a table. With `onEdit(index)` each can be pressed. */
export default function TimingsCard({ lines, onEdit }) {
  const styles = useStyles();
  const Line = onEdit ? Touch : View;
  if (lines.length === 0) return null;

  return (
    <Card style={styles.card}>
      {lines.map(({ kind, label, span, length }, index) => (
        <Line
          key={index}
          onPress={onEdit && (() => onEdit(index))}
          style={[styles.line, index > 0 && styles.ruled]}
        >
          {kind === 'hold' && <Icon icon={Pause} tone="warning" size={16} />}
          <Stack grow gap="none">
            <Text tone={kind === 'hold' ? 'warning' : 'text'}>{label}</Text>
            {Boolean(span) && (
              <Text variant="caption" tone="muted">
                {span}
              </Text>
            )}
          </Stack>
          {span || length ? <Text bold>{length}</Text> : <Text tone="accent">Add times</Text>}
        </Line>
      ))}
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  card: { paddingVertical: SPACE.xs, gap: 0 },
  line: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.border },
}));
