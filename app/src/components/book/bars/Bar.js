import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { BAR_TEXT_SCALE, RADIUS, SPACE } from '../../../constants/tokens.js';
import { createStyles } from '../../../contexts/PaletteContext.js';
import { IconButton, Stack, Text } from '../../kit/index.js';

/** The panel under the text while words are chosen: a `prompt`, `hint` and `tools`, then buttons. */
export default function Bar({ prompt, hint, tools, onCancel, children }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Stack row gap="none" style={styles.part}>
        <Stack role="status" grow gap="none" style={styles.prompt}>
          <Text
            variant="small"
            tone="soft"
            numberOfLines={hint && tools ? 1 : 2}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {prompt}
          </Text>
          {Boolean(hint) && (
            <Text variant="caption" bold tone="accent" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {hint}
            </Text>
          )}
        </Stack>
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
  prompt: { paddingLeft: SPACE.gap, paddingVertical: 2 },
  buttons: { padding: 6, gap: 6 },
}));
