import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Trash from 'lucide-react-native/icons/trash';
import { RADIUS, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { STATE_WORDS } from '../../utils/chat/chatWording.js';
import { Icon, Stack, Text } from '../kit/index.js';

const ICONS = { hidden: EyeOff, removed: ShieldX, deleted: Trash };

/** The place of a message that is hidden, removed or deleted. */
export default function WithdrawnMessage({ state }) {
  const styles = useStyles();
  return (
    <Stack row style={styles.box}>
      <Icon icon={ICONS[state]} tone="muted" size={16} />
      <Text variant="small" tone="muted" grow>
        {STATE_WORDS[state]}
      </Text>
    </Stack>
  );
}

const useStyles = createStyles((palette) => ({
  box: {
    paddingHorizontal: 14,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
}));
