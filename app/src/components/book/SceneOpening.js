import { StyleSheet } from 'react-native';
import { BAR_TEXT_SCALE, SPACE } from '../../constants/tokens.js';
import { useIsCramped, useLayout } from '../../hooks/useLayout.js';
import { useAbilities, useRowsBy, useViewer } from '../../hooks/useProduction.js';
import { Text } from '../kit/index.js';

const HEADER_CHARS = 40;

/** Above the text: a title that a phone's header cuts short, and a hint until the first mark. */
export default function SceneOpening({ page }) {
  const { isWide } = useLayout();
  const headerChars = HEADER_CHARS / (useIsCramped() ? BAR_TEXT_SCALE : 1);
  const { canWrite } = useAbilities();
  const hasMarked = useRowsBy('anchors', 'authorId').has(useViewer().userId);
  return (
    <>
      {!isWide && page.scene.length > headerChars && (
        <Text bold tone="soft" style={styles.line}>
          {page.scene}
        </Text>
      )}
      {canWrite && !hasMarked && (
        <Text variant="caption" tone="muted" style={styles.line}>
          Tap any words to add a cue, a note or an annotation.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ line: { paddingTop: SPACE.gap } });
