import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListIcon from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { BAR_TEXT_SCALE, SIZE, SPACE } from '../../../constants/tokens.js';
import { createStyles } from '../../../contexts/PaletteContext.js';
import { useRows } from '../../../hooks/useProduction.js';
import { Icon, IconButton, Sheet, Stack, Text, Touch } from '../../kit/index.js';
import SceneList from '../SceneList.js';

/** Turns to the scene before or after, or opens the list of them all. */
export default function SceneBar({ page, onGo }) {
  const styles = useStyles();
  const pages = useRows('pages');
  const [isListing, setIsListing] = useState(false);
  const index = pages.indexOf(page);
  const turnTo = (other) => ({ disabled: !other, onPress: () => onGo({ pageId: other.id }) });

  function handleChoose(place) {
    setIsListing(false);
    onGo(place);
  }

  return (
    <Stack row style={styles.bar}>
      <IconButton
        bare
        tone="text"
        icon={ChevronLeft}
        label="Previous scene"
        {...turnTo(pages[index - 1])}
      />
      <Touch onPress={() => setIsListing(true)} style={styles.list}>
        <Icon icon={ListIcon} tone="accent" size={16} />
        <Text variant="small" bold tone="soft" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          Scenes · {index + 1} of {pages.length}
        </Text>
      </Touch>
      <IconButton
        bare
        tone="text"
        icon={ChevronRight}
        label="Next scene"
        {...turnTo(pages[index + 1])}
      />
      {isListing && (
        <Sheet tall title="Scenes" onClose={() => setIsListing(false)}>
          <SceneList page={page} onGo={handleChoose} />
        </Sheet>
      )}
    </Stack>
  );
}

const useStyles = createStyles((palette) => ({
  bar: { marginHorizontal: SPACE.md, borderTopWidth: 1, borderTopColor: palette.border },
  list: {
    flex: 1,
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
}));
