import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/tokens.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { Button, Stack, Text } from '../../kit/index.js';
import SceneLines from '../SceneLines.js';
import RenameForm from './RenameForm.js';

/** One scene of a preview, with its corrections. `onDone` follows a split or a merge. */
export default function PreviewScene({ draft, scene, onDone }) {
  const { isWide } = useLayout();
  const [isRenaming, setIsRenaming] = useState(false);
  const { scenes } = draft.preview;
  const previous = scenes[scenes.indexOf(scene) - 1];

  function handleRename(title) {
    draft.rename(scene, title);
    setIsRenaming(false);
  }

  function handleMerge() {
    draft.mergeUp(scene);
    onDone();
  }

  function handleSplit(offset) {
    draft.split(scene, offset);
    onDone();
  }

  return (
    <>
      <Stack style={styles.top}>
        {isWide && (
          <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
            {scene.scene}
          </Text>
        )}
        {isRenaming ? (
          <RenameForm title={scene.scene} onRename={handleRename} />
        ) : (
          <Stack row wrap>
            <Button
              compact
              kind="secondary"
              icon={Pencil}
              title="Rename"
              onPress={() => setIsRenaming(true)}
            />
            {previous && !previous.isDropped && !scene.isDropped && (
              <Button
                compact
                kind="secondary"
                icon={Merge}
                title="Merge with previous"
                onPress={handleMerge}
              />
            )}
          </Stack>
        )}
      </Stack>
      <SceneLines
        text={scene.text}
        caption={
          <Text variant="small" tone="muted">
            {scene.text
              ? 'To split the scene, tap the line that starts the next one.'
              : 'This scene has no text.'}
          </Text>
        }
        onSplit={handleSplit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: SPACE.md, paddingTop: SPACE.gap, paddingBottom: SPACE.xs },
});
