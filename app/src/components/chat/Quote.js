import { isVisible } from '@wingcall/rules/chat/messages.js';
import { View } from 'react-native';
import { fade, RADIUS, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useNameOf } from '../../hooks/members/useNames.js';
import { Text } from '../kit/index.js';

/** The message that a reply answers. One that the reader may not see gives no reason. */
export default function Quote({ quote }) {
  const styles = useStyles();
  const name = useNameOf(quote.authorId);
  return (
    <View style={styles.quote}>
      {isVisible(quote) && (
        <Text variant="caption" bold numberOfLines={1}>
          {name}
        </Text>
      )}
      <Text variant="small" tone="soft" numberOfLines={2}>
        {isVisible(quote) ? quote.text : 'Message not available'}
      </Text>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  quote: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 6,
    borderRadius: RADIUS.md,
    borderLeftWidth: 3,
    borderLeftColor: palette.accent,
    backgroundColor: fade(palette.black, 0.28),
  },
}));
