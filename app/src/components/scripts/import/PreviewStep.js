import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BAR_TEXT_SCALE, SPACE } from '../../../constants/tokens.js';
import { LargestScaleContext } from '../../../contexts/LargestScaleContext.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { Banner, IconButton, List, Sheet, Stack, Text, TwoPane } from '../../kit/index.js';
import SceneRow from '../SceneRow.js';
import PreviewScene from './PreviewScene.js';

/** The scenes that were found, to check and correct. `draft` is `usePreview`'s; children end the list. */
export default function PreviewStep({ draft, children }) {
  const { scenes, warnings, pdf } = draft.preview;
  const { isWide } = useLayout();
  const [openId, setOpenId] = useState(null);

  const opened = scenes.find(({ id }) => id === openId) ?? (isWide ? scenes[0] : null);
  const numbers = new Map(
    scenes.filter(({ isDropped }) => !isDropped).map((one, at) => [one, at + 1])
  );
  const handleClose = () => isWide || setOpenId(null);
  const detail = opened && (
    <PreviewScene key={opened.id} draft={draft} scene={opened} onDone={handleClose} />
  );

  const renderScene = ({ item }) => (
    <SceneRow
      scene={item}
      number={numbers.get(item)}
      isSelected={isWide && item === opened}
      onPress={() => setOpenId(item.id)}
      actions={
        <IconButton
          bare
          icon={item.isDropped ? Undo2 : Trash}
          label={`${item.isDropped ? 'Keep' : 'Drop'} ${item.scene}`}
          onPress={() => draft.toggle(item)}
        />
      }
    />
  );

  const notices = (
    <Stack style={styles.notices}>
      {warnings.length > 0 && <Banner icon={Info} message={warnings.join(' ')} />}
      <Text variant="small" tone="muted">
        Open a scene to read, rename, split or merge it.
        {pdf && ' The PDF itself is kept with the Book too.'}
      </Text>
    </Stack>
  );

  return (
    <TwoPane detail={detail}>
      <List data={scenes} renderItem={renderScene} ListHeaderComponent={notices} />
      <Stack style={styles.footer}>
        <LargestScaleContext value={BAR_TEXT_SCALE}>{children}</LargestScaleContext>
      </Stack>
      {!isWide && opened && (
        <Sheet tall title={opened.scene} onClose={handleClose}>
          {detail}
        </Sheet>
      )}
    </TwoPane>
  );
}

const styles = StyleSheet.create({
  notices: { paddingBottom: SPACE.gap },
  footer: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.gap },
});
