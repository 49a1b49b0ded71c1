import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BAR_TEXT_SCALE, SPACE } from '../../constants/tokens.js';
import { useLayout } from '../../hooks/useLayout.js';
import IconButton from './IconButton.js';
import Overlay from './Overlay.js';
import Scroll from './Scroll.js';
import Stack from './Stack.js';
import Text from './Text.js';
import { useFeedbackHost } from './useFeedbackHost.js';

// With less than this free above it, a sheet makes room for the toast over its own footer.
const TOAST_ROOM = 100;

/** A sheet, open while it is rendered. Its body scrolls, unless it is `tall` and holds a `List`. */
export default function Sheet({ title, subtitle, onClose, footer, tall, gap, children }) {
  const { isWide, isShort } = useLayout();
  const { toast, dialog } = useFeedbackHost({ isSheet: true });
  const [hasRoomAbove, setHasRoomAbove] = useState(true);
  const toastInside = !hasRoomAbove && toast;
  const inHead = { numberOfLines: isShort ? 1 : 2, maxFontSizeMultiplier: BAR_TEXT_SCALE };

  return (
    <Overlay
      label={title}
      centred={isWide}
      onClose={onClose}
      panelStyle={tall && styles.tall}
      above={hasRoomAbove && toast}
      onRoomAbove={(height) => setHasRoomAbove(height >= TOAST_ROOM)}
      beside={dialog}
    >
      <Stack row style={styles.head}>
        <Stack grow gap="none">
          <Text role="heading" aria-level={2} variant="heading" {...inHead}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="small" tone="muted" {...inHead}>
              {subtitle}
            </Text>
          )}
        </Stack>
        <IconButton bare icon={X} label="Close" onPress={onClose} />
      </Stack>
      {tall ? (
        <>
          {children}
          {toastInside}
        </>
      ) : (
        <Scroll hugs notice={toastInside} footer={footer} gap={gap}>
          {children}
        </Scroll>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  head: {
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingTop: SPACE.gap,
    paddingBottom: SPACE.xs,
  },
  tall: { height: 680 },
});
