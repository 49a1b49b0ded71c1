import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useLayout } from '../../hooks/useLayout.js';
import FeedbackHost from './FeedbackHost.js';
import IconButton from './IconButton.js';
import Overlay from './Overlay.js';
import Scroll from './Scroll.js';
import Stack from './Stack.js';
import Text from './Text.js';

/** A sheet, open while it is rendered. Its body scrolls, unless it is `tall` and holds a `List`. */
export default function Sheet({ title, subtitle, onClose, footer, tall, gap, children }) {
  const { isWide } = useLayout();
  return (
    <Overlay
      label={title}
      centred={isWide}
      onClose={onClose}
      panelStyle={tall && styles.tall}
      beside={<FeedbackHost isInSheet />}
    >
      <Stack row style={styles.head}>
        <Stack grow gap="none">
          <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="small" tone="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Stack>
        <IconButton bare icon={X} label="Close" onPress={onClose} />
      </Stack>
      {tall ? (
        children
      ) : (
        <Scroll hugs footer={footer} gap={gap}>
          {children}
        </Scroll>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  head: { paddingLeft: SPACE.md, paddingRight: SPACE.sm, paddingTop: SPACE.gap },
  tall: { height: 680 },
});
