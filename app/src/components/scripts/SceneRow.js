import { StyleSheet } from 'react-native';
import { openingOf } from '../../utils/scripts/wording.js';
import { IconDisc, Row, Text } from '../kit/index.js';

/** A scene in a list: its number, title and first words. A dropped one has no number. */
export default function SceneRow({ scene, number, ...props }) {
  const tone = number ? 'title' : 'muted';
  const disc = (
    <IconDisc tone={tone} size={36}>
      <Text variant="small" bold tone={tone} maxFontSizeMultiplier={1.2}>
        {number ?? '–'}
      </Text>
    </IconDisc>
  );

  return (
    <Row leading={disc} title={scene.scene} style={!number && styles.dropped} {...props}>
      <Text variant="small" tone={number ? 'muted' : 'warning'} numberOfLines={1}>
        {number ? openingOf(scene.text) || 'No text yet' : 'Dropped: it will not be imported'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dropped: { borderStyle: 'dashed', backgroundColor: 'transparent' },
});
