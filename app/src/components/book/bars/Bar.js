import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/tokens.js';
import { createStyles } from '../../../contexts/PaletteContext.js';
import { IconButton, Stack, Text } from '../../kit/index.js';

/** The panel under the text while words are chosen: a `prompt` with its `tools`, then buttons. */
export default function Bar({ prompt, tools, onCancel, children }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Stack row gap="none" style={styles.part}>
        <Text
          role="status"
          variant="small"
          tone="soft"
          grow
          numberOfLines={2}
          style={styles.prompt}
        >
          {prompt}
        </Text>
        {tools}
        <IconButton bare icon={X} label="Cancel" onPress={onCancel} />
      </Stack>
      {children && (
        <Stack row wrap style={[styles.part, styles.buttons]}>
          {children}
        </Stack>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: SPACE.gap,
    marginVertical: SPACE.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.sheet,
  },
  part: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  prompt: { paddingLeft: SPACE.gap },
  buttons: { padding: 6, gap: 6 },
}));
