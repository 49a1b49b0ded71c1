import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { Card, Icon, Stack, Text, Touch } from '../kit/index.js';

/** A cell of the grid: a `picture` over a title and a line of detail. Its children float on top. */
export default function Tile({ picture, title, detail, detailIcon, children, ...props }) {
  const tone = detailIcon ? 'warning' : 'muted';
  return (
    <Card style={styles.card}>
      <Touch {...props}>
        <Stack style={styles.picture}>{picture}</Stack>
        <Stack gap="none" style={styles.words}>
          <Text variant="small" bold numberOfLines={2}>
            {title}
          </Text>
          <Stack row gap="xs">
            {detailIcon && <Icon icon={detailIcon} tone={tone} size={12} />}
            <Text variant="caption" tone={tone} grow numberOfLines={1}>
              {detail}
            </Text>
          </Stack>
        </Stack>
      </Touch>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    margin: SPACE.xs,
    paddingHorizontal: 0,
    paddingVertical: 0,
    overflow: 'hidden',
  },
  picture: { aspectRatio: 4 / 3 },
  words: { paddingHorizontal: SPACE.gap, paddingVertical: SPACE.sm },
});
